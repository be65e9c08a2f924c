import type { EggTimer } from '../domain/circuits/eggTimer';
import type { Schedule } from '../domain/schedules/schedule';

const NEVER_STOP_MINUTES = 1620;

/** Converts the controller's value to a duration, or to null when the circuit never stops. */
export function toEggTimerMinutes(reportedMinutes: number): number | null {
  return reportedMinutes === NEVER_STOP_MINUTES || reportedMinutes === 0 ? null : reportedMinutes;
}

export function encodeEggTimer(eggTimer: EggTimer): number {
  return eggTimer === 'never' ? NEVER_STOP_MINUTES : eggTimer;
}

export function buildEggTimerSchedule(
  controllerScheduleId: number,
  circuitId: number,
  reportedMinutes: number,
): Schedule {
  return {
    controllerScheduleId,
    circuitId,
    days: [],
    startMinute: 0,
    endMinute: 0,
    heatMode: null,
    heatSetpoint: null,
    kind: 'eggTimer',
    isSpecial: true,
    readOnly: true,
    eggTimerMinutes: toEggTimerMinutes(reportedMinutes),
    isDefaultRecord: false,
  };
}
