import { HOUR_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT, DAY } from '../../../../dev/simulator/createSimulator';
import { fillSlots } from '../../../support/fillSlots';
import { advanceTimers, startServices } from '../../../support/startServices';

/** The schedule is beyond the controller's slots. The time is Friday, 18:42, and the delay one hour. */
async function startWithSurplusSchedule(startMinute: number, endMinute: number) {
  const app = await startServices({
    prepareEnvironment: ({ simulator }) => {
      fillSlots(simulator);
      simulator.panel.putSchedule({ circuitId: CIRCUIT.spa, startMinute, endMinute, days: DAY.fri });
    },
  });
  await app.services.reminders.setEnabled('spaMode', true);
  await advanceTimers(0);
  return app;
}

it('reminds of a run that only a surplus schedule would end', async () => {
  const { simulator, platform } = await startWithSurplusSchedule(18 * 60, 19 * 60);

  simulator.panel.setCircuit(CIRCUIT.spa, true);
  await advanceTimers(5_000);
  platform.setForeground(false);
  await advanceTimers(HOUR_MS);

  expect(platform.notifier.delivered).toHaveLength(1);
});

it('schedules no reminder for the runs of a surplus schedule', async () => {
  const { platform } = await startWithSurplusSchedule(19 * 60, 22 * 60);

  expect(await platform.notifier.listScheduled()).toEqual([]);
});
