import { screen } from '@testing-library/react-native';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { selectOption } from '../../../support/selectOption';
import { pickDateTime, pressButton } from '../../../support/userActions';

/** The phone shows 18:42. `clockChanges` replaces fields of the controller's time. */
async function renderClock(clockChanges = {}, { fault, ...options } = {}) {
  const app = await renderConnectedApp({
    ...options,
    prepareEnvironment: ({ simulator }) => {
      simulator.panel.setClock({ ...simulator.panel.getClock(), ...clockChanges });
      if (fault) {
        simulator.setFault(fault);
      }
    },
  });
  await app.user.press(screen.getByLabelText('Settings'));
  await pressButton(app.user, /^Controller clock/);
  return app;
}

async function pressAutoSync({ user }) {
  await user.press(screen.getByRole('switch', { name: 'Auto sync' }));
  await advanceTimers(1_000);
}

async function answerDialog({ nativeUi }, answer) {
  await nativeUi.answerDialog(answer);
  await advanceTimers(1_000);
}

const selectZone = ({ user }, label) => selectOption(user, "Pool's time zone", label);

it('shows both clocks and the drift in words', async () => {
  await renderClock({ minute: 35 });

  expect(screen.getByLabelText(/^Controller, 6:35\sPM, Fri, Jul 10/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^This device, 6:42\sPM/)).toBeOnTheScreen();
  expect(screen.getByText('The controller is 7 minutes behind, so schedules start late.')).toBeOnTheScreen();
});

it('corrects a small drift when auto sync is turned on, without asking', async () => {
  await pressAutoSync(await renderClock({ minute: 35 }));

  expect(screen.getByText('The controller is on time.')).toBeOnTheScreen();
});

it.each([
  ['Move the clock', 18],
  ['Cancel', 17],
])('asks before moving the clock by an hour, and after "%s" the hour is %i', async (answer, expectedHour) => {
  const app = await renderClock({ hour: 17 });

  await pressAutoSync(app);
  await answerDialog(app, answer);

  expect(app.simulator.panel.getClock().hour).toBe(expectedHour);
});

it('applies a date and time that were picked by hand', async () => {
  const app = await renderClock();

  await pickDateTime(app, 'Date', '2026-12-24');
  await pickDateTime(app, 'Time', '07:15');
  await pressButton(app.user, 'Apply');
  await answerDialog(app, 'Move the clock');

  expect(screen.getByLabelText(/^Controller, 7:15\sAM, Thu, Dec 24/)).toBeOnTheScreen();
});

it('keeps the time running when only the date is picked', async () => {
  const app = await renderClock({ day: 9 });
  await pickDateTime(app, 'Date', '2026-07-10');
  await advanceTimers(10 * 60_000);

  await pressButton(app.user, 'Apply');
  await answerDialog(app, 'Move the clock');

  expect(screen.getByText('The controller is on time.')).toBeOnTheScreen();
});

it('applies a small correction without asking', async () => {
  const { user } = await renderClock({ minute: 35 });

  await pressButton(user, 'Apply', 1_000);

  expect(screen.getByText('The controller is on time.')).toBeOnTheScreen();
});

it('does not call an unconfirmed time a failure', async () => {
  const { user } = await renderClock({ minute: 35 }, { fault: 'ignoreCommands' });

  await pressButton(user, 'Apply', 31_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Controller didn't confirm/);
});

it('refuses a year that the controller cannot store', async () => {
  await pickDateTime(await renderClock(), 'Date', '1999-12-24');

  expect(screen.getByText('Choose a year from 2000 to 2099.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it("names the pool's zone while the phone is in another, until the phone's is adopted", async () => {
  const app = await renderClock({}, { device: { timeZone: 'Europe/Paris' } });
  expect(screen.getByText("The pool's time zone is Phoenix")).toBeOnTheScreen();

  await pressButton(app.user, "Use this device's time zone");

  expect(screen.getByText(/^The controller is 9 hours behind/)).toBeOnTheScreen();
});

it("undoes the change to the phone's zone while abroad", async () => {
  const app = await renderClock({}, { device: { timeZone: 'Europe/Paris' } });
  await pressButton(app.user, "Use this device's time zone");

  await selectZone(app, 'Phoenix · 6:42\u00a0PM');

  expect(screen.getByText('The controller is on time.')).toBeOnTheScreen();
});

it('keeps the zone when the move that auto sync would make is declined', async () => {
  const app = await renderClock();
  await pressAutoSync(app);

  await selectZone(app, 'Paris · 3:42\u00a0AM');
  await answerDialog(app, 'Cancel');

  expect(screen.getByLabelText(/^Pool's time zone, Phoenix/)).toBeOnTheScreen();
});

it('asks where the pool is when auto sync has held back a large correction', async () => {
  const app = await renderClock();
  await pressAutoSync(app);
  app.simulator.panel.setClock({ ...app.simulator.panel.getClock(), year: 2000 });
  await app.nativeUi.pullToRefresh();

  await pressButton(app.user, 'Phoenix');
  await answerDialog(app, 'Move the clock');

  expect(screen.getByText('The controller is on time.')).toBeOnTheScreen();
});

it('asks where the pool is when the device does not know the stored zone', async () => {
  await renderClock({}, { config: { timeZone: null } });

  expect(screen.getByText('Where is the pool?')).toBeOnTheScreen();
});

describe('a pool on time in Los Angeles, set up from New York', () => {
  const timeZone = 'America/New_York';
  const renderFromNewYork = () => renderClock({ hour: 18 }, { config: { timeZone }, device: { timeZone } });

  it('is not called behind', async () => {
    await renderFromNewYork();

    expect(screen.queryByText(/behind/, { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ['Los Angeles', /^The controller is on time/],
    ['New York', /^The controller is 3 hours behind/],
  ])('is judged by the answer "%s"', async (answer, expectedText) => {
    const { user } = await renderFromNewYork();

    await pressButton(user, answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is not moved by Apply without a confirmation', async () => {
    const { user, nativeUi, simulator } = await renderFromNewYork();

    await pressButton(user, 'Apply', 1_000);

    expect(nativeUi.dialog).toMatchObject({ title: 'Move the clock by 3 hours?' });
    expect(simulator.log.writes).toEqual([]);
  });
});

it('says when the adapter overwrites the clock', async () => {
  await renderClock({}, { config: NJSPC_CONFIG, fault: 'njspcServerClock' });

  expect(screen.getByText(/a time set by hand will be overwritten/)).toBeOnTheScreen();
});
