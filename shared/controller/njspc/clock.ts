import { isSettableYear, MAX_CLOCK_YEAR, MIN_CLOCK_YEAR } from '../../domain/time/clockSync';
import { getWeekday, type ControllerClock, type WallClockTime } from '../../domain/time/wallClockTime';
import { ControllerError } from '../ControllerError';
import { toWallClockTime } from '../readingRange';
import { SUNDAY_FIRST_BITS } from '../scheduleFields';
import type { HttpSession } from './HttpSession';
import { configSchema, writtenClockSchema, type NjspcState } from './responses';

export async function readClock(session: HttpSession, state: NjspcState): Promise<ControllerClock> {
  const time = parseTime(state.time);
  if (!time) {
    throw new ControllerError(
      'notReady',
      'njsPC reports no time until the first minute change after its start',
    );
  }
  const config = await session.readOptional('/config/all', configSchema);
  // writeClock never sends this flag, so a wrong default cannot change the controller's setting.
  const adjustsForDst = config?.pool?.options.adjustDST ?? true;
  return {
    time: toWallClockTime(time),
    hasSeconds: false,
    adjustsForDst,
    isSetByAdapter: state.clockSource === 'server',
  };
}

/** Omits `dst` and `clockSource`, which njsPC then leaves unchanged. */
export async function writeClock(session: HttpSession, time: WallClockTime): Promise<void> {
  if (!isSettableYear(time.year)) {
    const message = `year ${time.year} is outside ${MIN_CLOCK_YEAR}..${MAX_CLOCK_YEAR}`;
    throw new ControllerError('notSupportedByAdapter', message);
  }
  const year = time.year - MIN_CLOCK_YEAR;
  const dow = SUNDAY_FIRST_BITS[getWeekday(time)];
  const body = { hour: time.hour, min: time.minute, date: time.day, month: time.month, year, dow };
  const sendTime = (): Promise<{ time: string }> =>
    session.write('PUT', '/config/dateTime', body, writtenClockSchema);
  // When the new day does not exist in the old month, njsPC keeps a wrong date until the request is repeated.
  if (parseTime((await sendTime()).time)?.day !== time.day) {
    await sendTime();
  }
}

/** Ignores the seconds and the offset, which come from the njsPC host and not from the controller. */
function parseTime(text: string): WallClockTime | null {
  const fields = /^(\d{4})-(\d\d)-(\d\d)T(\d\d):(\d\d)/.exec(text)?.slice(1).map(Number);
  if (!fields) {
    return null;
  }
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = fields;
  return { year, month, day, hour, minute, second: 0 };
}
