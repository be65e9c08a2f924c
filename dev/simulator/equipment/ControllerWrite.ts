import type { BodyKind } from '../../../shared/domain/controllerState';
import type { WallClockTime } from '../../../shared/domain/time/wallClockTime';
import type { ScheduleRecord, SimulatedPreset } from './Equipment';

/** A write that an adapter forwards to the controller, in ScreenLogic wire values for both adapters. */
export type ControllerWrite =
  | { type: 'setCircuit'; circuitId: number; isOn: boolean }
  | { type: 'setTarget'; body: BodyKind; targetTemp: number }
  | { type: 'setHeatMode'; body: BodyKind; heatMode: number }
  | { type: 'lightCommand'; command: number }
  | { type: 'cancelDelays' }
  | { type: 'setClock'; time: WallClockTime; adjustsForDst: boolean }
  | { type: 'setEggTimer'; circuitId: number; minutes: number }
  | {
      type: 'setChlorinator';
      poolOutputPercent: number;
      spaOutputPercent: number;
      isSuper: boolean;
      hours: number;
    }
  | {
      type: 'setPumpPreset';
      pumpIndex: number;
      presetIndex: number;
      speed: Omit<SimulatedPreset, 'deviceId'>;
    }
  | { type: 'addSchedule'; record: ScheduleRecord }
  | { type: 'setSchedule'; record: ScheduleRecord }
  | { type: 'deleteSchedule'; scheduleId: number };
