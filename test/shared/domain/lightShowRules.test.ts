import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { buildControls } from '@shared/domain/circuits/control';
import { findLightShowControl, getLightShowProgress } from '@shared/domain/lightShowRules';
import { buildState, POOL_LIGHT_ID, updateCircuit } from './stateExamples';

it.each([
  [true, true, 'poolLights'],
  [true, false, undefined],
  [false, true, undefined],
])(
  'with hasLightShows %s and isColorLight %s, offers shows on %s',
  (hasLightShows, isColorLight, expectedRole) => {
    const state = updateCircuit(buildState({ hasLightShows }), POOL_LIGHT_ID, { isColorLight });

    expect(findLightShowControl(buildControls(state, DEFAULT_CIRCUIT_SETTINGS), state)?.role).toBe(
      expectedRole,
    );
  },
);

it.each([
  ['follows the time without a report', 9_000, null, 0.5],
  ['ends after 18 s without a report', 18_000, null, 1],
  ['follows the report', 19_000, 0.8, 0.8],
  ['ends after 30 s when the reports stop', 30_000, 0.4, 1],
])('progress %s', (_, elapsedMs, reportedFraction, expected) => {
  expect(getLightShowProgress(elapsedMs, reportedFraction)).toBe(expected);
});
