import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { listReminderStatuses } from '@shared/domain/reminders/reminderStatus';
import { AUX_ID, buildBody, buildState, JETS_ID, SPA_ID, updateCircuit } from '../stateExamples';
import { ReminderScenario } from './ReminderScenario';

const switchCircuit = (circuitId, isOn) => ({ type: 'setCircuit', circuitId, isOn });
const setSpaHeatMode = (heatMode) => ({ type: 'setHeatMode', body: 'spa', heatMode });

/** The jets were found on at 12:00. */
function startWithJetsOn(delayMinutes = 15) {
  const scenario = new ReminderScenario({ spaJets: delayMinutes });
  scenario.observeCircuit('12:00', JETS_ID, true);
  return scenario;
}

describe('equipment', () => {
  it.each([
    ['a pool only', [buildBody('pool')], []],
    ['a spa without a heater', [buildBody('spa', { supportedHeatModes: ['off'] })], ['spaMode', 'spaJets']],
    ['a heated spa', [buildBody('spa')], ['spaHeat', 'spaMode', 'spaJets']],
  ])('lists the statuses of %s', (_description, bodies, expectedKinds) => {
    const statuses = listReminderStatuses(buildState({ bodies }), DEFAULT_CIRCUIT_SETTINGS);

    expect(statuses.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it.each([
    [true, 'heater', ['12:15']],
    [true, 'other', ['12:15']],
    [true, 'off', []],
    [false, 'heater', []],
  ])(
    'with Spa Mode %s, heat mode %s and an idle burner, Spa heat fires at %j',
    (isOn, heatMode, expected) => {
      const scenario = new ReminderScenario({ spaHeat: 15 });
      scenario.setSpaHeatMode(heatMode);

      scenario.observeCircuit('12:00', SPA_ID, isOn);

      expect(scenario.listFireTimes()).toEqual(expected);
    },
  );
});

describe('commands', () => {
  it.each([
    ['spaJets', 'heater', [switchCircuit(JETS_ID, true)], ['12:15']],
    ['spaJets', 'heater', [switchCircuit(JETS_ID, false)], []],
    ['spaJets', 'heater', [switchCircuit(AUX_ID, true)], []],
    ['spaHeat', 'heater', [switchCircuit(SPA_ID, true)], ['12:15']],
    ['spaHeat', 'off', [switchCircuit(SPA_ID, true)], []],
    ['spaHeat', 'off', [setSpaHeatMode('heater')], []],
    ['spaHeat', 'off', [switchCircuit(SPA_ID, true), setSpaHeatMode('heater')], ['12:15']],
    ['spaHeat', 'heater', [setSpaHeatMode('off'), switchCircuit(SPA_ID, true)], []],
  ])('%s with heat mode %s after %j fires at %j', (kind, heatMode, commands, expected) => {
    const scenario = new ReminderScenario({ [kind]: 15 });
    scenario.setSpaHeatMode(heatMode);

    commands.forEach((command) => scenario.sendCommand(command));

    expect(scenario.listFireTimes()).toEqual(expected);
  });

  it('arms nothing by default', () => {
    const scenario = new ReminderScenario();

    scenario.sendCommand(switchCircuit(JETS_ID, true));

    expect(scenario.listNotifications()).toEqual([]);
  });

  it('stays armed while the equipment is off and its command is pending', () => {
    const scenario = new ReminderScenario({ spaJets: 15 });
    scenario.sendCommand(switchCircuit(JETS_ID, true));

    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(['12:15']);
  });

  it('stays armed while the controller delays the circuit, with no command pending', () => {
    const scenario = new ReminderScenario({ spaMode: 15 });
    scenario.sendCommand(switchCircuit(SPA_ID, true));
    scenario.pendingCommands = [];
    scenario.state = updateCircuit(scenario.state, SPA_ID, { isDelayed: true });

    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(['12:15']);
  });

  it('keeps the time when a command repeats the state of running equipment', () => {
    const scenario = startWithJetsOn();
    scenario.setTime('12:10');

    scenario.sendCommand(switchCircuit(JETS_ID, true));

    expect(scenario.listFireTimes()).toEqual(['12:15']);
  });
});

describe('observation', () => {
  it('cancels when the equipment is off', () => {
    const scenario = startWithJetsOn();

    scenario.observeCircuit('12:05', JETS_ID, false);

    expect(scenario.listNotifications()).toEqual([]);
  });

  it('does not fire again for the same run', () => {
    const scenario = startWithJetsOn();

    scenario.observeCircuit('15:00', JETS_ID, true);

    expect(scenario.listNotifications()).toEqual([]);
  });

  it.each([
    ['hours after its notification', '19:00', ['19:15']],
    ['right after its notification', '12:17', []],
  ])('with the app closed meanwhile, equipment found on %s fires at %s', (_description, time, expected) => {
    const scenario = startWithJetsOn();
    scenario.gapMs = Infinity;

    scenario.observeCircuit(time, JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual(expected);
  });

  it('fires for the next run', () => {
    const scenario = startWithJetsOn();
    scenario.observeCircuit('12:20', JETS_ID, false);

    scenario.observeCircuit('12:21', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual(['12:36']);
  });

  it('treats equipment that is on after its egg timer has elapsed as a new run', () => {
    const scenario = new ReminderScenario({ spaJets: 15 });
    scenario.state = updateCircuit(scenario.state, JETS_ID, { eggTimerMinutes: 30 });
    scenario.observeCircuit('12:00', JETS_ID, true);

    scenario.observeCircuit('15:00', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual(['15:15']);
  });

  it('arms nothing during freeze protection', () => {
    const scenario = new ReminderScenario({ spaMode: 15, spaHeat: 15 });
    scenario.state = buildState({ isFreezeProtectionOn: true });

    scenario.observeCircuit('12:00', SPA_ID, true);

    expect(scenario.listNotifications()).toEqual([]);
  });

  it('arms by command during freeze protection', () => {
    const scenario = new ReminderScenario({ spaMode: 15 });
    scenario.state = buildState({ isFreezeProtectionOn: true });

    scenario.sendCommand(switchCircuit(SPA_ID, true));

    expect(scenario.listFireTimes()).toEqual(['12:15']);
  });
});

describe('changed settings', () => {
  it.each([
    ['a longer delay counts from the same start', 15, '12:10', 60, ['13:00']],
    ['a shorter delay counts from the same start', 60, '12:10', 15, ['12:15']],
    ['a delay that has already elapsed fires in a minute', 60, '12:40', 15, ['12:41']],
    ['a longer delay does not repeat a notification', 15, '12:20', 60, []],
  ])('%s', (_description, initialDelay, time, delay, expected) => {
    const scenario = startWithJetsOn(initialDelay);
    scenario.setTime(time);

    scenario.setDelay('spaJets', delay);
    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(expected);
  });

  it('cancels when the reminder is disabled', () => {
    const scenario = startWithJetsOn();

    scenario.setEnabled('spaJets', false);

    expect(scenario.listNotifications()).toEqual([]);
  });

  it('counts from the moment of enabling when the equipment is already on', () => {
    const scenario = new ReminderScenario();
    scenario.observeCircuit('12:00', JETS_ID, true);
    scenario.setTime('12:30');

    scenario.setEnabled('spaJets', true);
    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(['13:30']);
  });

  it('cancels without a status when the jets are reassigned', () => {
    const scenario = startWithJetsOn();

    scenario.settings = { ...DEFAULT_CIRCUIT_SETTINGS, spaJetsCircuitIds: [AUX_ID] };

    expect(scenario.listNotifications()).toEqual([]);
  });

  it('follows the circuit that the jets are reassigned to', () => {
    const scenario = startWithJetsOn();
    scenario.settings = { ...DEFAULT_CIRCUIT_SETTINGS, spaJetsCircuitIds: [AUX_ID] };

    scenario.observeCircuit('12:10', AUX_ID, true);

    expect(scenario.listFireTimes()).toEqual(['12:25']);
  });
});
