import { WEEKDAYS } from '@shared/domain/schedules/schedule';
import { createExactOffset } from '@shared/domain/time/clockOffset';
import { JETS_ID, SPA_ID, updateCircuit } from '../stateExamples';
import { ReminderScenario } from './ReminderScenario';

const SATURDAY = '2027-06-12';

/** The jets run on Fridays from 18:00 to `end`. */
function startWithJetsSchedule(delayMinutes = 15, end = '20:00', changes = {}) {
  const scenario = new ReminderScenario({ spaJets: delayMinutes });
  scenario.addSchedule(JETS_ID, '18:00', end, changes);
  return scenario;
}

describe('coming runs', () => {
  it('schedules one notification for each run of the next 14 days', () => {
    const notifications = startWithJetsSchedule(15, '20:00', { days: WEEKDAYS }).listNotifications();

    expect(notifications).toHaveLength(14);
    expect(notifications.at(-1).fireAt).toBe(Date.parse('2027-06-24T18:15Z'));
  });

  it.each([
    ['shorter than the delay', '18:45', {}],
    ['as long as the delay', '19:00', {}],
    ['of a special schedule', '22:00', { kind: 'runOnce' }],
    ['that never ends', '18:00', { days: WEEKDAYS }],
  ])('schedules nothing for a run %s', (_description, end, changes) => {
    expect(startWithJetsSchedule(60, end, changes).listNotifications()).toEqual([]);
  });

  it('treats consecutive schedules as one run', () => {
    const scenario = startWithJetsSchedule(60, '18:45');
    scenario.addSchedule(JETS_ID, '18:45', '21:00');

    expect(scenario.listFireTimes()).toEqual(['19:00']);
  });

  it('follows a run across midnight', () => {
    const scenario = new ReminderScenario({ spaJets: 90 });
    scenario.addSchedule(JETS_ID, '23:00', '01:00');

    expect(scenario.listFireTimes(SATURDAY)).toEqual(['00:30']);
  });

  it('uses the zone and the drift of the controller clock', () => {
    const scenario = startWithJetsSchedule();
    scenario.offset = { ...createExactOffset('America/Phoenix'), driftMs: -7 * 60_000 };

    expect(scenario.listFireTimes(SATURDAY)).toEqual(['01:22']);
  });

  it('is unaffected by a drift of a few seconds', () => {
    const scenario = startWithJetsSchedule();
    const notifications = scenario.listNotifications();

    scenario.offset = { ...scenario.offset, driftMs: 1_400 };

    expect(scenario.listNotifications()).toEqual(notifications);
  });
});

describe('Spa heat', () => {
  it.each([
    ['heater', null, ['18:15']],
    ['off', null, []],
    ['off', 'heater', ['18:15']],
    ['heater', 'off', []],
  ])('with heat mode %s and schedule heat mode %s fires at %j', (bodyHeatMode, heatMode, expected) => {
    const scenario = new ReminderScenario({ spaHeat: 15 });
    scenario.setSpaHeatMode(bodyHeatMode);
    scenario.addSchedule(SPA_ID, '18:00', '20:00', { heatMode });

    expect(scenario.listFireTimes()).toEqual(expected);
  });

  it('carries the heat mode of one run into the next', () => {
    const scenario = new ReminderScenario({ spaHeat: 15 });
    scenario.setSpaHeatMode('off');
    scenario.addSchedule(SPA_ID, '14:00', '15:00', { heatMode: 'heater' });
    scenario.addSchedule(SPA_ID, '18:00', '20:00');

    expect(scenario.listFireTimes()).toEqual(['14:15', '18:15']);
  });

  it('counts from the command when heat is turned on during a scheduled run', () => {
    const scenario = new ReminderScenario({ spaHeat: 60 });
    scenario.setSpaHeatMode('off');
    scenario.addSchedule(SPA_ID, '18:00', '22:00');
    scenario.observeCircuit('18:30', SPA_ID, true);

    scenario.sendCommand({ type: 'setHeatMode', body: 'spa', heatMode: 'heater' });
    scenario.setSpaHeatMode('heater');
    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(['19:30']);
  });
});

