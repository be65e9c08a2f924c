import type { AdapterType } from '@shared/domain/adapter';
import type { ScheduleDefinition } from '@shared/domain/schedules/schedule';
import { CIRCUIT, type SimulatorOptions } from '../../../../dev/simulator/createSimulator';
import { openSimulatedClient, runUntilSettled } from '../driverHarness';

/** njsPC's driver reports a write only after the controller's next status broadcast. */
const STATUS_BROADCAST_INTERVAL_MS = 2_000;

/** Every contract test runs once for each of these. */
export const DRIVERS = [describeDriver('screenlogic', 0), describeDriver('njspc', 499)];

function describeDriver(adapterType: AdapterType, circuitIdOffset: number) {
  return {
    adapterType,
    getId: (name: keyof typeof CIRCUIT) => CIRCUIT[name] - circuitIdOffset,
    openDriver: (simulatorOptions?: SimulatorOptions) => openDriver(adapterType, simulatorOptions),
  };
}

async function openDriver(adapterType: AdapterType, simulatorOptions?: SimulatorOptions) {
  const opened = await openSimulatedClient(adapterType, simulatorOptions);
  const { client } = opened;
  const applyWrite = async <T>(write: Promise<T>) => {
    const result = await runUntilSettled(write);
    await jest.advanceTimersByTimeAsync(
      adapterType === 'njspc' ? STATUS_BROADCAST_INTERVAL_MS : opened.simulator.settings.applyDelayMs,
    );
    return result;
  };
  const createSchedule = async (values: ScheduleDefinition) => {
    const { scheduleId, isFilled } = await applyWrite(client.addSchedule(values));
    if (!isFilled) {
      await applyWrite(client.updateSchedule(scheduleId, values));
    }
    return scheduleId;
  };
  const listSchedules = async () => (await runUntilSettled(client.listSchedules())).schedules;
  return { ...opened, applyWrite, createSchedule, listSchedules };
}
