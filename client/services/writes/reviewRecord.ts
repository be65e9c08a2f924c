import { isInProgress, type WriteRecord } from '@/stores/writesStore';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { isScheduleWrite, isSwitchOff, isWriteApplied, type Reading } from '@shared/domain/writes/write';

/** A read sooner than this after a write may still show the previous value. */
const APPLY_TIMEOUT_MS = 5_000;

/** After this long, a schedule, an egg timer or a person may have undone a write that did take effect. */
const MAX_UNKNOWN_AGE_MS = 15 * MINUTE_MS;

/** Returns what `reading`, taken at `readAt` (epoch milliseconds), changes about `record`. */
export function reviewRecord(
  record: WriteRecord,
  reading: Reading,
  readAt: number,
): 'unchanged' | 'applied' | 'notApplied' | 'obsolete' {
  const { write, status, sentAt } = record;
  if (isInProgress(record) || (status === 'unknown' && readAt <= sentAt)) {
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
