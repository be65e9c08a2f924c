import { getDriftMs } from '@shared/domain/time/clockOffset';
import { classifyDrift, type DriftStatus } from '@shared/domain/time/clockSync';
import { useStore } from 'zustand';
import { useCurrentMinute } from './useControllerTime';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

interface DriftDescription {
  direction: DriftStatus['direction'];
  /** "7 minutes behind" */
  summary: string;
  /** A sentence that also states the effect on schedules. */
  message: string;
}

/** Describes the drift of the controller's clock. Null before its first read. */
export function useDriftDescription(): DriftDescription | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const offset = useStore(useServices().stores.clock, (state) => state.offset);
  if (!offset) {
    return null;
  }
  const drift = classifyDrift(getDriftMs(nowMs, offset));
  const { direction } = drift;
  const duration = drift.direction === 'none' ? '' : formatters.formatDuration(drift.minuteCount);
  return {
    direction,
    summary: t(`clock:summary.${direction}`, { duration }),
    message: t(`clock:drift.${direction}`, { duration }),
  };
}
