import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSimulator, type Simulator } from '../../../../dev/simulator/createSimulator';
import { renderConnectionSetup } from '../../../support/renderConnectionSetup';
import { advanceTimers } from '../../../support/renderApp';
import { fillField, pressButton } from '../../../support/userActions';
import { PLAN_DRAFT } from '../../services/spa/planScenario';

const ADDRESS = 'Adapter IP address';
const OTHER_ADAPTER = { macAddress: '00-C0-33-AA-BB-CC', localEndpoint: { host: '192.168.1.77', port: 80 } };
const LOCAL_CONFIG = { config: { mode: 'local' as const } };

function addOtherAdapter({ network }: Simulator) {
  return createSimulator({ ...OTHER_ADAPTER, network });
}

/** The native header's back button and the swipe gesture both report a dismissal. */
async function goBack() {
  fireEvent(screen.getByLabelText(ADDRESS), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await advanceTimers(0);
}

it('saves an unreachable address after a question', async () => {
  const { nativeUi, pressSave } = await renderConnectionSetup();
  await fillField(ADDRESS, '192.168.1.99');
  await pressSave();

  await nativeUi.answerDialog('Save anyway');
  await advanceTimers(4_000);

  expect(screen.getByLabelText('Connection: Offline')).toBeOnTheScreen();
});

it("connects later to nodejs-poolController's address that was saved with port 80", async () => {
  const { simulator, nativeUi, pressSave } = await renderConnectionSetup();
  simulator.setFault('localUnreachable');
  await fillField(ADDRESS, '192.168.1.60');
  await pressSave();
  await nativeUi.answerDialog('Save anyway');

  simulator.clearFault('localUnreachable');
  await advanceTimers(90_000);

  expect(screen.getByLabelText('Connection: Local')).toBeOnTheScreen();
});

it('abandons a slow save when the user goes back and discards', async () => {
  const { services, user, nativeUi } = await renderConnectionSetup(LOCAL_CONFIG);
  await fillField(ADDRESS, '192.168.1.99');
  await pressButton(user, 'Save', 1_000);

  await goBack();
  await advanceTimers(20_000);
  await nativeUi.answerDialog('Discard');

  expect(nativeUi.dialog).toBeNull();
  expect(services.stores.config.getState().config?.localHost).toBe('192.168.1.50');
});

it('does not save an unsupported system', async () => {
  const { services, pressSave } = await renderConnectionSetup({ simulator: { scenario: 'unsupported' } });
  await fillField(ADDRESS, '192.168.1.50');

  await pressSave();

  expect(screen.getByText("This system isn't supported")).toBeOnTheScreen();
  expect(services.stores.config.getState().config).toBeNull();
});

it('shows a failed save and keeps the form', async () => {
  const { platform, pressSave } = await renderConnectionSetup();
  platform.storage.failsWrites = true;
  await fillField(ADDRESS, '192.168.1.50');

  await pressSave();

  expect(screen.getByText("Couldn't save the connection")).toBeOnTheScreen();
  expect(screen.getByLabelText(ADDRESS)).toHaveDisplayValue('192.168.1.50');
});

it('can go back to Welcome after a failed first save', async () => {
  const { platform, nativeUi, pressSave } = await renderConnectionSetup();
  platform.storage.failsWrites = true;
  await fillField(ADDRESS, '192.168.1.50');
  await pressSave();

  await goBack();
  await nativeUi.answerDialog('Discard');

  expect(screen.getByRole('button', { name: 'Set up connection' })).toBeOnTheScreen();
});

it('sends no login to a different adapter while the user declines it', async () => {
  const { simulator, services, nativeUi, pressTest, pressSave } = await renderConnectionSetup(LOCAL_CONFIG);
  const otherAdapter = addOtherAdapter(simulator);
  await fillField(ADDRESS, OTHER_ADAPTER.localEndpoint.host);

  await pressTest();
  await pressSave();
  await nativeUi.answerDialog('Keep editing');

  expect(screen.getByText('A different adapter is at this address')).toBeOnTheScreen();
  expect(otherAdapter.log.logins).toEqual([]);
  expect(services.stores.config.getState().config?.localHost).toBe('192.168.1.50');
});

it('shows the other controller after a confirmed change of adapter', async () => {
  const { simulator, nativeUi, pressSave } = await renderConnectionSetup(LOCAL_CONFIG);
  addOtherAdapter(simulator).panel.setWaterTemp('pool', 88);
  await fillField(ADDRESS, OTHER_ADAPTER.localEndpoint.host);
  await pressSave();

  await nativeUi.answerDialog('Use adapter');
  await advanceTimers(1_000);

  expect(screen.getByRole('button', { name: /^Pool, 88°/ })).toBeOnTheScreen();
});

it('offers to cancel the spa plan before a change of adapter', async () => {
  const { simulator, services, nativeUi, pressSave } = await renderConnectionSetup(LOCAL_CONFIG);
  await act(async () => void services.spaPlan.createPlan(PLAN_DRAFT));
  await advanceTimers(10_000);
  addOtherAdapter(simulator);
  await fillField(ADDRESS, OTHER_ADAPTER.localEndpoint.host);
  await pressSave();
  await nativeUi.answerDialog('Use adapter');
  await advanceTimers(1_000);

  await nativeUi.answerDialog('Cancel the plan');
  await advanceTimers(5_000);

  expect(simulator.log.writes.at(-1)).toMatchObject({ type: 'deleteSchedule' });
  expect(services.stores.config.getState().config?.localHost).toBe(OTHER_ADAPTER.localEndpoint.host);
});

it("refuses another adapter's address beside the saved adapter's system name", async () => {
  const { simulator, services, pressSave } = await renderConnectionSetup({ config: {} });
  addOtherAdapter(simulator);
  await fillField(ADDRESS, OTHER_ADAPTER.localEndpoint.host);

  await pressSave();

  expect(screen.getByText(/must lead to the same adapter/)).toBeOnTheScreen();
  expect(services.stores.config.getState().config?.localHost).toBe('192.168.1.50');
});

it('leaves the form only after the user agrees to discard the edits', async () => {
  const { nativeUi } = await renderConnectionSetup();
  await fillField(ADDRESS, '192.168.1.50');

  await goBack();
  expect(screen.getByLabelText(ADDRESS)).toBeOnTheScreen();
  await nativeUi.answerDialog('Discard');

  expect(screen.queryByLabelText(ADDRESS)).toBeNull();
});
