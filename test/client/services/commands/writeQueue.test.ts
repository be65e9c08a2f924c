import { ControllerError } from '@shared/controller/ControllerError';
import { sleep } from '@shared/async/timeout';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, startServices } from '../../../support/startServices';
import { createSwitchCommand, sendTracked } from './sendTracked';

const lightsOn = createSwitchCommand(CIRCUIT.poolLight, true);
const jetsOn = createSwitchCommand(CIRCUIT.jets, true);

describe('eight tiles tapped at once', () => {
  async function switchEightCircuits() {
    const { services, simulator } = await startServices();
    const { circuits } = services.stores.stateCache.getState().state;
    const results = circuits.map(({ controllerId, isOn }) =>
      sendTracked(services, createSwitchCommand(controllerId, !isOn)),
    );
    await advanceTimers(3_000);
    return { simulator, results };
  }

  it('confirms all eight', async () => {
    const { results } = await switchEightCircuits();

    expect(results.map((result) => result.outcome)).toEqual(Array(8).fill('confirmed'));
  });

  it('writes them 250 ms apart', async () => {
    const { simulator } = await switchEightCircuits();

    const writeTimes = simulator.log.writes.map((write) => write.timeMs);
    expect(writeTimes.map((timeMs) => timeMs - writeTimes[0])).toEqual([
      0, 250, 500, 750, 1_000, 1_250, 1_500, 1_750,
    ]);
  });
});

it('replaces a waiting command with a later one for the same control', async () => {
  const { services, simulator } = await startServices();

  sendTracked(services, lightsOn);
  sendTracked(services, jetsOn);
  sendTracked(services, createSwitchCommand(CIRCUIT.jets, false));
  await advanceTimers(2_000);

  expect(simulator.log.writes.filter((write) => write.circuitId === CIRCUIT.jets)).toMatchObject([
    { isOn: false },
  ]);
});

it('never queues a command while offline', async () => {
  const { services, simulator } = await startServices();
  simulator.setFault('unplugged');
  await advanceTimers(0);

  const result = sendTracked(services, lightsOn);
  simulator.clearFault('unplugged');
  await advanceTimers(60_000);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'offline' });
  expect(simulator.log.writes).toEqual([]);
});

it.each(['synchronizing', 'serviceMode'])('refuses a command during the fault %s', async (fault) => {
  const { services, simulator } = await startServices();
  simulator.setFault(fault);
  await advanceTimers(5_000);

  const result = sendTracked(services, lightsOn);
  await advanceTimers(0);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'notReady' });
});

it('drops an unwritten command when the connection drops', async () => {
  const { services, simulator } = await startServices();
  const result = sendTracked(services, lightsOn, { debounceMs: 500 });

  simulator.dropConnections();
  await advanceTimers(10_000);

  expect([result.outcome, simulator.log.writes]).toEqual(['notWritten', []]);
});

it('drops a command that has waited 10 s for its write', async () => {
  const { services, simulator } = await startServices();
  const beforeWrite = () => sleep(11_000);

  const result = sendTracked(services, lightsOn, { beforeWrite });
  await advanceTimers(20_000);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'expired' });
  expect(simulator.log.writes).toEqual([]);
});

it('does not write a command whose beforeWrite rejects', async () => {
  const { services, simulator } = await startServices();

  sendTracked(services, lightsOn, {
    beforeWrite: () => Promise.reject(new ControllerError('expired', 'Too late')),
  });
  await advanceTimers(1_000);

  expect(simulator.log.writes).toEqual([]);
});
