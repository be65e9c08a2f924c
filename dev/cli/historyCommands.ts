import type { ControllerReader } from '../../shared/controller/ControllerClient';
import { toWallClockTime } from '../../shared/controller/readingRange';
import { mapSensors, type HistoryDay } from '../../shared/domain/history/history';
import { listDayStarts, planRequestRanges, splitIntoDays } from '../../shared/domain/history/historyDays';
import { getTemperatureRange, sumRunMinutes } from '../../shared/domain/history/historyTotals';
import { listSamples } from '../../shared/domain/history/temperatureSeries';
import { normalizeTypedText } from '../../shared/domain/input/typedText';
import { DAY_MS } from '../../shared/domain/time/timeUnits';
import { toWallClockMs } from '../../shared/domain/time/wallClockTime';
import { UsageError, type CliCommand } from './CliCommand';

const ISO_DATE_LENGTH = '2026-01-04'.length;
const MAX_DAY_COUNT = 731;

export const HISTORY_COMMANDS: CliCommand[] = [
  {
    name: 'get-history',
    parameters: ['FIRST_DATE', 'LAST_DATE'],
    description: "Print each day's run times and temperature ranges; dates such as 2026-01-04, inclusive",
    parseArguments: ([firstText, lastText]) => {
      const range = {
        startMs: parseDate('FIRST_DATE', firstText),
        endMs: parseDate('LAST_DATE', lastText) + DAY_MS,
      };
      const dayCount = (range.endMs - range.startMs) / DAY_MS;
      if (dayCount < 1) {
        throw new UsageError(`LAST_DATE "${lastText}" is before FIRST_DATE "${firstText}"`);
      }
      if (dayCount > MAX_DAY_COUNT) {
        throw new UsageError(`FIRST_DATE to LAST_DATE spans ${dayCount} days; the limit is ${MAX_DAY_COUNT}`);
      }
      return async (connection) => {
        const { controllerUnits } = connection.getReadyState();
        const days = await connection.read((reader) => readDays(reader, listDayStarts(range)));
        return { unit: controllerUnits, days: days.map(describeDay) };
      };
    },
  },
];

/** Returns the wall-clock milliseconds of the date's midnight. */
function parseDate(parameter: string, text = ''): number {
  const fields = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(normalizeTypedText(text))?.slice(1) ?? [];
  const [year = NaN, month = NaN, day = NaN] = fields.map(Number);
  const midnight = toWallClockTime({ year, month, day, hour: 0, minute: 0, second: 0 });
  if (!midnight) {
    throw new UsageError(`${parameter} must be a date such as 2026-01-04, not "${text}"`);
  }
  return toWallClockMs(midnight);
}

/** Takes the pool to be in this computer's time zone, which matters only to a run across a daylight saving change. */
async function readDays(reader: ControllerReader, dayStarts: number[]): Promise<HistoryDay[]> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { adjustsForDst } = await reader.readClock();
  const days: HistoryDay[] = [];
  for (const range of planRequestRanges(dayStarts)) {
    days.unshift(...splitIntoDays(await reader.readHistory(range), range, { timeZone, adjustsForDst }));
  }
  return days;
}

function describeDay(day: HistoryDay): object {
  return {
    date: new Date(day.startMs).toISOString().slice(0, ISO_DATE_LENGTH),
    runMinutes: sumRunMinutes([day]),
    temperatures: mapSensors((sensor) => getTemperatureRange(listSamples([day], sensor, day.unit))),
  };
}
