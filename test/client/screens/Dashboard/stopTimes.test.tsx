import { act, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';

const getTile = (name) => screen.getByRole('switch', { name });

/** The phone shows 6:42 PM; the controller shows 8:00 PM, during the lights' schedule. */
function runLightSchedule({ simulator }) {
  simulator.panel.setClock({ ...simulator.panel.getClock(), hour: 20, minute: 0 });
  simulator.panel.setCircuit(CIRCUIT.poolLight, true);
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it('says when each circuit starts next', async () => {
    await renderConnectedApp({ config });

    expect(getTile('Pool lights')).toHaveTextContent(/Next at 7:00\sPM/);
    expect(getTile('Cleaner')).toHaveTextContent(/Next Mon 9:00\sAM/);
  });

  it("says when a scheduled run stops, by the controller's clock", async () => {
    await renderConnectedApp({ config, prepareEnvironment: runLightSchedule });

    expect(getTile('Pool lights')).toHaveTextContent(/On until 11:00\sPM/);
  });

  it('says when an egg timer stops a run that the app started', async () => {
    const { user } = await renderConnectedApp({ config });

    await user.press(getTile('Spa jets'));
    await advanceTimers(5_000);

    expect(getTile('Spa jets')).toHaveTextContent(/On until 7:12\sPM/);
  });
});

it('gives no stop time for a manual run outside its schedule', async () => {
  await renderConnectedApp();

  expect(getTile('Pool circulation')).toHaveTextContent(/On$/);
});

it("drops an egg timer's stop time after a minute in the background", async () => {
  const { user, platform } = await renderConnectedApp();
  await user.press(getTile('Spa jets'));
  await advanceTimers(5_000);

  platform.setForeground(false);
  await advanceTimers(60_000);
  platform.setForeground(true);
  await advanceTimers(1_000);

  expect(getTile('Spa jets')).toHaveTextContent(/On$/);
});

it('lists the coming changes in order', async () => {
  await renderConnectedApp();

  const labels = screen
    .getAllByLabelText(/ (on|off), /)
    .map((row) => row.props['aria-label'].replace(/\s/g, ' '));

  expect(labels).toEqual([
    'Pool lights on, Today 7:00 PM',
    'Pool lights off, Today 11:00 PM',
    'Pool circulation on, Tomorrow 8:00 AM',
  ]);
});

it('gives no time in service mode, which pauses the schedules', async () => {
  const { simulator } = await renderConnectedApp({ prepareEnvironment: runLightSchedule });

  await act(async () => simulator.setFault('serviceMode'));
  await advanceTimers(5_000);

  expect(screen.queryByText(/On until|Next at|Up next/)).toBeNull();
});
