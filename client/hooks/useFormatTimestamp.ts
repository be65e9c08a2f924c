import { useCurrentMinute } from './useControllerTime';
import { useFormatters } from './useFormatters';

/** Returns a function that formats a time, with its date unless it is today. Renders again each minute. */
export function useFormatTimestamp(): (epochMs: number) => string {
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  return (epochMs) => formatters.formatTimestamp(epochMs, nowMs);
}
