import { HOUR_MS } from '@shared/domain/time/timeUnits';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';
import { getConnectionSummary } from './connectionState';

/** Leaves the app for an hour, during which the controller runs for ten minutes and then `isSilent` or not. */
async function leaveForAnHour({ isSilent }) {
  const app = await startServices({ config: NJSPC_CONFIG });
  await advanceTimers(5_000);
  const leftAt = Date.now();
  app.platform.setForeground(false);
  await advanceTimers(HOUR_MS / 6);
  app.simulator.setFault('njspcStaleData', isSilent);
  await advanceTimers(HOUR_MS - HOUR_MS / 6);
  return { ...app, leftAt };
}

it('keeps the time of the values on returning to a silent njsPC', async () => {
  const { services, platform, leftAt } = await leaveForAnHour({ isSilent: true });

  platform.setForeground(true);
  await advanceTimers(15_000);

  expect(getConnectionSummary(services)).toBe('controllerSilent');
  expect(services.stores.stateCache.getState().fetchedAt).toBe(leftAt);
});

it('keeps the time of the values on a launch with a silent njsPC', async () => {
  const { platform, relaunch, leftAt } = await leaveForAnHour({ isSilent: true });
  platform.device.isForeground = true;

  const services = await relaunch();

  expect(services.stores.stateCache.getState().fetchedAt).toBe(leftAt);
});

it('gives no time to the values of an njsPC that was silent from the first connection', async () => {
  const { services } = await startServices({
    config: NJSPC_CONFIG,
    prepareEnvironment: ({ simulator }) => simulator.setFault('njspcStaleData'),
  });

  await advanceTimers(15_000);

  expect(getConnectionSummary(services)).toBe('controllerSilent');
  expect(services.stores.stateCache.getState().fetchedAt).toBeNull();
});

it('dates the values with the first poll that shows the controller to be live', async () => {
  const { services, platform } = await leaveForAnHour({ isSilent: false });

  platform.setForeground(true);
  await advanceTimers(5_000);

  expect(services.stores.stateCache.getState().fetchedAt).toBe(Date.now());
});
