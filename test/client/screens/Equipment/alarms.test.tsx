import { act, screen } from '@testing-library/react-native';
import { ALARM_FLAG, CIRCUIT, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

async function renderWithAlarms(alarmFlags: number, config = {}) {
  const app = await renderConnectedApp({
    config,
    prepareEnvironment: ({ simulator }) => simulator.panel.updateEquipment({ alarmFlags }),
  });
  await advanceTimers(0);
  return app;
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it("names an alarm on the Dashboard's entry, and says what to do on Equipment", async () => {
    const { user } = await renderWithAlarms(ALARM_FLAG.phTankEmpty, config);

    await pressButton(user, 'Equipment, pH tank empty');

    expect(screen.getByText('Refill it so that dosing continues.')).toBeOnTheScreen();
  });

  it('drops "No flow" once nothing circulates', async () => {
    const { simulator } = await renderWithAlarms(ALARM_FLAG.noFlow, config);
    expect(screen.getByText('No flow')).toBeOnTheScreen();

    await act(async () => simulator.panel.setCircuit(CIRCUIT.pool, false));
    await advanceTimers(5_000);

    expect(screen.getByRole('button', { name: 'Equipment' })).toBeOnTheScreen();
  });
});

it('counts several alarms', async () => {
  await renderWithAlarms(ALARM_FLAG.phHigh | ALARM_FLAG.orpLow);

  expect(screen.getByRole('button', { name: 'Equipment, 2 alarms' })).toBeOnTheScreen();
});

it.each([
  [0, undefined],
  [ALARM_FLAG.phHigh, 2],
])('with alarm flags %i requests the details %s times in 90 s', async (alarmFlags, requestCount) => {
  const { simulator } = await renderWithAlarms(alarmFlags);

  await advanceTimers(90_000);

  expect(simulator.log.requestCounts.get(MESSAGE.chemistry)).toBe(requestCount);
});
