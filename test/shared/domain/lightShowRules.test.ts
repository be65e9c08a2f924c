import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { buildControls } from '@shared/domain/circuits/control';
import { findLightShowControl } from '@shared/domain/lightShowRules';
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
