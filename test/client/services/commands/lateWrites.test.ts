import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';
import { createSwitchCommand, sendTracked } from './sendTracked';

const spaOn = createSwitchCommand(CIRCUIT.spa, true);
const lightsOn = createSwitchCommand(CIRCUIT.poolLight, true);

const createPendingPromise = () => new Promise<never>(() => undefined);

it('drops a waiting command when the process resumes hours later, before its timers run', async () => {
  const { services, simulator } = await startServices();
  sendTracked(services, lightsOn);
  const result = sendTracked(services, spaOn);
  await advanceTimers(100);

  jest.setSystemTime(Date.now() + 180 * MINUTE_MS);
  await advanceTimers(2_000);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'expired' });
  expect(simulator.log.writes).toMatchObject([{ circuitId: CIRCUIT.poolLight }]);
});

it('drops a command when the process resumes during the read that precedes it on njsPC', async () => {
  const { services, simulator } = await startServices({
    config: NJSPC_CONFIG,
    simulator: { roundTripMs: 80 },
  });
  await advanceTimers(2_000);
  const result = sendTracked(services, { type: 'setHeatMode', body: 'pool', heatMode: 'heater' });
  await advanceTimers(10);

  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await advanceTimers(2_000);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'expired' });
  expect(simulator.log.writes).toEqual([]);
});

it('writes later commands after a beforeWrite that never returns', async () => {
  const { services } = await startServices();
  sendTracked(services, spaOn, { beforeWrite: createPendingPromise });
  await advanceTimers(10_000);

  const result = sendTracked(services, lightsOn);
  await advanceTimers(2_000);

  expect(result.outcome).toBe('confirmed');
});

it('writes a command whose reminder is never scheduled', async () => {
  const { services, platform } = await startServices();
  await services.reminders.setEnabled('spaMode', true);
  jest.spyOn(platform.notifier, 'schedule').mockImplementation(createPendingPromise);

  const result = sendTracked(services, spaOn);
  await advanceTimers(5_000);

  expect(result.outcome).toBe('confirmed');
});
