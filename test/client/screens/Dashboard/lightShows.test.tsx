import { screen, within } from '@testing-library/react-native';
import { EQUIPMENT_FLAG } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { pressButton } from '../../../support/userActions';

const CARIBBEAN_COMMAND = 7;
const getButton = (name) => screen.getByRole('button', { name });

async function openSheet(options = {}) {
  const app = await renderConnectedApp(options);
  await app.user.press(getButton('Light shows'));
  return app;
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it('starts a show', async () => {
    const { user, simulator } = await openSheet({ config });

    await user.press(getButton('Caribbean'));
    await advanceTimers(1_000);

    expect(simulator.panel.getEquipment().lightCommand).toBe(CARIBBEAN_COMMAND);
  });
});

it("shows ScreenLogic's progress for 15 to 20 seconds", async () => {
  const { user } = await openSheet();

  await user.press(getButton('Blue'));
  await advanceTimers(15_000);
  expect(
    screen.getByRole('progressbar', { name: 'Changing to Blue…' }).props['aria-valuenow'],
  ).toBeGreaterThan(75);
  await advanceTimers(5_000);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('says only "Sent" through njsPC', async () => {
  const { user } = await openSheet({ config: NJSPC_CONFIG });

  await pressButton(user, 'Blue', 5_000);

  expect(screen.getByText('Sent: Blue')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('button', { name: /Last chosen/ })).toBeNull();
});

describe('a show that ScreenLogic ignores', () => {
  async function chooseIgnoredShow() {
    const app = await openSheet();
    app.simulator.setFault('ignoreCommands');
    await pressButton(app.user, 'Red', 5_000);
    return app;
  }

  it('has no progress bar', async () => {
    await chooseIgnoredShow();

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('is not marked', async () => {
    await chooseIgnoredShow();

    await advanceTimers(30_000);

    expect(screen.queryByRole('button', { name: /Last chosen/ })).toBeNull();
  });

  it('is reported after the sheet has closed', async () => {
    const { user } = await chooseIgnoredShow();

    await pressButton(user, 'Close', 5_000);

    expect(screen.getByText('The lights may not have changed to Red.')).toBeOnTheScreen();
  });
});

it('says that the choice applies to all colour lights', async () => {
  await openSheet();

  expect(screen.getByText('Your choice applies to all color lights.')).toBeOnTheScreen();
});

it('accepts no other choice during a change', async () => {
  const { user } = await openSheet();

  await user.press(getButton('Blue'));

  expect(getButton('Party')).toBeDisabled();
});

it('marks the last choice after a relaunch', async () => {
  const { user, relaunch } = await openSheet();
  await user.press(getButton('Sunset'));
  await advanceTimers(3_000);

  await relaunch();
  await user.press(getButton('Light shows'));

  expect(getButton('Sunset, Last chosen')).toBeEnabled();
});

it('reports a choice that the adapter did not acknowledge, and does not mark it', async () => {
  const { user, simulator } = await openSheet();
  simulator.silenceConnections();

  await user.press(getButton('Red'));
  await advanceTimers(15_000);

  expect(screen.getByText('The lights may not have changed to Red.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Last chosen/ })).toBeNull();
});

it('keeps the button outside the switch, where a screen reader reaches it', async () => {
  await renderConnectedApp();

  expect(within(screen.getByRole('switch', { name: 'Pool lights' })).queryByRole('button')).toBeNull();
});

it('has no button without colour lights', async () => {
  await renderConnectedApp({
    prepareEnvironment: ({ simulator }) =>
      simulator.panel.updateEquipment({ equipmentFlags: EQUIPMENT_FLAG.solar }),
  });

  expect(screen.queryByRole('button', { name: 'Light shows' })).toBeNull();
});
