import { eggTimerSchema, MAX_EGG_TIMER_MINUTES, type EggTimer } from '../../shared/domain/circuits/eggTimer';
import { normalizeTypedText } from '../../shared/domain/input/typedText';
import { WEEKDAYS, type Weekday } from '../../shared/domain/schedules/schedule';
import { DAY_PRESETS } from '../../shared/domain/schedules/scheduleDays';
import { UsageError } from './CliCommand';
import { isSameKeyword } from './parseArgument';

const DAY_NAMES = ['mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays', 'sundays'];

const DAY_GROUPS = new Map([
  ['daily', DAY_PRESETS.everyDay],
  ['everyday', DAY_PRESETS.everyDay],
  ['all', DAY_PRESETS.everyDay],
  ['weekday', DAY_PRESETS.weekdays],
  ['weekdays', DAY_PRESETS.weekdays],
  ['weekend', DAY_PRESETS.weekends],
  ['weekends', DAY_PRESETS.weekends],
]);

const NAMED_MINUTES = new Map([
  ['midnight', 0],
  ['noon', 720],
]);

/** Accepts names and their unambiguous prefixes ("Fri,Sat", "tu thurs"), ranges ("Fri-Mon") and groups ("daily"). */
export function parseDays(text = ''): Weekday[] {
  const terms = normalizeTypedText(text)
    .toLowerCase()
    .replace(/every\s+day/g, 'everyday')
    .replace(/\s*[-–—]\s*|\s+to\s+/g, '-')
    .split(/[\s,;/+&.]+/)
    .filter((term) => term !== '' && term !== 'and');
  if (terms.length === 0) {
    throw new UsageError('DAYS must name at least one day, as in Fri,Sat');
  }
  const days = terms.flatMap((term) => DAY_GROUPS.get(term) ?? parseDayRange(term));
  return WEEKDAYS.filter((weekday) => days.includes(weekday));
}

/** Accepts "19:00", "19h30", "19.30", "1930", "7pm", "7:30 p.m.", "noon" and "24:00". Returns minutes after midnight. */
export function parseMinuteOfDay(parameter: string, text = ''): number {
  const compactText = normalizeTypedText(text).toLowerCase().replace(/\s/g, '');
  const minuteOfDay = NAMED_MINUTES.get(compactText) ?? parseClockTime(compactText);
  if (minuteOfDay === null) {
    throw new UsageError(`${parameter} must be a time of day, such as 19:00 or 7pm, not "${text}"`);
  }
  return minuteOfDay;
}

/** Throws for "7" with "11pm", where "7" can mean 07:00 or 19:00, and for a range without duration. */
export function parseTimeRange(startText = '', endText = ''): { startMinute: number; endMinute: number } {
  const startMinute = parseMinuteOfDay('START', startText);
  const endMinute = parseMinuteOfDay('END', endText);
  const texts = [startText, endText].map(normalizeTypedText);
  const hasPeriod = texts.some((text) => /\d\s*[ap]/i.test(text));
  const ambiguousText = texts.find((text) => /^(?:[1-9]|1[0-2])(?:[:.]\d\d)?$/.test(text));
  if (hasPeriod && ambiguousText !== undefined) {
    throw new UsageError(`"${ambiguousText}" needs am or pm, because the other time has it`);
  }
  if (startMinute === endMinute) {
    throw new UsageError(`START "${startText}" and END "${endText}" must be different times`);
  }
  return { startMinute, endMinute };
}

function parseClockTime(compactText: string): number | null {
  const match = /^(\d{1,2})(?:h|[:.h]?([0-5]\d)(?::00)?)?(?:([ap])\.?(?:m\.?)?)?$/.exec(compactText);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '0', period] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (period) {
    return hour >= 1 && hour <= 12 ? ((hour % 12) + (period === 'p' ? 12 : 0)) * 60 + minute : null;
  }
  return hour < 24 || (hour === 24 && minute === 0) ? (hour % 24) * 60 + minute : null;
}

/** A single day is a range of one. A range may pass Sunday. */
function parseDayRange(term: string): Weekday[] {
  const [, firstName = term, lastName = term] = /^(.+)-(.+)$/.exec(term) ?? [];
  const firstIndex = parseDayIndex(firstName);
  const dayCount = ((parseDayIndex(lastName) - firstIndex + 7) % 7) + 1;
  return [...WEEKDAYS, ...WEEKDAYS].slice(firstIndex, firstIndex + dayCount);
}

function parseDayIndex(name: string): number {
  const [dayName, ...otherNames] = DAY_NAMES.filter((candidate) => candidate.startsWith(name));
  if (dayName === undefined || otherNames.length > 0) {
    throw new UsageError(`DAYS has "${name}", which is not one of ${WEEKDAYS.join(', ')}`);
  }
  return DAY_NAMES.indexOf(dayName);
}

/** Accepts "240", "240 min", "4h", "1h30", "1:30" and "never". */
export function parseEggTimer(text = ''): EggTimer {
  const [, hours = 0, minutes = 0] =
    /^(?:(\d+) *(?:h|hrs?|hours?|:) *)?(?:(\d+) *(?:m|mins?|minutes?)?)?$/i.exec(normalizeTypedText(text)) ??
    [];
  const value = isSameKeyword('never', text) ? 'never' : Number(hours) * 60 + Number(minutes);
  const { data: eggTimer } = eggTimerSchema.safeParse(value);
  if (eggTimer === undefined) {
    throw new UsageError(
      `MINUTES must be a whole number from 1 to ${MAX_EGG_TIMER_MINUTES} or "never", not "${text}"`,
    );
  }
  return eggTimer;
}
