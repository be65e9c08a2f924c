import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';

/** Returns the time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
