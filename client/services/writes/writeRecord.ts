import { isInProgress, type WriteRecord } from '@/stores/writesStore';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import {
  isScheduleWrite,
  isSwitchOff,
  isWriteApplied,
  type Reading,
  type Write,
} from '@shared/domain/writes/write';
import isEqual from 'fast-deep-equal';

/** A read sooner than this after a write may still show the previous value. */
const APPLY_TIMEOUT_MS = 5_000;

/** After this long, a schedule, an egg timer or a person may have undone a write that did take effect. */
const MAX_UNKNOWN_AGE_MS = 15 * MINUTE_MS;

/** Returns the record of `write` at its tap. It replaces `previous`, the record with the same key. */
export function createRecord(write: Write, previous: WriteRecord | undefined, now: number): WriteRecord {
  const isReversal =
    (previous?.status === 'sent' || previous?.status === 'unknown') && !isEqual(previous.write, write);
  return {
    write,
    status: 'queued',
    sentAt: now,
    earlierWriteAppliedBy: isReversal
      ? previous.sentAt + APPLY_TIMEOUT_MS
      : (previous?.earlierWriteAppliedBy ?? 0),
    errorCode: null,
    isDismissed: false,
  };
}

/** Returns what `reading`, taken at `readAt` (epoch milliseconds), changes about `record`. */
export function reviewRecord(
  record: WriteRecord,
  reading: Reading,
  readAt: number,
): 'unchanged' | 'applied' | 'notApplied' | 'obsolete' {
  const { write, status, sentAt } = record;
  const isReadTooEarly = readAt < record.earlierWriteAppliedBy || (status === 'unknown' && readAt <= sentAt);
  if (isInProgress(record) || isReadTooEarly) {
    return 'unchanged';
  }
  const isApplied = isWriteApplied(write, reading);
  if (isApplied) {
    return status === 'notWritten' ? 'obsolete' : 'applied';
  }
  if (status !== 'unknown') {
    return 'unchanged';
  }
  const ageMs = readAt - sentAt;
  // Equipment that still runs, and a schedule that differs, are worth a report at any age.
  if (ageMs > MAX_UNKNOWN_AGE_MS && !isSwitchOff(write) && !isScheduleWrite(write)) {
    return 'obsolete';
  }
  return isApplied === false && ageMs >= APPLY_TIMEOUT_MS ? 'notApplied' : 'unchanged';
}
