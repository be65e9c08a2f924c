import type { EggTimer } from '@shared/domain/circuits/eggTimer';
import { isInProgress, type WriteRecord, type WriteRecords } from './writesStore';

/** Returns the latest write of the circuit's egg timer, from the tap until a read has shown it. */
export function findEggTimerRecord(records: WriteRecords, circuitId: number): WriteRecord | undefined {
  return Object.values(records).find(
    ({ write }) => write.type === 'setEggTimer' && write.circuitId === circuitId,
  );
}

/** Returns null unless `record` is the write of an egg timer that is still in progress. */
export function getPendingEggTimer(record: WriteRecord | undefined): EggTimer | null {
  return isInProgress(record) && record?.write.type === 'setEggTimer' ? record.write.eggTimer : null;
}
