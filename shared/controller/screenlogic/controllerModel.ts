import { ControllerError } from '../ControllerError';
import { SLOT_COUNTS } from '../scheduleFields';
import type { ControllerConfig } from './messages/controllerConfig';

export interface ControllerModel {
  name: string;
  /** 'dualSetpoints' is one body of water with a low and a high setpoint. */
  layout: 'sharedEquipment' | 'separateEquipment' | 'dualSetpoints' | 'poolOnly';
  scheduleSlotCount: number;
}

type Variant = Pick<ControllerModel, 'layout'> & { suffix: string };

/** Indexed by controller type. */
const INTELLITOUCH_VARIANTS: Variant[] = [
  { suffix: 'i5+3S', layout: 'sharedEquipment' },
  { suffix: 'i7+3', layout: 'sharedEquipment' },
  { suffix: 'i9+3', layout: 'sharedEquipment' },
  { suffix: 'i5+3S', layout: 'dualSetpoints' },
  { suffix: 'i9+3S', layout: 'dualSetpoints' },
  { suffix: 'i10+3D', layout: 'separateEquipment' },
  { suffix: 'i10X', layout: 'sharedEquipment' },
];

/** Keyed by controller type. */
const EASYTOUCH_GENERATIONS: Record<number, string> = { 13: 'EasyTouch2', 14: 'EasyTouch1' };

/** In the hardware type of the EasyTouch models that have four schedule slots. */
const LITE_MODEL_BIT = 0x4;

/** Keyed by hardware type. Sources disagree on whether the PL4 is 5 or 7. */
const EASYTOUCH_VARIANTS: Record<number, Variant> = {
  0: { suffix: '8', layout: 'sharedEquipment' },
  1: { suffix: '8P', layout: 'poolOnly' },
  2: { suffix: '4', layout: 'sharedEquipment' },
  3: { suffix: '4P', layout: 'poolOnly' },
  5: { suffix: 'PL4', layout: 'poolOnly' },
  6: { suffix: 'PSL4', layout: 'sharedEquipment' },
  7: { suffix: 'PL4', layout: 'poolOnly' },
};

/** Throws 'unsupportedSystem' by controller type alone: an unlisted hardware type only shortens the name. */
export function identifyModel({ controllerType, hardwareType }: ControllerConfig): ControllerModel {
  const intelliTouch = INTELLITOUCH_VARIANTS[controllerType];
  if (intelliTouch) {
    const name = `IntelliTouch ${intelliTouch.suffix}`;
    return { name, layout: intelliTouch.layout, scheduleSlotCount: SLOT_COUNTS.intelliTouch };
  }
  const generation = EASYTOUCH_GENERATIONS[controllerType];
  if (!generation) {
    const message = `controllerType ${controllerType} is neither an EasyTouch nor an IntelliTouch`;
    throw new ControllerError('unsupportedSystem', message);
  }
  const easyTouch = EASYTOUCH_VARIANTS[hardwareType];
  return {
    name: easyTouch ? `${generation} ${easyTouch.suffix}` : generation,
    layout: easyTouch?.layout ?? 'sharedEquipment',
    scheduleSlotCount:
      (hardwareType & LITE_MODEL_BIT) === 0 ? SLOT_COUNTS.easyTouch : SLOT_COUNTS.easyTouchLite,
  };
}