describe('a run in progress', () => {
  it.each([
    ['found on before its notification', [['18:10', true]], ['18:15']],
    ['found on after its notification', [['18:40', true]], []],
    ['still off just after its start', [['18:00:20', false]], ['18:15']],
    ['found off', [['18:05', false]], []],
    [
      'turned off in its first minute',
      [
        ['18:00:10', true],
        ['18:00:40', false],
      ],
      [],
    ],
    [
      'turned off and on again',
      [
        ['18:05', false],
        ['18:30', true],
      ],
      ['18:45'],
    ],
    [
      'still on just after its end',
      [
        ['18:10', true],
        ['20:00:30', true],
      ],
      [],
    ],
    [
      'on again long after its end',
      [
        ['18:10', true],
        ['21:00', true],
      ],
      ['21:15'],
    ],
    ['turned on shortly before its start', [['17:50', true]], ['18:05']],
    ['preceded by a separate manual run', [['14:00', true]], ['14:15', '18:15']],
  ])('%s: %j fires at %j', (_description, observations, expected) => {
    const scenario = startWithJetsSchedule();

    observations.forEach(([time, isOn]) => scenario.observeCircuit(time, JETS_ID, isOn));

    expect(scenario.listFireTimes()).toEqual(expected);
  });

  it('keeps the following week when it is turned off early', () => {
    const scenario = startWithJetsSchedule();

    scenario.observeCircuit('18:05', JETS_ID, false);

    expect(scenario.listFireTimes('2027-06-18')).toEqual(['18:15']);
  });

  it('fires for an overlapping schedule that starts it again', () => {
    const scenario = startWithJetsSchedule();
    scenario.addSchedule(JETS_ID, '19:30', '22:00');

    scenario.observeCircuit('18:05', JETS_ID, false);

    expect(scenario.listFireTimes()).toEqual(['19:45']);
  });

  it('schedules nothing when it ends before the delay', () => {
    const scenario = startWithJetsSchedule(60, '18:30');

    scenario.observeCircuit('18:10', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual([]);
  });

  it('counts from a command that follows the end of a short run', () => {
    const scenario = startWithJetsSchedule(60, '18:30');
    scenario.observeCircuit('18:31', JETS_ID, false);

    scenario.sendCommand({ type: 'setCircuit', circuitId: JETS_ID, isOn: true });
    scenario.observeCircuit('18:31:05', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual(['19:31']);
  });

  it.each([
    ['18:10', '18:15'],
    ['18:40', '18:55'],
  ])('whose schedule becomes known at %s fires at %s', (time, expected) => {
    const scenario = new ReminderScenario({ spaJets: 15 });
    scenario.observeCircuit(time, JETS_ID, true);

    scenario.addSchedule(JETS_ID, '18:00', '20:00');
    scenario.observe();

    expect(scenario.listFireTimes()).toEqual([expected]);
  });

  it('counts from the moment of enabling when the delay has already elapsed', () => {
    const scenario = new ReminderScenario();
    scenario.addSchedule(JETS_ID, '18:00', '22:00');
    scenario.observeCircuit('19:30', JETS_ID, true);

    scenario.setEnabled('spaJets', true);
    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(['20:30']);
  });
});

describe('a known stop', () => {
  function startWithEggTimer(delayMinutes, eggTimerMinutes) {
    const scenario = new ReminderScenario({ spaJets: delayMinutes });
    scenario.state = updateCircuit(scenario.state, JETS_ID, { eggTimerMinutes });
    return scenario;
  }

  it.each([
    [15, ['18:15']],
    [30, []],
    [60, []],
  ])('with a 30-minute egg timer, a delay of %i fires at %j', (delayMinutes, expected) => {
    const scenario = startWithEggTimer(delayMinutes, 30);

    scenario.observeCircuit('18:00', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual(expected);
  });

  it('counts the egg timer from a start that the app saw before the reminder was armed', () => {
    const scenario = startWithEggTimer(15, 30);
    scenario.starts = { [JETS_ID]: Date.parse('2027-06-11T18:00Z') };

    scenario.observeCircuit('18:20', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual([]);
  });

  it('is the end of a schedule that begins during a manual run', () => {
    const scenario = startWithJetsSchedule(60, '18:30');

    scenario.observeCircuit('17:45', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual([]);
  });

  it('leaves the notification of a scheduled run that starts after it', () => {
    const scenario = startWithEggTimer(60, 15);
    scenario.addSchedule(JETS_ID, '18:00', '20:00');

    scenario.observeCircuit('17:30', JETS_ID, true);

    expect(scenario.listFireTimes()).toEqual(['19:00']);
  });

  it.each([
    ['a schedule runs the circuit', (scenario) => scenario.addSchedule(JETS_ID, '18:00', '20:00')],
    ['freeze protection is on', (scenario) => (scenario.state.isFreezeProtectionOn = true)],
  ])('is not the end of the egg timer when %s', (_description, change) => {
    const scenario = startWithEggTimer(60, 30);
    scenario.observeCircuit('18:00', JETS_ID, true);

    change(scenario);

    expect(scenario.listFireTimes()).toEqual(['19:00']);
  });

  it('is not the end of an egg timer that was shortened during the run', () => {
    const scenario = startWithEggTimer(60, 720);
    scenario.observeCircuit('18:00', JETS_ID, true);

    scenario.state = updateCircuit(scenario.state, JETS_ID, { eggTimerMinutes: 30 });
    scenario.observe();

    expect(scenario.listFireTimes()).toEqual(['19:00']);
  });
});

describe('the limit', () => {
  function startWithHourlyRuns() {
    const scenario = new ReminderScenario({ spaJets: 15, spaMode: 180 });
    for (let hour = 10; hour < 22; hour += 1) {
      scenario.addSchedule(JETS_ID, `${hour}:10`, `${hour}:40`, { days: WEEKDAYS });
    }
    scenario.observeCircuit('12:00', SPA_ID, true);
    return scenario;
  }

  it('keeps the armed notification first, then the soonest, 60 in total', () => {
    const [armed, ...scheduled] = startWithHourlyRuns().listNotifications();

    expect(armed.status.kind).toBe('spaMode');
    expect(scheduled).toHaveLength(59);
    expect(scheduled.at(-1).fireAt).toBe(Date.parse('2027-06-16T10:25Z'));
  });

  it('asks to open the app only in the last notification', () => {
    const notifications = startWithHourlyRuns().listNotifications();

    expect(notifications.filter(({ isLast }) => isLast)).toEqual([notifications.at(-1)]);
  });

  it('does not ask to open the app without scheduled runs', () => {
    const scenario = new ReminderScenario({ spaJets: 15 });

    scenario.observeCircuit('12:00', JETS_ID, true);

    expect(scenario.listNotifications()).toMatchObject([{ isLast: false }]);
  });
});
