import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import type { ChemistryAlarm } from '@shared/domain/equipment/chemistry';
import type { EquipmentReadings } from '@shared/domain/equipment/equipmentReadings';
import type { StoreDefinition } from './StoreDefinition';

/** Both are null until the first read has ended. */
interface EquipmentState {
  readings: EquipmentReadings | null;
  errorCode: ControllerErrorCode | null;
}

export const EQUIPMENT_STORE: StoreDefinition<EquipmentState> = {
  scope: 'adapter',
  initialState: { readings: null, errorCode: null },
};

/** Empty while the status reports no alarm. */
export const CHEMISTRY_ALARMS_STORE: StoreDefinition<{ alarms: ChemistryAlarm[] }> = {
  scope: 'adapter',
  initialState: { alarms: [] },
};
