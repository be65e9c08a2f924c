import { screen } from '@testing-library/react-native';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { pickDateTime, pressButton } from '../../../support/userActions';

/** The phone shows 18:42. `clockChanges` replaces fields of the controller's time. */
async function renderClock(clockChanges = {}, { fault, ...options } = {}) {
  const app = await renderConnectedApp({
    ...options,
    prepare: ({ simulator }) => {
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
  await app.nativeUi.answerDialog(answer);
  await advanceTimers(1_000);

  expect(app.simulator.panel.getClock().hour).toBe(expectedHour);
});

it('applies a date and time that were picked by hand', async () => {
  const app = await renderClock();

  await pickDateTime(app, 'Date', '2026-12-24');
  await pickDateTime(app, 'Time', '07:15');
  await pressButton(app.user, 'Apply');
  await advanceTimers(1_000);

  expect(screen.getByLabelText(/^Controller, 7:15\sAM, Thu, Dec 24/)).toBeOnTheScreen();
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

it('says when the adapter overwrites the clock', async () => {
  await renderClock({}, { config: NJSPC_CONFIG, fault: 'njspcServerClock' });

  expect(screen.getByText(/a time set by hand will be overwritten/)).toBeOnTheScreen();
});
