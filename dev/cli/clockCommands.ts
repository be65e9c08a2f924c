import { ControllerError } from '../../shared/controller/ControllerError';
import { getWeekday, isValidClock, toWallClockMs } from '../../shared/domain/time/wallClockTime';
import type { CliCommand } from './CliCommand';

const ISO_DATE_TIME_LENGTH = '2027-06-11T18:42:00'.length;

export const CLOCK_COMMANDS: CliCommand[] = [
  {
    name: 'get-clock',
    parameters: [],
    description: "Print the controller's date and time, which have no time zone",
    parseArguments: () => async (connection) => {
      connection.assertReady();
      const clock = await connection.read((reader) => reader.readClock());
      if (!isValidClock(clock)) {
        throw new ControllerError('clockNotSet', 'The controller reports an impossible date');
      }
      const dateTime = new Date(toWallClockMs(clock.time)).toISOString().slice(0, ISO_DATE_TIME_LENGTH);
      return { dateTime, weekday: getWeekday(clock.time), ...clock };
    },
  },
];
