import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { buildControls, buildSwitchCommands, isProtectingFromFreeze } from '@shared/domain/circuits/control';
import {
  AUX_ID,
  BODY_CIRCUITS,
  buildBody,
  buildCircuit,
  buildState,
  JETS_ID,
  POOL_ID,
  POOL_LIGHT_ID,
  updateCircuit,
} from '../stateExamples';

const buildLight = (id, name, changes = {}) => buildCircuit(id, name, { function: 'light', ...changes });
const buildStateWithCircuits = (...circuits) => buildState({ circuits: [...BODY_CIRCUITS, ...circuits] });
const listControls = (state, settings = {}) =>
  buildControls(state, { ...DEFAULT_CIRCUIT_SETTINGS, ...settings });
const findByRole = (controls, role) => controls.find((control) => control.role === role);
const findById = (controls, id) => controls.find((control) => control.controlId === String(id));

describe('main controls', () => {
  it('lists the four roles before the other circuits', () => {
    const roles = listControls(buildState()).map((control) => control.role);

    expect(roles).toEqual(['poolCirculation', 'spaMode', 'spaJets', 'poolLights', null]);
  });

  it('identifies the pool circuit by id when it is named "Pool Low" beside a "Pool High"', () => {
    const state = updateCircuit(buildStateWithCircuits(buildCircuit(504, 'Pool High')), POOL_ID, {
      controllerName: 'Pool Low',
    });

    expect(findByRole(listControls(state), 'poolCirculation').circuitIds).toEqual([POOL_ID]);
  });

  it('has no Spa jets control without a jets circuit', () => {
    expect(
      findByRole(listControls(buildStateWithCircuits(buildCircuit(501, 'Air Blower'))), 'spaJets'),
    ).toBeUndefined();
  });

  it('takes the jets circuit with the lowest id, even when the controller hides it', () => {
    const state = buildStateWithCircuits(
      buildCircuit(508, 'Jets', { function: 'jets' }),
      buildCircuit(501, 'Jets', { function: 'jets', isHidden: true }),
    );

    expect(findByRole(listControls(state), 'spaJets')).toMatchObject({
      circuitIds: [501],
      showOnDashboard: true,
    });
  });

  it('has no Spa Mode or Spa jets control without a spa', () => {
    const roles = listControls(buildState({ bodies: [buildBody('pool')] })).map((control) => control.role);

    expect(roles.filter(Boolean)).toEqual(['poolCirculation', 'poolLights']);
  });

  it.each([
    ['named with "pool"', [buildLight(501, 'Lights'), buildLight(502, 'Pool Lts')], [502]],
    ['named "Lights"', [buildLight(501, 'Lights'), buildLight(502, 'Deck', { isColorLight: true })], [501]],
    [
      'in colour and not named with "spa"',
      [buildLight(501, 'Spa', { isColorLight: true }), buildLight(502, 'Deep End', { isColorLight: true })],
      [502],
    ],
    ['nowhere', [buildLight(501, 'Yard Light')], undefined],
  ])('finds the pool lights %s', (_description, lights, expectedIds) => {
    expect(findByRole(listControls(buildStateWithCircuits(...lights)), 'poolLights')?.circuitIds).toEqual(
      expectedIds,
    );
  });
});

describe('a group of pool lights', () => {
  const controls = listControls(
    buildStateWithCircuits(buildLight(511, 'Pool Light'), buildLight(512, 'Pool Light', { isOn: true })),
  );

  it('is on when any of its circuits is on', () => {
    expect(findByRole(controls, 'poolLights').isOn).toBe(true);
  });

  it('switches each of its circuits', () => {
    expect(buildSwitchCommands(findByRole(controls, 'poolLights'), false)).toEqual([
      { type: 'setCircuit', circuitId: 511, isOn: false },
      { type: 'setCircuit', circuitId: 512, isOn: false },
    ]);
  });

  it('also lists each circuit alone, off the dashboard', () => {
    expect(findById(controls, 511)).toMatchObject({ role: null, showOnDashboard: false });
  });
});

describe('settings', () => {
  it('applies an alias to one of two circuits with the same name', () => {
    const state = buildStateWithCircuits(buildCircuit(503, 'Fountain'), buildCircuit(504, 'Fountain'));

    const controls = listControls(state, { controls: { '504': { alias: 'Frog 🐸' } } });

    expect([findById(controls, 503).customName, findById(controls, 504).customName]).toEqual([
      'Fountain',
      'Frog 🐸',
    ]);
  });

  it.each([
    ['AUX 3', false],
    ['Feature 1', false],
    ['Waterfall', true],
  ])('defaults showOnDashboard of "%s" to %s', (name, expected) => {
    expect(findById(listControls(buildStateWithCircuits(buildCircuit(503, name))), 503).showOnDashboard).toBe(
      expected,
    );
  });

  it('moves the Spa jets role to the assigned circuit', () => {
    const controls = listControls(buildState(), { spaJetsCircuitIds: [AUX_ID] });

    expect([findById(controls, AUX_ID).role, findById(controls, JETS_ID).role]).toEqual(['spaJets', null]);
  });

  it('does not detect a circuit for one role when it is assigned to the other', () => {
    const controls = listControls(buildState(), { spaJetsCircuitIds: [POOL_LIGHT_ID] });

    expect(findByRole(controls, 'poolLights')).toBeUndefined();
  });

  it('hides a role with an empty assignment', () => {
    expect(findByRole(listControls(buildState(), { spaJetsCircuitIds: [] }), 'spaJets')).toBeUndefined();
  });

  it('takes the icon category from the alias', () => {
    const controls = listControls(buildState(), { controls: { [AUX_ID]: { alias: 'Lumière' } } });

    expect(findById(controls, AUX_ID).category).toBe('light');
  });
});

describe('isProtectingFromFreeze', () => {
  it.each([
    [POOL_ID, true],
    [POOL_LIGHT_ID, false],
  ])('for the running circuit %i during freeze protection is %s', (circuitId, expected) => {
    const state = updateCircuit(buildState({ isFreezeProtectionOn: true }), circuitId, { isOn: true });

    expect(isProtectingFromFreeze(findById(listControls(state), circuitId), state)).toBe(expected);
  });
});
