import { buildWatchState, watchStateSchema } from '@shared/domain/watch/watchState';
import { EXAMPLE_SETTINGS, EXAMPLE_STATE, EXAMPLE_TIME, readWatchExample } from './watchExamples';

function buildExampleState(stateChanges = {}, settingsChanges = {}) {
  return buildWatchState({
    status: 'ready',
    state: { ...EXAMPLE_STATE, ...stateChanges },
    fetchedAt: EXAMPLE_TIME,
    settings: { ...EXAMPLE_SETTINGS, ...settingsChanges },
  });
}

describe('buildWatchState', () => {
  it('builds the example that the Swift tests decode', () => {
    expect(buildExampleState()).toEqual(watchStateSchema.parse(readWatchExample('state')));
  });

  it('lists the main controls in tile order, then the selected circuits under their aliases', () => {
    const names = buildExampleState().readings.controls.map(({ name, role }) => name ?? role);

    expect(names).toEqual(['poolLights', 'spaJets', 'poolCirculation', 'spaMode', 'Waterfall']);
  });

  it('omits a body without a known target and a control without a known state', () => {
    const { readings } = buildExampleState({
      bodies: EXAMPLE_STATE.bodies.map((body) => ({ ...body, targetTemp: null })),
      circuits: EXAMPLE_STATE.circuits.map((circuit) => ({ ...circuit, isOn: null })),
    });

    expect(readings).toMatchObject({ bodies: [], controls: [] });
  });

  it('pairs each display value with the value to send', () => {
    const spa = buildExampleState({}, { units: 'C' }).readings.bodies[1];

    expect(spa.target).toEqual({ targetTemp: 102, displayTemp: 39 });
    expect(spa.targetOptions).toEqual([
      { targetTemp: 100, displayTemp: 38 },
      { targetTemp: 102, displayTemp: 39 },
      { targetTemp: 104, displayTemp: 40 },
    ]);
  });

  it('labels the solar modes for a heat pump', () => {
    const pool = buildExampleState({ hasHeatPump: true }).readings.bodies[0];

    expect(pool.heatModeOptions.map(({ label }) => label)).toEqual([
      'off',
      'heater',
      'heatPumpPreferred',
      'heatPump',
    ]);
  });

  it('marks only the running circulation under freeze protection', () => {
    const { controls } = buildExampleState({ isFreezeProtectionOn: true }).readings;

    expect(controls.filter((control) => control.isProtectingFromFreeze)).toMatchObject([
      { role: 'poolCirculation' },
    ]);
  });

  it('names dual setpoints after their circuits, without the Spa Mode hint', () => {
    const { bodies } = buildExampleState({ hasDualSetpoints: true }).readings;

    expect(bodies).toMatchObject([{ name: 'Pool' }, { name: 'Spa', needsSpaMode: false }]);
  });

  it('has no readings before the first state', () => {
    const state = buildWatchState({
      status: 'service',
      state: null,
      fetchedAt: null,
      settings: EXAMPLE_SETTINGS,
    });

    expect(state).toMatchObject({ status: 'service', readings: null });
  });
});
