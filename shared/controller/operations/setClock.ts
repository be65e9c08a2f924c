import { MINUTE_MS } from '../../domain/time/timeUnits';
import {
  isValidClock,
  toWallClockMs,
  type ValidClock,
  type WallClockTime,
} from '../../domain/time/wallClockTime';
import type { ControllerConnection } from '../ControllerConnection';
import { VerifiedOperation } from './VerifiedOperation';

/**
 * Writes the controller's clock once, with its daylight saving flag unchanged, and resolves with the first read that
 * shows the new time. `getTime` runs immediately before the write, so a wait in the queue does not make it stale.
 */
export async function setClock(
  connection: ControllerConnection,
  getTime: () => WallClockTime,
): Promise<ValidClock> {
  const operation = new VerifiedOperation(connection);
  return connection.keepOpenDuring(async () => {
    const { adjustsForDst } = await operation.read((reader) => reader.readClock());
    let writtenMs = 0;
    let writtenAt = 0;
    await operation.write((writer) => {
      const time = { ...getTime(), second: 0 };
      writtenMs = toWallClockMs(time);
      writtenAt = Date.now();
      return writer.writeClock({ time, adjustsForDst });
    });
    return operation.waitUntil('the written time', async () => {
      const clock = await operation.read((reader) => reader.readClock());
      if (!isValidClock(clock)) {
        return undefined;
      }
      const advanceMs = toWallClockMs(clock.time) - writtenMs;
      // A controller may keep its running seconds when it takes the new minute.
      const isApplied = advanceMs >= 0 && Math.abs(advanceMs - (Date.now() - writtenAt)) < MINUTE_MS;
      return isApplied ? clock : undefined;
    });
  });
}
