import { findCircuit } from '@shared/domain/controllerState';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { getErrorCode, requireReady, runUntilSettled } from '../driverHarness';
import { openInterceptedHost } from './interceptHttp';

const POOL_ID = 6;

it('writes the egg timer of a feature to /config/feature', async () => {
  const { simulator, client, writes } = await openInterceptedHost();
  simulator.panel.addCircuit(510, 'Waterfall');

  await runUntilSettled(client.writeEggTimer(11, 'never'));

  expect(writes).toMatchObject([
    { path: '/config/feature', body: { id: 11, freeze: false, eggTimer: 1620, dontStop: true } },
  ]);
});

it.each(['type', 'nameId', 'freeze'])('writes nothing when the configuration lacks %s', async (field) => {
  const { client, writes, editJson } = await openInterceptedHost();
  editJson('/config/all', ({ circuits }) => circuits.forEach((circuit) => delete circuit[field]));

  expect(await getErrorCode(client.writeEggTimer(POOL_ID, 240))).toBe('notSupportedByAdapter');
  expect(writes).toEqual([]);
});

it('reports an egg timer that was changed elsewhere once the schedules have been listed', async () => {
  const { simulator, client } = await openInterceptedHost();
  simulator.panel.updateCircuit(CIRCUIT.pool, { eggTimerMinutes: 60 });

  await runUntilSettled(client.listSchedules());

  const state = requireReady(await runUntilSettled(client.readSnapshot()));
  expect(findCircuit(state, POOL_ID)?.eggTimerMinutes).toBe(60);
});
