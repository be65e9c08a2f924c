import { DAY_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { dateLastReading, NO_WATER_READINGS, recordWaterReadings } from '@shared/domain/water/waterReadings';
import { buildBody, buildState, SPA_ID } from '../stateExamples';

const POLL_MS = 5_000;
const SPA_START = { command: { type: 'setCircuit', circuitId: SPA_ID, isOn: true }, stage: 'queued' };

/** At time 0 the pool circulates at 79, and the spa, whose target is 100, last read 99. */
class ObservedWater {
  now = 0;
  readings = NO_WATER_READINGS;
  private lastTemps = { pool: 79, spa: 99 };
  private state = null;

  constructor() {
    this.observe(0, 'pool');
  }

  /** `runningKind` circulates, and the controller reports `temps` in place of its earlier readings. */
  observe(gapMs, runningKind, temps = {}, { heating = false, pendingCommands = [] } = {}) {
    this.now += gapMs;
    Object.assign(this.lastTemps, temps);
    const bodies = Object.entries(this.lastTemps).map(([kind, lastTemp]) =>
      buildBody(
        kind,
        kind === runningKind
          ? { lastTemp, currentTemp: lastTemp, isCirculating: true, heating }
          : { lastTemp },
      ),
    );
    const observation = { state: buildState({ bodies }), previousState: this.state, now: this.now, gapMs };
    this.readings = recordWaterReadings(this.readings, observation, pendingCommands);
    this.state = observation.state;
    return this;
  }

  /** Starts the spa, and returns when its reading of `temp` counts. */
  runSpa(temp) {
    return this.observe(POLL_MS, 'spa').observe(2 * MINUTE_MS, 'spa', { spa: temp });
  }

  isMeasuring(kind) {
    return this.readings.bodies[kind].measuringUntil !== null;
  }

  getLastReading(kind) {
    return this.readings.bodies[kind].lastReading;
  }
}

describe('measuring', () => {
  it.each([
    [119_000, true],
    [120_000, false],
  ])('%i ms after a start that the app saw is %s', (elapsedMs, expected) => {
    const water = new ObservedWater().observe(POLL_MS, 'spa').observe(elapsedMs, 'spa');

    expect(water.isMeasuring('spa')).toBe(expected);
  });

  it('follows a start within a gap of under two minutes', () => {
    expect(new ObservedWater().observe(MINUTE_MS, 'spa').isMeasuring('spa')).toBe(true);
  });

  it('is over on a return long after a start that the app wrote', () => {
    const water = new ObservedWater().observe(0, 'pool', {}, { pendingCommands: [SPA_START] });

    water.observe(40 * MINUTE_MS, 'spa', { spa: 100 }, { heating: true });

    expect(water.isMeasuring('spa')).toBe(false);
  });

  it.each([
    ["heating with the previous run's reading", 99, true, true],
    ['heating with a reading at the target', 100, true, true],
    ['holding its target', 100, false, false],
    ['halfway to its target', 92, true, false],
  ])('of a spa found %s is %s', (_, temp, heating, expected) => {
    const water = new ObservedWater().observe(DAY_MS, 'spa', { spa: temp }, { heating });

    expect(water.isMeasuring('spa')).toBe(expected);
  });

  it('follows a stale reading from a run that the app last saw hours ago', () => {
    const water = new ObservedWater().runSpa(100).observe(300 * MINUTE_MS, 'spa', {}, { heating: true });

    expect(water.isMeasuring('spa')).toBe(true);
  });

  it.each([
    [95, 82],
    [83, 79],
  ])(
    "follows the pool's water in the pipes of a spa at %i, which read %i after a restart",
    (spaTemp, pipeTemp) => {
      const water = new ObservedWater().runSpa(spaTemp).observe(10 * MINUTE_MS, 'spa', { spa: pipeTemp });

      expect(water.isMeasuring('spa')).toBe(true);
    },
  );

  it("follows the spa's water in the pool's pipes after an unseen start", () => {
    const water = new ObservedWater().runSpa(103).observe(10 * MINUTE_MS, 'pool', { pool: 103 });

    expect(water.isMeasuring('pool')).toBe(true);
  });

  it.each([79, 86])('is skipped for a pool found heating at %i a week later', (temp) => {
    const water = new ObservedWater().observe(POLL_MS, null);

    water.observe(7 * DAY_MS, 'pool', { pool: temp }, { heating: true });

    expect(water.isMeasuring('pool')).toBe(false);
  });
});

describe('the last reading', () => {
  it('has the time of the last status in which the body circulated', () => {
    const water = new ObservedWater().observe(MINUTE_MS, 'pool').observe(POLL_MS, null).observe(DAY_MS, null);

    expect(water.getLastReading('pool')).toEqual({ temp: 79, at: MINUTE_MS });
  });

  it.each([POLL_MS, DAY_MS])('is not the pipe water of a short run, seen %i ms after it', (gapMs) => {
    const water = new ObservedWater().runSpa(103).observe(POLL_MS, 'pool');

    water.observe(gapMs, null, { pool: 103 }).observe(POLL_MS, null);

    expect(water.getLastReading('pool')).toEqual({ temp: 79, at: 0 });
  });

  it("is the controller's, without a time, after a run that the app did not see", () => {
    const water = new ObservedWater().observe(DAY_MS, null, { pool: 81 });

    expect(water.getLastReading('pool')).toEqual({ temp: 81, at: null });
  });

  it('takes a time from the history unless it has a later one', () => {
    const { readings } = new ObservedWater().observe(POLL_MS, null);

    const { pool, spa } = dateLastReading(dateLastReading(readings, 'pool', -7), 'spa', 7).bodies;

    expect([pool.lastReading.at, spa.lastReading.at]).toEqual([0, 7]);
  });
});
