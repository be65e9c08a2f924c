import {
  DEFAULT_CIRCUIT_SETTINGS,
  listAssignableCircuits,
  listAssignableRoles,
  retainMatchingSettings,
  updateControlSetting,
} from '@shared/domain/circuits/circuitSettings';
import { AUX_ID, buildBody, buildCircuit, buildState, JETS_ID, POOL_LIGHT_ID } from '../stateExamples';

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

describe('retainMatchingSettings', () => {
  const circuits = [buildCircuit(501, 'Blower'), buildCircuit(502, 'Light'), buildCircuit(503, 'Light')];
  const settings = {
    controls: { '501': { alias: 'Bubbles' }, '502+503': { alias: 'Glow' } },
    spaJetsCircuitIds: [501],
    poolLightsCircuitIds: [502, 503],
  };

  it('keeps everything when every id and name matches', () => {
    expect(retainMatchingSettings(settings, circuits, circuits)).toEqual(settings);
  });

  it('drops the alias and the role of an id that has another name', () => {
    const retained = retainMatchingSettings(settings, circuits, circuits.with(0, buildCircuit(501, 'Slide')));

    expect(retained).toEqual({
      ...settings,
      controls: { '502+503': { alias: 'Glow' } },
      spaJetsCircuitIds: null,
    });
  });

  it.each([
    ['the same circuits', circuits, []],
    ['other circuits', [buildCircuit(501, 'Jets')], null],
  ])(
    'keeps an empty assignment only for an identical installation: %s',
    (_description, current, expected) => {
      const retained = retainMatchingSettings({ ...settings, spaJetsCircuitIds: [] }, circuits, current);

      expect(retained.spaJetsCircuitIds).toEqual(expected);
    },
  );

  it('drops a group that has lost one of its circuits', () => {
    const retained = retainMatchingSettings(settings, circuits, circuits.slice(0, 2));

    expect(retained).toEqual({
      ...settings,
      controls: { '501': { alias: 'Bubbles' } },
      poolLightsCircuitIds: null,
    });
  });
});
