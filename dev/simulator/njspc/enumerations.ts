import { EQUIPMENT_FLAG, hasEquipmentFlag, HEAT_MODE, type Equipment } from '../equipment/Equipment';

export interface Enumeration {
  val: number;
  name: string;
  desc: string;
}

export function createEnumeration(val: number, name: string): Enumeration {
  return { val, name, desc: name.charAt(0).toUpperCase() + name.slice(1) };
}

export interface HeatModeEntry {
  /** The value in the equipment model. */
  heatMode: number;
  name: string;
  bodyValue: number;
  scheduleValue: number;
}

export const NO_CHANGE_HEAT_SOURCE = 32;

export function listHeatModes(equipment: Equipment): HeatModeEntry[] {
  const solarName = hasEquipmentFlag(equipment, EQUIPMENT_FLAG.heatPump) ? 'heatpump' : 'solar';
  const solarModes = [
    { heatMode: HEAT_MODE.solar, name: solarName, bodyValue: 3, scheduleValue: 21 },
    { heatMode: HEAT_MODE.solarPreferred, name: `${solarName}pref`, bodyValue: 2, scheduleValue: 5 },
  ];
  return [
    { heatMode: HEAT_MODE.off, name: 'off', bodyValue: 0, scheduleValue: 0 },
    { heatMode: HEAT_MODE.heater, name: 'heater', bodyValue: 1, scheduleValue: 2 },
    ...(hasEquipmentFlag(equipment, EQUIPMENT_FLAG.solar) ? solarModes : []),
  ];
}

const LIGHT_TYPE_NAMES: Record<number, string> = {
  7: 'light',
  8: 'dimmer',
  9: 'samlight',
  10: 'sallight',
  11: 'photongen',
  12: 'colorwheel',
  16: 'intellibrite',
  17: 'magicstream',
};
const OTHER_TYPE_NAMES: Record<number, string> = {
  1: 'spa',
  2: 'pool',
  5: 'mastercleaner',
  13: 'valve',
  14: 'spillway',
  15: 'floorcleaner',
  19: 'notused',
};

export function describeCircuitType(functionCode: number): Enumeration & { isLight?: true } {
  const lightName = LIGHT_TYPE_NAMES[functionCode];
  return lightName
    ? { ...createEnumeration(functionCode, lightName), isLight: true }
    : createEnumeration(functionCode, OTHER_TYPE_NAMES[functionCode] ?? 'generic');
}

/** `command` is the light command in the equipment model. */
export const LIGHT_THEMES = [
  { command: 5, theme: createEnumeration(177, 'party') },
  { command: 6, theme: createEnumeration(178, 'romance') },
  { command: 7, theme: createEnumeration(179, 'caribbean') },
  { command: 8, theme: createEnumeration(180, 'american') },
  { command: 9, theme: createEnumeration(181, 'sunset') },
  { command: 10, theme: createEnumeration(182, 'royal') },
  { command: 11, theme: createEnumeration(190, 'save') },
  { command: 12, theme: createEnumeration(191, 'recall') },
  { command: 13, theme: createEnumeration(193, 'blue') },
  { command: 14, theme: createEnumeration(194, 'green') },
  { command: 15, theme: createEnumeration(195, 'red') },
  { command: 16, theme: createEnumeration(196, 'white') },
  { command: 17, theme: createEnumeration(197, 'magenta') },
];
