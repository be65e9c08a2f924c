import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { ObservedSpa } from './ObservedSpa';

it('gives a time at the start, from the remembered rate and a guess of the water', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.waterTemp = 101;

  expect(spa.pollFor(0.1)).toMatchObject({ phase: 'warming', remainingMinutes: 50 });
});

it('gives no time at the start without a rate', () => {
  expect(new ObservedSpa().pollFor(0.1).phase).toBe('estimating');
});

it('corrects the time from the reading once two minutes have passed', () => {
  expect(new ObservedSpa({ heater: 30 }).pollFor(2.1)).toMatchObject({
    phase: 'warming',
    remainingMinutes: 43,
  });
});

it('counts the two minutes from the end of a valve delay', () => {
  const spa = new ObservedSpa();
  spa.waterTemp = 105;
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

  expect(spa.heating.rates.heater).toBeCloseTo(30, 0);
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

  expect(spa.heating.rates.heater).toBeCloseTo(18, 0);
});

it('follows a spa that heats more slowly than remembered', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.pollFor(50, 20);

  expect(spa.heating.rates.heater).toBeLessThan(22);
});

it('measures a rate across a gap that ends well below the target', () => {
  const spa = new ObservedSpa();
  spa.pollFor(2.1);
  spa.pollAfterGap(30, 20);

  expect(spa.heating.rates.heater).toBeCloseTo(20, 0);
});

it('measures no rate across a gap in which the water may have reached the target', () => {
  const spa = new ObservedSpa();
  spa.pollFor(2.1);
  spa.waterTemp = 101;
  spa.pollAfterGap(120);

  expect(spa.heating.rates).toEqual({});
});

it('gives a time at once for a spa found halfway to its target', () => {
  expect(new ObservedSpa({ heater: 30 }).pollAfterGap(20, 30).remainingMinutes).toBe(23);
});

it('reports ready at once for a spa found holding its target', () => {
  const spa = new ObservedSpa();
  spa.waterTemp = 102;
  spa.stopHeater();

  expect(spa.pollAfterGap(60).phase).toBe('ready');
});

it('does not report ready for a spa found heating with a stale reading above its target', () => {
  const spa = new ObservedSpa();
  spa.waterTemp = 99;
  spa.spa.targetTemp = 98;

  expect(spa.pollAfterGap(600).phase).toBe('measuring');
});

it('gives no new time for a thermostat cycle that it finds an hour after the spa was ready', () => {
  const spa = new ObservedSpa();
  spa.pollFor(44, 30);
  spa.waterTemp = 101;

  expect(spa.pollAfterGap(70).phase).toBe('measuring');
});

it('is ready on a return just after a fast heater has passed the target', () => {
  const spa = new ObservedSpa({ heater: 50 });
  spa.pollFor(0.1);

  expect(spa.pollAfterGap(28, 50).phase).toBe('ready');
});

it('measures a rate from a reading that rises two degrees at a time', () => {
  const spa = new ObservedSpa();
  for (let stepCount = 0; stepCount < 7; stepCount++) {
    spa.pollFor(4);
    spa.waterTemp += 2;
  }

  expect(spa.heating.rates.heater).toBeGreaterThan(25);
});

it('reports no stall for a slow last degree', () => {
  const spa = new ObservedSpa();
  spa.pollFor(42, 30);

  expect(spa.pollFor(20).phase).toBe('warming');
});

it('reports no stall for water that has lost a degree before a restart that it did not see', () => {
  const spa = new ObservedSpa();
  spa.pollFor(20, 30);
  spa.waterTemp -= 1;

  expect(spa.pollAfterGap(40).phase).toBe('warming');
});

it('reports no stall on a return during a thermostat dip', () => {
  const spa = new ObservedSpa();
  spa.pollFor(42, 30);

  expect(spa.pollAfterGap(40)).toMatchObject({ phase: 'warming', remainingMinutes: 1 });
});

it('reports a stall on a return to water that is still far below its target', () => {
  const spa = new ObservedSpa();
  spa.pollFor(15, 30);

  expect(spa.pollAfterGap(40).phase).toBe('stalled');
});

it('reports no stall when the water has risen to the stale reading of a short look', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.waterTemp = 92;
  spa.pollAfterGap(600);

  expect(spa.pollAfterGap(20).phase).toBe('warming');
});

it('counts the progress from the start when the first reading comes halfway', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.pollFor(0.1);

  expect(spa.pollAfterGap(22, 30).progress).toBe(0.5);
});

it('keeps its time on a look three hours into a solar warm-up', () => {
  const spa = new ObservedSpa({ solar: 4 });
  spa.spa.heatSource = 'solar';
  const { readyAt } = spa.pollFor(10, 4);

  expect(Math.abs(spa.pollAfterGap(190, 4).readyAt - readyAt)).toBeLessThan(15 * MINUTE_MS);
});

it('follows a heater that slows down, and reports no stall', () => {
  const spa = new ObservedSpa({ heater: 50 });
  spa.pollFor(12, 30);

  const { remainingMinutes } = spa.pollFor(30, 6);

  expect(remainingMinutes).toBeCloseTo(125, -1);
});

it('derives no rate from the pipe water of a restart that it did not see', () => {
  const spa = new ObservedSpa();
  spa.pollFor(30, 30);
  spa.waterTemp = 80;
  spa.pollAfterGap(5);
  spa.waterTemp = 97;

  spa.pollFor(8, 30);

  expect(spa.heating.rates.heater).toBeCloseTo(30, 0);
});

it('treats Manual Heat as warming', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.spa.heatMode = 'off';

  expect(spa.pollFor(3, 30).phase).toBe('warming');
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

  expect(spa.heating.rates.heater).toBeCloseTo(30, 0);
});

it('gives no time while the controller is not heating', () => {
  const spa = new ObservedSpa({ heater: 30 });
  spa.stopHeater();

  expect(spa.pollFor(5).phase).toBe('heaterIdle');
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

it('is not ready for a raised target while the heater has yet to start', () => {
  const spa = new ObservedSpa();
  spa.pollFor(44, 30);
  spa.stopHeater();
  spa.spa.targetTemp = 104;

  expect(spa.pollFor(0.5).phase).toBe('warming');
});
