import { toWallClockMs } from '../../../shared/domain/time/wallClockTime';
import type { Fault } from '../faults';
import {
  concatHistories,
  RUN_LISTS,
  SAMPLE_LISTS,
  selectHistory,
  type SimulatedHistory,
} from '../history/SimulatedHistory';
import { PayloadWriter, type PayloadReader } from './wire';

const SLOW_HISTORY_DELAY_MS = 20_000;
const LATE_HISTORY_DELAY_MS = 35_000;

export function getHistoryDelayMs(faults: Set<Fault>): number {
  if (faults.has('lateHistory')) {
    return LATE_HISTORY_DELAY_MS;
  }
  return faults.has('slowHistory') ? SLOW_HISTORY_DELAY_MS : 0;
}

/** Returns the part of `history` that `request` asks for. Throws BadParameterError. */
export function selectRequestedHistory(
  history: SimulatedHistory,
  request: PayloadReader,
  faults: Set<Fault>,
): SimulatedHistory {
  request.readUint32(); // Controller index
  const firstMs = toWallClockMs(request.readDateTime());
  const lastMs = toWallClockMs(request.readDateTime());
  const selection = selectHistory(history, firstMs, lastMs);
  return faults.has('duplicatedHistory') ? concatHistories([selection, selection]) : selection;
}

export function encodeHistory({ samples, runs }: SimulatedHistory): Uint8Array {
  const writer = new PayloadWriter();
  for (const records of SAMPLE_LISTS.map((list) => samples[list] ?? [])) {
    writer.writeUint32(records.length);
    records.forEach(([timeMs, temp]) => writer.writeDateTime(timeMs).writeUint32(temp));
  }
  for (const records of RUN_LISTS.map((list) => runs[list] ?? [])) {
    writer.writeUint32(records.length);
    records.flat().forEach((timeMs) => writer.writeDateTime(timeMs));
  }
  return writer.toBytes();
}
