import { sleep } from '@shared/async/timeout';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { resaveSettings } from '../../../support/resaveSettings';
import { advanceTimers, startServices } from '../../../support/startServices';
import { createSwitchCommand, sendTracked } from '../commands/sendTracked';
import { buildRequest, SETTLE_TIME_MS, trackOutcome } from '../schedules/scheduleScenario';

/** Makes each call of `storage[methodName]` take `delayMs`. */
function delayStorage(storage, methodName, delayMs) {
  const method = storage[methodName].bind(storage);
  storage[methodName] = async (...methodArguments) => {
    await sleep(delayMs);
    return method(...methodArguments);
  };
}

it('stays forgotten when the controller is forgotten during a slow save of the settings', async () => {
  const { services, simulator, platform } = await startServices();
  delayStorage(platform.secureStorage, 'setItem', 500);

  void resaveSettings(services, { password: 'new' });
  void services.setup.forgetController();
  await advanceTimers(5_000);

  expect([...platform.storage.values.keys(), ...platform.secureStorage.values.keys()]).toEqual([]);
  expect(simulator.network.openSocketCount).toBe(0);
});

it.each([0, 100, 200, 300, 450, 600, 900, 1_300])(
  'keeps nothing when the controller is forgotten %i ms into a command, a create and a clock write',
  async (delayMs) => {
    const { services, simulator, platform } = await startServices({ simulator: { roundTripMs: 80 } });
    await advanceTimers(2_000);
    await services.reminders.setEnabled('spaMode', true);
    delayStorage(platform.storage, 'setItem', 20);
    sendTracked(services, createSwitchCommand(CIRCUIT.spa, true));
    trackOutcome(services.schedules.createSchedule(buildRequest({ endMinute: 60 }), 'draft'));
    trackOutcome(services.clock.setTime({ year: 2026, month: 7, day: 10, hour: 19, minute: 0, second: 0 }));
    await advanceTimers(delayMs);

    void services.setup.forgetController();
    await advanceTimers(SETTLE_TIME_MS);

    expect([...platform.storage.values.keys()]).toEqual([]);
    expect([await platform.notifier.listScheduled(), simulator.network.openSocketCount]).toEqual([[], 0]);
  },
);
