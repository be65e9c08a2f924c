import { CIRCUIT, type Simulator } from '../../dev/simulator/createSimulator';
import { listEggTimerCircuits } from '../../dev/simulator/equipment/scheduleRules';

/** Adds schedules for the cleaner and AUX 3 until `freeCount` slots remain. */
export function fillSlots({ panel }: Simulator, freeCount = 0) {
  const equipment = panel.getEquipment();
  const usedCount = equipment.schedules.length + listEggTimerCircuits(equipment).length;
  for (let index = usedCount; index < equipment.slotCount - freeCount; index += 1) {
    panel.putSchedule({ circuitId: index % 2 === 0 ? CIRCUIT.cleaner : CIRCUIT.aux3 });
  }
}
