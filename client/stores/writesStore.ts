import { CONTROLLER_ERROR_CODES } from '@shared/controller/ControllerError';
import { writeSchema } from '@shared/domain/writes/write';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

const writeRecordSchema = z.object({
  write: writeSchema,
  /**
   * 'queued' and 'sent' are in progress. 'unknown' was sent, and no read has shown its effect or its absence.
   * 'notApplied' was sent, and a later read has shown another value.
   */
  status: z.enum(['queued', 'sent', 'notWritten', 'unknown', 'notApplied']),
  /** Epoch milliseconds of the write, or of the tap until then. */
  sentAt: z.number(),
  /** Epoch milliseconds. Until then, an earlier write of another value can still take effect. */
  earlierWriteAppliedBy: z.number(),
  /** Null while in progress. */
  errorCode: z.enum(CONTROLLER_ERROR_CODES).nullable(),
  /** The owner has closed the report of this `status`. */
  isDismissed: z.boolean(),
});
export type WriteRecord = z.infer<typeof writeRecordSchema>;

/** The latest write of each value, by `getWriteKey`, from the tap until a read shows it. */
export type WriteRecords = Record<string, WriteRecord>;

export const WRITES_STORE: PersistedStoreDefinition<{ records: WriteRecords }> = {
  name: 'writes',
  scope: 'adapter',
  version: 1,
  schema: z.object({ records: z.record(z.string(), writeRecordSchema) }),
  initialState: { records: {} },
};

/** Reports wait in the background, and after a return until the first read or failed attempt can correct them. */
export const WRITE_REPORTING_STORE: StoreDefinition<{ isPaused: boolean }> = {
  scope: 'device',
  initialState: { isPaused: true },
};

export function isInProgress(record: WriteRecord | undefined): boolean {
  return record?.status === 'queued' || record?.status === 'sent';
}
