import { WEEKDAYS } from '@shared/domain/schedules/schedule';
import {
  getDurationMinutes,
  isScheduleRunning,
  listScheduleRuns,
} from '@shared/domain/schedules/scheduleRuns';
import { buildDayTimeline, selectRelevantLanes } from '@shared/domain/schedules/scheduleTimeline';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { JETS_ID, POOL_ID } from '../stateExamples';
import { buildSchedule, parseWallClockMs } from './scheduleExamples';

const FRIDAY_MS = parseWallClockMs('2026-07-10T00:00');
const FRIDAY = { startMs: FRIDAY_MS, endMs: FRIDAY_MS + DAY_MS };
const OVERNIGHT = buildSchedule({ days: ['Fri'], startMinute: 22 * 60, endMinute: 60 });

const formatRuns = (runs) =>
  runs.map(({ startMs, endMs }) => [startMs, endMs].map((ms) => new Date(ms).toISOString().slice(8, 16)));

describe('isScheduleRunning', () => {
  it.each([
    ['2026-07-10T00:30', false],
    ['2026-07-10T21:59', false],
    ['2026-07-10T22:00', true],
    ['2026-07-11T00:59', true],
    ['2026-07-11T01:00', false],
    ['2026-07-11T22:30', false],
  ])('at %s gives %s for Friday 22:00 to 01:00', (time, expected) => {
    expect(isScheduleRunning(OVERNIGHT, parseWallClockMs(time))).toBe(expected);
  });
});

describe('getDurationMinutes', () => {
  it.each([
    [480, 960, 480],
    [1320, 60, 180],
    [480, 480, 1440],
  ])('from minute %i to minute %i is %i', (startMinute, endMinute, expected) => {
    expect(getDurationMinutes({ startMinute, endMinute })).toBe(expected);
  });
});

describe('listScheduleRuns', () => {
  it('includes a run that began before the window, with its real start', () => {
    const schedule = buildSchedule({ ...OVERNIGHT, days: ['Thu'] });

    expect(formatRuns(listScheduleRuns([schedule], FRIDAY))).toEqual([['09T22:00', '10T01:00']]);
  });

  it('merges overlapping and adjacent schedules of one circuit', () => {
    const schedules = [
      buildSchedule({ startMinute: 480, endMinute: 660 }),
      buildSchedule({ startMinute: 540, endMinute: 600 }),
      buildSchedule({ startMinute: 660, endMinute: 720 }),
    ];

    expect(formatRuns(listScheduleRuns(schedules, FRIDAY))).toEqual([['10T08:00', '10T12:00']]);
  });

  it('keeps the runs of different circuits apart', () => {
    const schedules = [buildSchedule({ circuitId: JETS_ID, startMinute: 540 }), buildSchedule()];

    expect(listScheduleRuns(schedules, FRIDAY).map((run) => run.circuitId)).toEqual([POOL_ID, JETS_ID]);
  });

  it('joins 24-hour schedules on six consecutive days into one finite run', () => {
    const schedule = buildSchedule({ days: WEEKDAYS.slice(0, 6), endMinute: 480 });

    const runs = listScheduleRuns([schedule], FRIDAY);

    expect([formatRuns(runs), runs[0].isEndless]).toEqual([[['06T08:00', '12T08:00']], false]);
  });

  it('marks a daily 24-hour schedule as endless', () => {
    expect(listScheduleRuns([buildSchedule({ endMinute: 480 })], FRIDAY)).toMatchObject([
      { isEndless: true },
    ]);
  });

  it('ignores special schedules', () => {
    expect(listScheduleRuns([buildSchedule({ kind: 'runOnce' })], FRIDAY)).toEqual([]);
  });

  it('covers exactly the minutes at which some schedule is running', () => {
    const minute = fc.integer({ min: 0, max: 1439 });
    const times = fc.record({ days: fc.subarray([...WEEKDAYS]), startMinute: minute, endMinute: minute });
    fc.assert(
      fc.property(fc.array(times.map(buildSchedule), { maxLength: 5 }), minute, (schedules, minuteOfDay) => {
        const timeMs = FRIDAY_MS + minuteOfDay * MINUTE_MS;
        const runs = listScheduleRuns(schedules, FRIDAY);

        expect(runs.some((run) => run.startMs <= timeMs && timeMs < run.endMs)).toBe(
          schedules.some((schedule) => isScheduleRunning(schedule, timeMs)),
        );
      }),
    );
  });
});

describe('the timeline', () => {
  it('shows both ends of a daily run across midnight', () => {
    const [lane] = buildDayTimeline([buildSchedule({ ...OVERNIGHT, days: [...WEEKDAYS] })], FRIDAY_MS);

    expect(lane.segments).toEqual([
      { startMinute: 0, endMinute: 60 },
      { startMinute: 1320, endMinute: 1440 },
    ]);
  });

  it('prefers running and upcoming lanes to finished ones', () => {
    const lanes = [60, 600, 900, 1200].map((startMinute, circuitId) => ({
      circuitId,
      segments: [{ startMinute, endMinute: startMinute + 60 }],
    }));

    expect(selectRelevantLanes(lanes, 630, 2).map((lane) => lane.circuitId)).toEqual([1, 2]);
  });
});
