import { estimateWarmUp } from '@shared/domain/spa/warmUpEstimate';
import { DAY_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { buildBody, buildState } from '../stateExamples';

const NOW = 10 * DAY_MS;

/** By default the pool last read 82, the spa is long cold, and its heater gives 30 °F an hour. */
function estimate(options = {}) {
  const { targetTemp = 100, startAt = NOW, poolTemp = 82, spaReading = { temp: 101, at: null } } = options;
  const { rates = { heater: 30 }, usualStartTempF = null, spa = {}, state = {} } = options;
  const bodies = {
    pool: { measuringUntil: null, lastReading: { temp: poolTemp, at: null } },
    spa: { measuringUntil: null, lastReading: spaReading },
  };
  return estimateWarmUp(
    { targetTemp, startAt },
    {
      state: buildState({ bodies: [buildBody('pool'), buildBody('spa', spa)], ...state }),
      water: { bodies },
      heating: { rates, usualStartTempF },
      now: NOW,
    },
  );
}

const SEPARATE_EQUIPMENT = { hasSharedEquipment: false };
const JUST_USED = { temp: 101, at: NOW - 20 * MINUTE_MS };

it.each([
  ["just below the pool's reading", {}, 80],
  ['at the usual temperature', { usualStartTempF: 78 }, 78],
  [
    'near the pool when the usual temperature is from another season',
    { poolTemp: 55, usualStartTempF: 78 },
    56,
  ],
  ['at the usual temperature with its own equipment', { state: SEPARATE_EQUIPMENT, usualStartTempF: 64 }, 64],
  ['at the air temperature with nothing else known', { state: SEPARATE_EQUIPMENT }, 70],
  ['nearly as warm as it was 20 minutes ago', { spaReading: JUST_USED }, 100],
  ['cold three days after its last use', { spaReading: JUST_USED, startAt: NOW + 3 * DAY_MS }, 80],
  ['at its live reading', { spaReading: { temp: 90, at: null }, spa: { isCirculating: true } }, 90],
])('expects the spa to start %s', (_, options, expectedTemp) => {
  expect(estimate(options).startTemp).toBe(expectedTemp);
});

it.each([
  ['the rise at the remembered rate, after a lag of two minutes', {}, 42],
  ['no time without a rate', { rates: {} }, null],
  ['no time from the rate of another source', { spa: { heatMode: 'solar' } }, null],
  ["the heater's time when the heat mode is Off", { spa: { heatMode: 'off' } }, 42],
  ['zero for a target below the water', { targetTemp: 60 }, 0],
  ['the time in Celsius', { state: { controllerUnits: 'C' }, poolTemp: 29, targetTemp: 38 }, 38],
])('gives %s', (_, options, expectedMinutes) => {
  expect(estimate(options).minutes).toBe(expectedMinutes);
});
