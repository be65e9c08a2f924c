import { HOUR_MS } from '../../../shared/domain/time/timeUnits';
import { ALARM_FLAG, type Equipment } from './Equipment';
import { readPump } from './pumps';

/** The controller counts down in whole hours. */
export function getSuperChlorinationHours({ chlorinator }: Equipment): number {
  return Math.max(0, Math.ceil((chlorinator.superChlorinationEndsAtMs - Date.now()) / HOUR_MS));
}

/** A chemistry controller reports "no flow" whenever the filter pump is stopped. */
export function getAlarmFlags(equipment: Equipment): number {
  return equipment.alarmFlags | (readPump(equipment, 0).isRunning ? 0 : ALARM_FLAG.noFlow);
}
