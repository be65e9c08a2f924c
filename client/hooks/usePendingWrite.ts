import { isInProgress } from '@/stores/writesStore';
import type { Write } from '@shared/domain/writes/write';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns the write in progress whose `getWriteKey` is `key`, or undefined. */
export function usePendingWrite(key: string): Write | undefined {
  return useStore(useServices().stores.writes, ({ records }) =>
    isInProgress(records[key]) ? records[key]?.write : undefined,
  );
}
