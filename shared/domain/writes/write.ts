import { z } from 'zod';
import { hasActiveDelay } from '../circuits/delays';
import { getListedEggTimer } from '../circuits/eggTimer';
import {
  commandSchema,
  getCommandKey,
  isCommandApplied,
  isCommandDelayed,
  isCommandValueUnknown,
} from '../command';
import type { ControllerState } from '../controllerState';
import { isChlorinatorChangeApplied } from '../equipment/chlorinator';
import type { EquipmentReadings } from '../equipment/equipmentReadings';
import { isPumpSpeedApplied } from '../equipment/pump';
import { scheduleDefinitionSchema, scheduleSchema, type ScheduleList } from '../schedules/schedule';
import { findSchedule, hasDefinition, isDefinitionApplied } from '../schedules/scheduleComparison';
import { MINUTE_MS } from '../time/timeUnits';
import { isCommand } from './action';
import { getOperationKey, operationRequestSchema } from './operationRequest';

const scheduleWriteSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createSchedule'), draftId: z.string(), definition: scheduleDefinitionSchema }),
  z.object({
    type: z.literal('updateSchedule'),
    record: scheduleSchema,
    definition: scheduleDefinitionSchema,
  }),
  z.object({ type: z.literal('deleteSchedule'), record: scheduleSchema }),
]);
export type ScheduleWrite = z.infer<typeof scheduleWriteSchema>;

/** `offsetMs` is the requested wall-clock time minus the epoch time of the request. */
const clockWriteSchema = z.object({ type: z.literal('setClock'), offsetMs: z.number() });

/** Any change that the owner can request. */
export const writeSchema = z.union([
  commandSchema,
  operationRequestSchema,
  scheduleWriteSchema,
  clockWriteSchema,
]);
export type Write = z.infer<typeof writeSchema>;

/** What one read of the controller has returned. */
export interface Reading {
  state?: ControllerState;
  scheduleList?: ScheduleList;
  equipment?: EquipmentReadings;
  /** The controller's wall-clock time minus the epoch time of the read. */
  clockOffsetMs?: number;
}

/** Writes with the same key change the same value, so only the latest one matters. */
export function getWriteKey(write: Write): string {
  switch (write.type) {
    case 'createSchedule':
      return getScheduleKey(write.draftId);
    case 'updateSchedule':
    case 'deleteSchedule':
      return getScheduleKey(write.record.controllerScheduleId);
    case 'setClock':
      return write.type;
    default:
      return isCommand(write) ? getCommandKey(write) : getOperationKey(write);
  }
}

/** `id` is a controllerScheduleId, or the draftId of a new schedule. */
export function getScheduleKey(id: number | string): string {
  return `schedule:${id}`;
}

/** Returns the part of a Reading that can show the value of `write`, or null when none can. */
export function getReadingField(write: Write): keyof Reading | null {
  switch (write.type) {
    case 'setCircuit':
    case 'setTarget':
    case 'setHeatMode':
    case 'cancelDelays':
      return 'state';
    case 'setChlorinator':
    case 'setPumpSpeed':
      return 'equipment';
    case 'setClock':
      return 'clockOffsetMs';
    case 'startLightShow':
      return null;
    case 'setEggTimer':
    case 'createSchedule':
    case 'updateSchedule':
    case 'deleteSchedule':
      return 'scheduleList';
  }
}

/** Returns whether the controller holds the value of `write`, or undefined when `reading` does not tell. */
export function isWriteApplied(write: Write, reading: Reading): boolean | undefined {
  const { state, scheduleList, equipment, clockOffsetMs } = reading;
  switch (write.type) {
    case 'setCircuit':
    case 'setTarget':
    case 'setHeatMode':
      // No status says in which direction a delay ends.
      return state && !isCommandDelayed(write, state) && !isCommandValueUnknown(write, state)
        ? isCommandApplied(write, state)
        : undefined;
    case 'cancelDelays':
      return state && !hasActiveDelay(state);
    case 'startLightShow':
      return undefined;
    case 'setEggTimer':
      return scheduleList && getListedEggTimer(scheduleList, write.circuitId) === write.eggTimer;
    case 'setChlorinator':
      return equipment?.chlorinator
        ? isChlorinatorChangeApplied(write.change, equipment.chlorinator)
        : undefined;
    case 'setPumpSpeed':
      return equipment && isPumpSpeedApplied(write.change, equipment.pumps);
    case 'setClock':
      // A controller may keep its running seconds when it takes the new minute.
      return clockOffsetMs === undefined ? undefined : Math.abs(clockOffsetMs - write.offsetMs) < MINUTE_MS;
    case 'createSchedule':
      return scheduleList?.schedules.some((record) => isDefinitionApplied(record, write.definition, null));
    case 'updateSchedule':
    case 'deleteSchedule':
      return scheduleList && isScheduleChangeApplied(write, scheduleList);
  }
}

/** True when the equipment keeps running if `write` has no effect. */
export function isSwitchOff(write: Write): boolean {
  return (
    (write.type === 'setCircuit' && !write.isOn) || (write.type === 'setHeatMode' && write.heatMode === 'off')
  );
}

export function isScheduleWrite(write: Write): write is ScheduleWrite {
  return scheduleWriteSchema.options.some(({ shape }) => shape.type.value === write.type);
}

function isScheduleChangeApplied(
  write: Exclude<ScheduleWrite, { type: 'createSchedule' }>,
  list: ScheduleList,
): boolean {
  const record = findSchedule(list, write.record.controllerScheduleId);
  // Ids are reused slots, so another schedule with the id also shows a deletion.
  return write.type === 'deleteSchedule'
    ? !record || !hasDefinition(record, write.record)
    : record !== undefined && isDefinitionApplied(record, write.definition, write.record);
}
