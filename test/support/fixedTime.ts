import { toZonedWallClockMs } from '@shared/domain/time/clockZone';
import { fromWallClockMs } from '@shared/domain/time/wallClockTime';
import type { Simulator } from '../../dev/simulator/createSimulator';

/** The zone of the phone and the pool in tests. It has no daylight saving time. */
export const TIME_ZONE = 'America/Phoenix';

/** Friday 10 July 2026, 6:42 PM in TIME_ZONE. */
export const START_TIME_MS = Date.parse('2026-07-10T18:42:00-07:00');

/** The simulator's clock starts in the host's zone, which differs between machines. */
export function setControllerClock(simulator: Simulator, epochMs: number, timeZone: string) {
  simulator.panel.setClock(fromWallClockMs(toZonedWallClockMs(epochMs, timeZone)));
}
