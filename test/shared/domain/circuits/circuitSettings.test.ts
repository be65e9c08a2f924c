import {
  DEFAULT_CIRCUIT_SETTINGS,
  listAssignableCircuits,
  listAssignableRoles,
  updateControlSetting,
} from '@shared/domain/circuits/circuitSettings';
import { AUX_ID, buildBody, buildState, JETS_ID, POOL_LIGHT_ID } from '../stateExamples';

describe('updateControlSetting', () => {
  it('keeps the other fields of the control', () => {
    const renamed = updateControlSetting(DEFAULT_CIRCUIT_SETTINGS, '503', { alias: 'Waterfall' });

    const { controls } = updateControlSetting(renamed, '503', { showOnWatch: true });

    expect(controls).toEqual({ '503': { alias: 'Waterfall', showOnWatch: true } });
  });
});

describe('role assignment', () => {
  it('offers no body circuit', () => {
    const circuitIds = listAssignableCircuits(buildState()).map((circuit) => circuit.controllerId);

    expect(circuitIds).toEqual([JETS_ID, POOL_LIGHT_ID, AUX_ID]);
  });

  it('offers no Spa jets role without a spa', () => {
    expect(listAssignableRoles(buildState({ bodies: [buildBody('pool')] }))).toEqual(['poolLights']);
  });
});
