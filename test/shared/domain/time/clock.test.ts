import {
  changeOffsetZone,
  createExactOffset,
  fromControllerWallClockMs,
  getDriftMs,
  measureClockOffset,
  toControllerWallClockMs,
} from '@shared/domain/time/clockOffset';
import {
  classifyDrift,
  findZoneShiftMs,
  getSyncTime,
  isLargeCorrection,
  shouldSyncClock,
} from '@shared/domain/time/clockSync';
import { fromZonedWallClockMs, toZonedWallClockMs } from '@shared/domain/time/clockZone';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { fromWallClockMs, toWallClockMs } from '@shared/domain/time/wallClockTime';
import { parseWallClockMs } from '../schedules/scheduleExamples';

const NEW_YORK = 'America/New_York';

function measureOffset(controllerTime, instant, changes = {}) {
  const time = fromWallClockMs(parseWallClockMs(controllerTime));
  const clock = { time, hasSeconds: true, adjustsForDst: true, isSetByAdapter: false, ...changes };
  return measureClockOffset(clock, Date.parse(instant), NEW_YORK);
}

describe('time zones', () => {
  it.each([
    [NEW_YORK, '2026-07-10T00:05:00', '-04:00'],
    ['Asia/Kathmandu', '2026-12-31T23:59:59', '+05:45'],
    ['Pacific/Kiritimati', '2027-01-01T12:00:00', '+14:00'],
  ])('converts %s at %s in both directions', (timeZone, time, utcOffset) => {
    expect(toZonedWallClockMs(Date.parse(time + utcOffset), timeZone)).toBe(parseWallClockMs(time));
    expect(fromZonedWallClockMs(parseWallClockMs(time), timeZone)).toBe(Date.parse(time + utcOffset));
  });

  it.each([
    ['a skipped time forward', '2026-03-08T02:30', '2026-03-08T03:30-04:00'],
    ['a time after the spring transition', '2026-03-08T08:00', '2026-03-08T08:00-04:00'],
    ['a repeated time to its first occurrence', '2026-11-01T01:30', '2026-11-01T01:30-04:00'],
    ['a time after the autumn transition', '2026-11-01T08:00', '2026-11-01T08:00-05:00'],
  ])('maps %s', (_name, time, instant) => {
    expect(fromZonedWallClockMs(parseWallClockMs(time), NEW_YORK)).toBe(Date.parse(instant));
  });
});

describe("the controller's offset", () => {
  it('delays a future time by the drift of a slow clock, across a transition', () => {
    const offset = measureOffset('2026-03-06T11:53', '2026-03-06T12:00-05:00');

    expect(fromControllerWallClockMs(parseWallClockMs('2026-03-09T19:00'), offset)).toBe(
      Date.parse('2026-03-09T19:07-04:00'),
    );
  });

  it.each([
    ['2026-03-06', '-05:00', '2026-03-09'],
    ['2026-10-30', '-04:00', '2026-11-02'],
  ])('keeps the UTC offset of %s for a controller without daylight saving', (date, utcOffset, laterDate) => {
    const offset = measureOffset(`${date}T12:00`, `${date}T12:00${utcOffset}`, { adjustsForDst: false });

    expect(fromControllerWallClockMs(parseWallClockMs(`${laterDate}T19:00`), offset)).toBe(
      Date.parse(`${laterDate}T19:00${utcOffset}`),
    );
  });

  it('reports an hour of drift after a transition that the controller does not follow', () => {
    const offset = measureOffset('2026-03-06T12:00', '2026-03-06T12:00-05:00', { adjustsForDst: false });

    expect(getDriftMs(Date.parse('2026-03-09T12:00Z'), offset)).toBe(-60 * MINUTE_MS);
  });

  it('compares whole minutes for a clock without seconds', () => {
    const offset = measureOffset('2026-07-10T11:59', '2026-07-10T12:00:40-04:00', { hasSeconds: false });

    expect(offset.driftMs).toBe(-MINUTE_MS);
  });

  it("keeps the controller's time when the zone changes", () => {
    const offset = measureOffset('2026-07-10T11:53', '2026-07-10T12:00-04:00');

    expect(toControllerWallClockMs(offset.measuredAt, changeOffsetZone(offset, 'Europe/Paris'))).toBe(
      parseWallClockMs('2026-07-10T11:53'),
    );
  });

  it("follows the pool's zone before the first read", () => {
    expect(toControllerWallClockMs(Date.parse('2026-07-10T12:00-04:00'), createExactOffset(NEW_YORK))).toBe(
      parseWallClockMs('2026-07-10T12:00'),
    );
  });
});

describe('the sync decision', () => {
  it.each([
    [60_000, false],
    [-60_000, false],
    [61_000, true],
    [-61_000, true],
  ])('for driftMs %i is %s', (driftMs, expected) => {
    expect(shouldSyncClock(driftMs, true)).toBe(expected);
  });

  it.each([
    [-184, -180],
    [27, 30],
    [5, null],
    [45, null],
    [30 * 60, null],
  ])('explains a drift of %i minutes by a zone shift of %s minutes', (driftMinutes, expectedMinutes) => {
    expect(findZoneShiftMs(driftMinutes * MINUTE_MS)).toBe(expectedMinutes && expectedMinutes * MINUTE_MS);
  });

  it('rounds the drift to minutes', () => {
    expect(classifyDrift(-410_000)).toEqual({ direction: 'behind', minuteCount: 7 });
  });

  it('treats 30 minutes as the smallest large correction', () => {
    expect([29, 30, -30].map((minutes) => isLargeCorrection(minutes * MINUTE_MS))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('rounds to the nearest minute, into the next year if necessary', () => {
    expect(toWallClockMs(getSyncTime(Date.parse('2026-12-31T23:59:45-05:00'), NEW_YORK))).toBe(
      parseWallClockMs('2027-01-01T00:00'),
    );
  });
});
