import type { ControllerConnection } from '../../shared/controller/ControllerConnection';
import { ControllerError, toControllerError } from '../../shared/controller/ControllerError';
import type { PendingCreate } from '../../shared/controller/operations/pendingCreate';
import { ScheduleWriter } from '../../shared/controller/operations/ScheduleWriter';
import type { Schedule, ScheduleDefinition } from '../../shared/domain/schedules/schedule';
import type { CliCommand } from './CliCommand';
import { parseInteger } from './parseArgument';
import { parseDays, parseTimeRange } from './scheduleArguments';

export const SCHEDULE_COMMANDS: CliCommand[] = [
  {
    name: 'list-schedules',
    parameters: [],
    description: 'Print the schedules and egg timers',
    parseArguments: () => (connection) => {
      // A synchronizing adapter lists no schedules.
      connection.assertReady();
      return listSchedules(connection);
    },
  },
  {
    name: 'add-schedule',
    parameters: ['CIRCUIT_ID', 'DAYS', 'START', 'END'],
    description: 'Add a recurring schedule: 503 Fri,Sat 19:00 23:00',
    parseArguments: ([idText, daysText, startText, endText]) => {
      const definition: ScheduleDefinition = {
        circuitId: parseInteger('CIRCUIT_ID', idText),
        days: parseDays(daysText),
        ...parseTimeRange(startText, endText),
        heatMode: null,
        heatSetpoint: null,
      };
      return (connection) => addSchedule(connection, definition);
    },
  },
  {
    name: 'delete-schedule',
    parameters: ['ID'],
    description: 'Delete a recurring schedule',
    parseArguments: ([idText]) => {
      const scheduleId = parseInteger('ID', idText);
      return (connection) => deleteSchedule(connection, scheduleId);
    },
  },
];

async function listSchedules(connection: ControllerConnection): Promise<Schedule[]> {
  const { schedules } = await connection.read((reader) => reader.listSchedules());
  return schedules;
}

async function addSchedule(
  connection: ControllerConnection,
  definition: ScheduleDefinition,
): Promise<Schedule[]> {
  const { writer, needsReview } = createWriter(connection);
  const request = { definition, unit: connection.getReadyState().controllerUnits };
  try {
    await writer.createSchedule(request, 'add-schedule');
  } catch (thrown) {
    // This process keeps no state for a later run, so it makes one more attempt to fill or delete the slot.
    await writer.resumeCreate().catch(() => undefined);
    const { code, message } = toControllerError(thrown, 'notConfirmed');
    const warning = needsReview() ? '. The controller may hold its default schedule in the new slot' : '';
    const advice = code === 'notConfirmed' ? '. Run list-schedules to check' : '';
    throw new ControllerError(code, `${message}${warning}${advice}`, { cause: thrown });
  }
  return listSchedules(connection);
}

async function deleteSchedule(connection: ControllerConnection, scheduleId: number): Promise<Schedule[]> {
  const schedules = await listSchedules(connection);
  const record = schedules.find(({ controllerScheduleId }) => controllerScheduleId === scheduleId);
  if (!record) {
    throw new ControllerError('scheduleNotFound', `ID ${scheduleId} is not a schedule on this controller`);
  }
  await createWriter(connection).writer.deleteSchedule(record);
  return listSchedules(connection);
}

function createWriter(connection: ControllerConnection): { writer: ScheduleWriter; needsReview(): boolean } {
  let pendingCreate: PendingCreate | null = null;
  let hasUnidentifiedSlot = false;
  const writer = new ScheduleWriter(
    connection,
    { read: () => pendingCreate, write: async (value) => void (pendingCreate = value) },
    { onSlotUnidentified: () => (hasUnidentifiedSlot = true) },
  );
  return { writer, needsReview: () => pendingCreate !== null || hasUnidentifiedSlot };
}
