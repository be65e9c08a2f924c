import { screen } from '@testing-library/react-native';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers } from '../../../support/renderApp';
import { pickDateTime, pressButton } from '../../../support/userActions';
import { LIGHT_RECORD, listWriteTypes } from '../../services/schedules/scheduleScenario';
import {
  enterLightSchedule,
  isEditorOpen,
  renderSchedules,
  saveSchedule,
} from '../Schedules/scheduleActions';

const TIMEOUT_MS = 35_000;
const LEAVE_QUESTION = 'Leave before the controller confirms?';

/** Unplugs the adapter as soon as it has received a write, and waits for the timeout. */
async function unplugAfterWrite({ simulator }) {
  while (simulator.log.writes.length === 0) {
    await advanceTimers(20);
  }
  simulator.setFault('unplugged');
  await advanceTimers(TIMEOUT_MS);
}

async function reconnect({ simulator }) {
  simulator.clearFault('unplugged');
  await advanceTimers(60_000);
}

async function openSchedules(records, config = {}, simulator = {}) {
  const app = await renderSchedules(records, { config, simulator: { roundTripMs: 80, ...simulator } });
  await advanceTimers(1_000);
  return app;
}

async function editEndTime(...options) {
  const app = await openSchedules([LIGHT_RECORD], ...options);
  await pressButton(app.user, / · Fri, Sat/);
  await pickDateTime(app, 'End', '22:00');
  await saveSchedule(app, 0);
  return app;
}

async function interruptCreate(config = {}) {
  const app = await openSchedules([], config);
  await enterLightSchedule(app);
  await saveSchedule(app, 0);
  await unplugAfterWrite(app);
  return app;
}

async function discardForm(app) {
  await pressButton(app.user, 'Cancel');
  await app.nativeUi.answerDialog('Discard');
}

describe.each(ADAPTERS)('with the connection cut on %s', (_, config) => {
  it('says that the save of a new schedule is pending', async () => {
    await interruptCreate(config);

    expect(screen.getByText('Save pending')).toBeOnTheScreen();
  });

  it('removes a discarded new schedule on reconnection', async () => {
    const app = await interruptCreate(config);

    await discardForm(app);
    await reconnect(app);

    expect(app.simulator.panel.getSchedules()).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('closes the editor once the new schedule is saved', async () => {
    const app = await interruptCreate(config);

    await reconnect(app);

    expect([isEditorOpen(), screen.queryByRole('alert')]).toEqual([false, null]);
  });

  it('withdraws the message about an edit that did arrive', async () => {
    const app = await editEndTime(config);
    await unplugAfterWrite(app);
    expect(screen.getByText(/^The change may have gone through/)).toBeOnTheScreen();

    await reconnect(app);

    expect([isEditorOpen(), screen.queryByRole('alert')]).toEqual([false, null]);
  });

  it('withdraws the message about a delete that did arrive', async () => {
    const app = await openSchedules([LIGHT_RECORD], config);
    await pressButton(app.user, / · Fri, Sat/);
    await pressButton(app.user, 'Delete schedule');
    await app.nativeUi.answerDialog('Delete');
    await unplugAfterWrite(app);

    await reconnect(app);

    expect([isEditorOpen(), screen.queryByRole('alert')]).toEqual([false, null]);
  });

  it('writes a value that was changed back after an edit that did arrive', async () => {
    const app = await editEndTime(config);
    await unplugAfterWrite(app);
    await pickDateTime(app, 'End', '23:00');
    await reconnect(app);

    await saveSchedule(app, 10_000);

    expect(app.simulator.panel.getSchedules()).toMatchObject([LIGHT_RECORD]);
  });
});

it('overwrites an edit that is still on its way when the value is changed back', async () => {
  const app = await editEndTime({}, { scheduleWriteDelayMs: 45_000 });
  await advanceTimers(TIMEOUT_MS);

  await pickDateTime(app, 'End', '23:00');
  await saveSchedule(app, 60_000);

  expect(app.simulator.panel.getSchedules()).toMatchObject([LIGHT_RECORD]);
});

it('never fills a discarded slot', async () => {
  const app = await interruptCreate();

  await discardForm(app);
  await reconnect(app);

  expect(listWriteTypes(app.simulator)).toEqual(['addSchedule', 'deleteSchedule']);
});

it('warns on the list of the default pool schedule until the slot is removed', async () => {
  await discardForm(await interruptCreate());

  expect(screen.getByText(/may hold a default schedule that runs the pool/)).toBeOnTheScreen();
});

it('warns in the Forget dialog of the default pool schedule', async () => {
  const app = await interruptCreate();
  await discardForm(app);
  await app.user.press(screen.getByLabelText('Settings'));

  await pressButton(app.user, 'Forget controller');

  expect(app.nativeUi.dialog.message).toMatch(/may hold a default schedule that runs the pool/);
});

it('withdraws the question about leaving when the controller confirms', async () => {
  const app = await editEndTime({}, { scheduleWriteDelayMs: 10_000 });
  await pressButton(app.user, 'Cancel');
  expect(screen.getByText(LEAVE_QUESTION)).toBeOnTheScreen();

  await advanceTimers(15_000);

  expect([screen.queryByText(LEAVE_QUESTION), isEditorOpen()]).toEqual([null, false]);
});
