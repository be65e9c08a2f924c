import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { updateHeatOverride } from '@shared/domain/spa/spaHeatOverride';
import { planFinish, planSwitchOff, planWarmUp } from '@shared/domain/spa/spaSequence';
import { buildBody, buildState, JETS_ID, SPA_ID, updateCircuit } from '../stateExamples';

function planSteps(plan, { spa = {}, onIds = [], stateChanges = {}, ...input } = {}) {
  const offState = buildState({ bodies: [buildBody('pool'), buildBody('spa', spa)], ...stateChanges });
  const state = onIds.reduce((previous, id) => updateCircuit(previous, id, { isOn: true }), offState);
  const defaults = { settings: DEFAULT_CIRCUIT_SETTINGS, pendingCommands: [], enabledHeatMode: null };
  return plan({ state, ...defaults, ...input });
}

const listStepNames = (plan, options) => planSteps(plan, options).map(({ name }) => name);
const buildPendingMode = (heatMode) => [
  { command: { type: 'setHeatMode', body: 'spa', heatMode }, stage: 'written' },
];

describe('warm-up', () => {
  it('turns on the heater, then Spa Mode, when the heat mode is Off', () => {
    expect(planSteps(planWarmUp, { spa: { heatMode: 'off' } }).map(({ write }) => write)).toEqual([
      { type: 'setHeatMode', body: 'spa', heatMode: 'heater' },
      { type: 'setCircuit', circuitId: SPA_ID, isOn: true },
    ]);
  });

  it.each(['heater', 'solar', 'solarPreferred', 'other'])('keeps heat mode %s', (heatMode) => {
    expect(listStepNames(planWarmUp, { spa: { heatMode } })).toEqual(['startSpa']);
  });

  it('keeps a heat mode that the owner has just requested', () => {
    const options = { spa: { heatMode: 'off' }, pendingCommands: buildPendingMode('solar') };

    expect(listStepNames(planWarmUp, options)).toEqual(['startSpa']);
  });

  it('uses solar where no heater is installed', () => {
    const [step] = planSteps(planWarmUp, { spa: { heatMode: 'off', supportedHeatModes: ['off', 'solar'] } });

    expect(step.write.heatMode).toBe('solar');
  });

  it('first lowers a target above 104 °F', () => {
    const [step] = planSteps(planWarmUp, { spa: { targetTemp: 106, maxTarget: 106 } });

    expect(step.write).toEqual({ type: 'setTarget', body: 'spa', targetTemp: 104, unit: 'F' });
  });

  it.each([
    ['a pool-only system', { bodies: [buildBody('pool')] }],
    ['dual setpoints', { hasDualSetpoints: true }],
  ])('has no step with %s', (_, stateChanges) => {
    expect(planSteps(planWarmUp, { stateChanges })).toEqual([]);
  });
});

describe('finish', () => {
  it('stops Spa Mode, restores the heat mode, then stops the jets', () => {
    const options = { onIds: [SPA_ID, JETS_ID], enabledHeatMode: 'heater' };

    expect(listStepNames(planFinish, options)).toEqual(['stopSpa', 'restoreHeat', 'stopJets']);
  });

  it('can keep Spa Mode', () => {
    const options = { onIds: [SPA_ID, JETS_ID], enabledHeatMode: 'heater' };

    expect(listStepNames((input) => planFinish(input, true), options)).toEqual(['restoreHeat', 'stopJets']);
  });

  it("keeps the owner's heat mode", () => {
    expect(listStepNames(planFinish, { onIds: [SPA_ID] })).toEqual(['stopSpa']);
  });

  it('keeps a heat mode that replaced the one from the warm-up', () => {
    const options = { spa: { heatMode: 'other' }, onIds: [SPA_ID], enabledHeatMode: 'heater' };

    expect(listStepNames(planFinish, options)).toEqual(['stopSpa']);
  });

  it('stops jets that are still turning on', () => {
    const pendingCommands = [
      { command: { type: 'setCircuit', circuitId: JETS_ID, isOn: true }, stage: 'written' },
    ];

    expect(listStepNames(planFinish, { onIds: [SPA_ID], pendingCommands })).toEqual(['stopSpa', 'stopJets']);
  });
});

describe('switching circuits off', () => {
  const options = { onIds: [SPA_ID, JETS_ID], enabledHeatMode: 'heater' };

  it('ends the spa first when it is among them', () => {
    const plan = (input) => planSwitchOff(input, [JETS_ID, SPA_ID]);

    expect(listStepNames(plan, options)).toEqual(['stopSpa', 'restoreHeat', 'stopCircuit']);
  });

  it("leaves the spa's heat alone otherwise", () => {
    expect(listStepNames((input) => planSwitchOff(input, [JETS_ID]), options)).toEqual(['stopCircuit']);
  });
});

describe('heat override', () => {
  const requested = { heatMode: 'heater', requestedAt: 0, isApplied: false };
  const applied = { ...requested, isApplied: true };

  it.each([
    ['waits for its write', requested, 'off', 5_000, requested],
    ['is applied by its write', requested, 'heater', 5_000, applied],
    ['ends when its write never took effect', requested, 'off', 60_000, null],
    ['ends when the owner turns the heat off', applied, 'off', 5_000, null],
    ['ends when the owner chooses another mode', applied, 'other', 5_000, null],
  ])('%s', (_, override, reportedMode, now, expected) => {
    expect(updateHeatOverride(override, reportedMode, now)).toEqual(expected);
  });
});
