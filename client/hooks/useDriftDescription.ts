import { getDriftMs } from '@shared/domain/time/clockOffset';
import { classifyDrift, findZoneShiftMs, type DriftStatus } from '@shared/domain/time/clockSync';
import { getZoneCityName } from '@shared/domain/time/clockZone';
import { useStore } from 'zustand';
import { useCurrentMinute } from './useControllerTime';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

interface DriftDescription {
  /** 'otherZone': the pool may be in another time zone, so the clock may be right. */
  direction: DriftStatus['direction'] | 'otherZone';
  driftMs: number;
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
  const { offset, isZoneConfirmed } = useStore(useServices().stores.clock);
  if (!offset) {
    return null;
  }
  const driftMs = getDriftMs(nowMs, offset);
  const drift = classifyDrift(driftMs);
  const direction = !isZoneConfirmed && findZoneShiftMs(driftMs) !== null ? 'otherZone' : drift.direction;
  const duration = drift.direction === 'none' ? '' : formatters.formatDuration(drift.minuteCount);
  return {
    direction,
    driftMs,
    summary: t(`clock:summary.${direction}`, { duration }),
    message: t(`clock:drift.${direction}`, { duration, zone: getZoneCityName(offset.timeZone) }),
  };
}
