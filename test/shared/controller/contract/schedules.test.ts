import type { ScheduleDefinition } from '@shared/domain/schedules/schedule';
import { DAY, HEAT_MODE, SCHEDULE_FLAG } from '../../../../dev/simulator/createSimulator';
import { getErrorCode, runUntilSettled } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ getId, openDriver }) => {
  const definition: ScheduleDefinition = {
    circuitId: getId('poolLight'),
    days: ['Fri', 'Sat'],
    startMinute: 1140,
    endMinute: 1380,
    heatMode: null,
    heatSetpoint: null,
  };

  it('lists an egg timer as a special schedule that uses a slot', async () => {
    const { client } = await openDriver();

    const { schedules, totalSlotCount } = await runUntilSettled(client.listSchedules());

    expect([schedules.length, totalSlotCount]).toEqual([5, 12]);
    expect(schedules.at(-1)).toMatchObject({
      kind: 'eggTimer',
      circuitId: getId('jets'),
      eggTimerMinutes: 30,
      readOnly: true,
    });
  });

  it.each([
    ['runOnce', { flags: SCHEDULE_FLAG.runOnce, days: DAY.sat }],
    ['unrecognized', { circuitId: 540 }],
    ['unrecognized', { days: 0 }],
  ])('locks a record of kind %s: %j', async (kind, values) => {
    const { simulator, listSchedules } = await openDriver({ hasSchedules: false });
    simulator.panel.putSchedule(values);

    expect(await listSchedules()).toMatchObject([{ kind, isSpecial: true, readOnly: true }]);
  });

  it.each([
    ['a light', {}],
    ['a start at 00:00', { startMinute: 0 }],
    ['a run across midnight on Sunday', { days: ['Sun'], endMinute: 60 }],
    ['heat off', { circuitId: getId('pool'), heatMode: 'off' }],
    ['a heat mode and setpoint', { circuitId: getId('spa'), heatMode: 'heater', heatSetpoint: 101 }],
  ] as [string, Partial<ScheduleDefinition>][])('lists a created schedule with %s', async (_, values) => {
    const { createSchedule, listSchedules } = await openDriver({ hasSchedules: false });

    const controllerScheduleId = await createSchedule({ ...definition, ...values });

    expect(await listSchedules()).toMatchObject([
      { ...definition, ...values, controllerScheduleId, kind: 'recurring' },
    ]);
  });

  it('writes a run-once record only where its heat fields reach the controller', async () => {
    const { client, createSchedule, listSchedules } = await openDriver({ hasSchedules: false });
    const runOnce: ScheduleDefinition = { ...definition, kind: 'runOnce', days: ['Sat'] };

    await createSchedule(runOnce).catch(() => undefined);

    expect(await listSchedules()).toMatchObject(
      client.adapter.adapterType === 'screenlogic' ? [runOnce] : [],
    );
  });

  it('writes the days that the controller runs', async () => {
    const { simulator, createSchedule } = await openDriver({ hasSchedules: false });

    await createSchedule(definition);

    expect(simulator.panel.getSchedules()).toMatchObject([
      { days: DAY.fri | DAY.sat, heatMode: HEAT_MODE.unchanged },
    ]);
  });

  it('clears the heat fields on an update', async () => {
    const { client, applyWrite, createSchedule, listSchedules } = await openDriver({ hasSchedules: false });
    const spaDefinition = { ...definition, circuitId: getId('spa') };
    const scheduleId = await createSchedule({ ...spaDefinition, heatMode: 'heater', heatSetpoint: 101 });

    await applyWrite(client.updateSchedule(scheduleId, spaDefinition));

    expect(await listSchedules()).toMatchObject([spaDefinition]);
  });

  it('deletes a schedule', async () => {
    const { client, applyWrite, createSchedule, listSchedules } = await openDriver({ hasSchedules: false });

    await applyWrite(client.deleteSchedule(await createSchedule(definition)));

    expect(await listSchedules()).toEqual([]);
  });

  it('gives no list while synchronizing', async () => {
    const { simulator, client } = await openDriver();
    simulator.setFault('synchronizing');

    expect(await getErrorCode(client.listSchedules())).toBe('notReady');
  });
});
