import { applyChlorinatorChange } from '../equipment/chlorinator';
import type { EquipmentReadings } from '../equipment/equipmentReadings';
import { findCircuitPreset } from '../equipment/pump';
import type { Write } from './write';

/** A write whose value only the equipment readings hold. */
export type EquipmentWrite = Extract<Write, { type: 'setChlorinator' | 'setPumpSpeed' }>;

export function applyEquipmentWrite(readings: EquipmentReadings, write: EquipmentWrite): EquipmentReadings {
  const { chlorinator } = readings;
  if (write.type === 'setChlorinator') {
    return { ...readings, chlorinator: chlorinator && applyChlorinatorChange(chlorinator, write.change) };
  }
  const { pumpNumber, preset: shownPreset, value } = write.change;
  const pumps = readings.pumps.map((pump) => {
    const changedPreset = pump.pumpNumber === pumpNumber && findCircuitPreset(pump, shownPreset);
    return {
      ...pump,
      presets: pump.presets.map((preset) => (preset === changedPreset ? { ...preset, value } : preset)),
    };
  });
  return { ...readings, pumps };
}
