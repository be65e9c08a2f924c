import { findEggTimerRecord } from '@/stores/eggTimerRecords';
import type { WriteRecord } from '@/stores/writesStore';
import { findEggTimer, type EggTimer } from '@shared/domain/circuits/eggTimer';
import { findCircuit } from '@shared/domain/controllerState';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns the egg timer that the controller reports for `circuitId`, or null when it is unknown. */
export function useEggTimer(circuitId: number): EggTimer | null {
  const { stores } = useServices();
  const list = useStore(stores.schedules, (schedules) => schedules.list);
  return useStore(stores.stateCache, ({ state }) => {
    const circuit = state && findCircuit(state, circuitId);
    return circuit ? findEggTimer(circuit, list) : null;
  });
}

export function useEggTimerRecord(circuitId: number): WriteRecord | undefined {
  return useStore(useServices().stores.writes, ({ records }) => findEggTimerRecord(records, circuitId));
}
