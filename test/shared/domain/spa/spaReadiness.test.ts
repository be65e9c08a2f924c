import { EMPTY_SPA_HISTORY, recordSpaObservation } from '@shared/domain/spa/spaHistory';
import { getReadyNotificationTime, getSpaReadiness } from '@shared/domain/spa/spaReadiness';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { buildBody, buildState, SPA_ID, updateCircuit } from '../stateExamples';

const POLL_INTERVAL_MS = 5_000;

/** Feeds the estimator with the polls of a spa whose target is 102 and which was off at time 0. */
class ObservedSpa {
  now = 0;
  waterTemp = 80;
  spa = { targetTemp: 102, heating: true, heatSource: 'heater' };
  controllerUnits = 'F';
  isDelayed = false;
  private state = buildState();

  history;

  constructor(rates = {}) {
    this.history = { ...EMPTY_SPA_HISTORY, rates };
  }

  pollFor(minuteCount, degreesPerHour = 0) {
    for (let elapsedMs = 0; elapsedMs < minuteCount * MINUTE_MS; elapsedMs += POLL_INTERVAL_MS) {
      this.advance(POLL_INTERVAL_MS, degreesPerHour);
    }
    return this.getReadiness();
  }

  /** Lets time pass without a poll, then polls once. */
  pollAfterGap(minuteCount, degreesPerHour = 0) {
    this.advance(minuteCount * MINUTE_MS, degreesPerHour);
    return this.getReadiness();
  }

  private getReadiness() {
    return getSpaReadiness(this.history.session, this.state, this.now);
  }

  private advance(gapMs, degreesPerHour) {
    this.now += gapMs;
    this.waterTemp += (degreesPerHour * gapMs) / (60 * MINUTE_MS);
    const body = buildBody('spa', {
      isCirculating: true,
      currentTemp: Math.round(this.waterTemp),
      ...this.spa,
    });
    const state = updateCircuit(
      buildState({ bodies: [body], controllerUnits: this.controllerUnits }),
      SPA_ID,
      {
        isOn: true,
        isDelayed: this.isDelayed,
      },
    );
    const previousState = { ...this.state, controllerUnits: this.controllerUnits };
    this.history = recordSpaObservation(this.history, { state, previousState, now: this.now, gapMs });
    this.state = state;
  }
}

it('gives no time during the first two minutes, even with a remembered rate', () => {
  expect(new ObservedSpa({ heater: 30 }).pollFor(2, 30).phase).toBe('estimating');
});

it('gives a time from the remembered rate once two minutes have passed', () => {
  expect(new ObservedSpa({ heater: 30 }).pollFor(2.1)).toMatchObject({
    phase: 'warming',
    remainingMinutes: 43,
  });
});

it('counts the two minutes from the end of a valve delay', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.isDelayed = true;
  spa.pollFor(1);
  spa.isDelayed = false;

  expect(spa.pollFor(1.5).phase).toBe('estimating');
});

it('does not report ready while the sensor reads hot pipes', () => {
  const spa = new ObservedSpa();
  spa.waterTemp = 105;

  expect(spa.pollFor(1).phase).toBe('estimating');
});

it('derives no rate from the jump between the pipes and the spa', () => {
  const spa = new ObservedSpa();
  spa.waterTemp = 65;
  spa.pollFor(1.5);
  spa.waterTemp = 85;
  spa.pollFor(20, 30);

  expect(spa.history.rates.heater).toBeCloseTo(30, 0);
});

it('derives no rate from a single step of the reading', () => {
  expect(new ObservedSpa().pollFor(10, 10).phase).toBe('estimating');
});

it('does not use the heater rate for solar', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.spa.heatSource = 'solar';

  expect(spa.pollFor(5, 5).phase).toBe('estimating');
});

it('remembers the rate of a Celsius controller in °F an hour', () => {
  const spa = new ObservedSpa();
  Object.assign(spa, { controllerUnits: 'C', waterTemp: 25 });
  spa.spa.targetTemp = 39;
  spa.pollFor(40, 10);

  expect(spa.history.rates.heater).toBeCloseTo(18, 0);
});

it('follows a spa that heats more slowly than remembered', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.pollFor(50, 20);

  expect(spa.history.rates.heater).toBeLessThan(22);
});

it('measures a rate across a gap that ends well below the target', () => {
  const spa = new ObservedSpa();
  spa.pollFor(2.1);
  spa.pollAfterGap(30, 20);

  expect(spa.history.rates.heater).toBeCloseTo(20, 0);
});

it('measures no rate across a gap in which the water may have reached the target', () => {
  const spa = new ObservedSpa();
  spa.pollFor(2.1);
  spa.waterTemp = 101;
  spa.pollAfterGap(120);

  expect(spa.history.rates).toEqual({});
});

it('waits two minutes after a start that it did not see', () => {
  const spa = new ObservedSpa({ heater: 30 });

  expect([spa.pollAfterGap(20, 30).phase, spa.pollFor(2, 30).phase]).toEqual(['estimating', 'warming']);
});

it('reports ready at once when the first reading is at the target', () => {
  const spa = new ObservedSpa();
  spa.waterTemp = 102;

  expect(spa.pollAfterGap(60).phase).toBe('ready');
});

it('reports a stall instead of a time when the reading stops rising', () => {
  const spa = new ObservedSpa();
  spa.pollFor(15, 30);

  expect(spa.pollFor(16).phase).toBe('stalled');
});

it('leaves a stall out of the rate', () => {
  const spa = new ObservedSpa();
  spa.pollFor(15, 30);
  spa.pollFor(30);
  spa.pollFor(15, 30);

  expect(spa.history.rates.heater).toBeCloseTo(30, 0);
});

it('gives no time while the controller is not heating', () => {
  const spa = new ObservedSpa({ heater: 30 });
  Object.assign(spa.spa, { heating: false, heatSource: null });

  expect(spa.pollFor(3).phase).toBe('heaterIdle');
});

it('moves the time with the target', () => {
  const spa = new ObservedSpa({ heater: 30 });
  const { readyAt } = spa.pollFor(10, 30);
  spa.spa.targetTemp = 104;

  expect(spa.pollFor(0.1, 30).readyAt).toBe(readyAt + 4 * MINUTE_MS);
});

it('stays ready while the thermostat cycles', () => {
  const spa = new ObservedSpa();
  spa.pollFor(44, 30);
  spa.waterTemp = 101;

  expect(spa.pollFor(1).phase).toBe('ready');
});

it('warms again when the target is raised after it was reached', () => {
  const spa = new ObservedSpa();
  spa.pollFor(44, 30);
  spa.spa.targetTemp = 104;

  expect(spa.pollFor(0.1)).toMatchObject({ phase: 'warming', progress: 0 });
});

describe('notification time', () => {
  const buildWarming = (minute) => ({ phase: 'warming', readyAt: minute * MINUTE_MS });

  it.each([
    ['stays for a change of one minute', buildWarming(31), 10, 30],
    ['moves for a change of two minutes', buildWarming(32), 10, 32],
    ['stays when the spa is ready on time', { phase: 'ready' }, 29, 30],
    ['is cancelled when the spa is ready early', { phase: 'ready' }, 20, null],
    ['is cancelled by a stall', { phase: 'stalled' }, 29, null],
    ['is cancelled when the spa is off', { phase: 'off' }, 29, null],
  ])('%s', (_, readiness, nowMinute, expectedMinute) => {
    const fireAt = getReadyNotificationTime(30 * MINUTE_MS, readiness, nowMinute * MINUTE_MS);

    expect(fireAt).toBe(expectedMinute && expectedMinute * MINUTE_MS);
  });
});
