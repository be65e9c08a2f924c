import { screen } from '@testing-library/react-native';
import { CIRCUIT, HEAT_MODE } from '../../../../dev/simulator/createSimulator';
import { advanceTimers } from '../../../support/renderApp';
import { selectOption } from '../../../support/selectOption';
import { pickDateTime, pressButton } from '../../../support/userActions';
import { LIGHT_RECORD } from '../../services/schedules/scheduleScenario';
import { renderSchedules, saveSchedule } from '../Schedules/scheduleActions';

async function startSchedule(circuitName, records = [], options = {}) {
  const app = await renderSchedules(records, options);
  await pressButton(app.user, 'Add schedule');
  await selectOption(app.user, 'Circuit', circuitName);
  await pressButton(app.user, 'Weekends');
  return app;
}

async function saveAndReadHours(app) {
  await saveSchedule(app);
  const [{ startMinute, endMinute }] = app.simulator.panel.getSchedules();
  return [startMinute / 60, endMinute / 60];
}

describe('times', () => {
  it.each([
    ['Pool circulation', [9, 17]],
    ['Spa Mode', [18, 20]],
    ['Pool lights', [19, 23]],
  ])('starts a schedule for %s from the hours %j', async (circuitName, expectedHours) => {
    expect(await saveAndReadHours(await startSchedule(circuitName))).toEqual(expectedHours);
  });

  it('keeps the duration when the start moves', async () => {
    const app = await startSchedule('Spa Mode');

    await pickDateTime(app, 'Start', '22:30');

    expect(await saveAndReadHours(app)).toEqual([22.5, 0.5]);
  });

  it('keeps picked times when the circuit changes', async () => {
    const app = await startSchedule('Pool circulation');
    await pickDateTime(app, 'End', '11:00');

    await selectOption(app.user, 'Circuit', 'Pool lights');

    expect(await saveAndReadHours(app)).toEqual([9, 11]);
  });

  it('clears the error of equal times when the start moves', async () => {
    const app = await startSchedule('Pool circulation');
    await pickDateTime(app, 'End', '09:00');

    await pickDateTime(app, 'Start', '07:00');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Keep editing', 0],
    ['Save anyway', 1],
  ])('asks about a 23-hour spa run, and after "%s" has %i schedules', async (answer, expectedCount) => {
    const app = await startSchedule('Spa Mode');
    await pickDateTime(app, 'End', '17:00');

    await saveSchedule(app);
    await app.nativeUi.answerDialog(answer);
    await advanceTimers(1_000);

    expect(app.simulator.panel.getSchedules()).toHaveLength(expectedCount);
  });
});

describe('a target on a body whose heat is Off', () => {
  const NO_HEAT_TEXT = /this schedule won't heat the water/;

  async function startTargetSchedule() {
    const prepareEnvironment = ({ simulator }) =>
      simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off });
    const app = await startSchedule('Spa Mode', [], { prepareEnvironment });
    await app.user.press(screen.getByRole('switch', { name: 'Set a target' }));
    return app;
  }

  it('says that it will not heat', async () => {
    await startTargetSchedule();

    expect(screen.getByText(NO_HEAT_TEXT)).toBeOnTheScreen();
  });

  it('has no warning once the schedule sets a heat mode', async () => {
    const app = await startTargetSchedule();

    await selectOption(app.user, 'Heat mode', 'Heater');

    expect(screen.queryByText(NO_HEAT_TEXT)).toBeNull();
  });
});

it('names the circuits that stand for grouped pool lights', async () => {
  const circuitSettings = { poolLightsCircuitIds: [CIRCUIT.poolLight, CIRCUIT.spaLight] };

  await startSchedule('Pool Light', [], { circuitSettings });

  expect(screen.getByText(/^“Pool lights” switches several.*: Pool Light, Spa Light\.$/)).toBeOnTheScreen();
});

describe('an EasyTouch circuit with nine programs', () => {
  const NINE_RECORDS = Array.from({ length: 9 }, (_, index) => ({ startMinute: index }));
  const LIMIT_TEXT = /^An EasyTouch takes at most nine programs/;

  it('refuses a tenth before any write', async () => {
    const app = await startSchedule('Pool circulation', NINE_RECORDS);

    await saveSchedule(app);

    expect(screen.getByText(LIMIT_TEXT)).toBeOnTheScreen();
    expect(app.simulator.log.writes).toEqual([]);
  });

  it('refuses a schedule that moves to it from another circuit', async () => {
    const app = await renderSchedules([...NINE_RECORDS, LIGHT_RECORD]);
    await pressButton(app.user, /^Pool lights, /);
    await selectOption(app.user, 'Circuit', 'Pool circulation');

    await saveSchedule(app);

    expect(screen.getByText(LIMIT_TEXT)).toBeOnTheScreen();
  });
});
