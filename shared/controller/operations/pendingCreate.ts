import { z } from 'zod';
import { scheduleDefinitionSchema, type ScheduleList } from '../../domain/schedules/schedule';
import { isDefinitionApplied } from '../../domain/schedules/scheduleComparison';
import { temperatureUnitSchema } from '../../domain/temperature';

/** What is needed to finish a create after a dropped connection or a restart of the process. */
export const pendingCreateSchema = z.object({
  adapterId: z.string(),
  /** Identifies the form that requested it. */
  draftId: z.string(),
  request: z.object({
    definition: scheduleDefinitionSchema,
    unit: temperatureUnitSchema,
    fillBefore: z.number().optional(),
  }),
  /** The ids that were listed before the add. */
  existingIds: z.array(z.number().int()),
  /** Epoch milliseconds. */
  addedAt: z.number(),
  /** Null until the adapter has acknowledged the add or listed its record. */
  scheduleId: z.number().int().nullable(),
  /** The slot could not be filled, and is being deleted. */
  isRollingBack: z.boolean(),
});
export type PendingCreate = z.infer<typeof pendingCreateSchema>;

export interface PendingCreateStorage {
  read(): PendingCreate | null;
  /** Resolves when the value is durable. */
  write(pendingCreate: PendingCreate | null): Promise<void>;
}

export type SlotState =
  | { content: 'absent' }
  /** A record that this create did not write, or several new records. Ids are reused slots. */
  | { content: 'foreign' }
  | { content: 'defaultRecord' | 'requestedRecord'; scheduleId: number };

/** Finds the slot that `pendingCreate` allocated in `list`. */
export function inspectSlot(pendingCreate: PendingCreate, list: ScheduleList): SlotState {
  const { scheduleId, existingIds, request } = pendingCreate;
  const candidates = list.schedules.filter(({ controllerScheduleId, kind }) =>
    scheduleId === null
      ? kind !== 'eggTimer' && !existingIds.includes(controllerScheduleId)
      : controllerScheduleId === scheduleId,
  );
  const requestedRecord = candidates.find((record) => isDefinitionApplied(record, request.definition, null));
  if (requestedRecord) {
    return { content: 'requestedRecord', scheduleId: requestedRecord.controllerScheduleId };
  }
  const [record, ...otherRecords] = candidates;
  if (!record) {
    return { content: 'absent' };
  }
  const hasRequestedKind = record.kind === (request.definition.kind ?? 'recurring');
  return record.isDefaultRecord && hasRequestedKind && otherRecords.length === 0
    ? { content: 'defaultRecord', scheduleId: record.controllerScheduleId }
    : { content: 'foreign' };
}
