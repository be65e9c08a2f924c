import {
  CIRCUIT_FUNCTION,
  CIRCUIT_ID_OFFSET,
  CIRCUIT_INTERFACE,
  DAY,
  DEFAULT_EGG_TIMER_MINUTES,
  EQUIPMENT_FLAG,
  HEAT_MODE,
  SCHEDULE_FLAG,
  SCHEDULE_ID_OFFSET,
  type Equipment,
  type SimulatedCircuit,
} from './Equipment';
import { createScheduleRecord } from './scheduleRules';
import { convertEquipmentUnit } from './water';

/** The circuit ids of every scenario. */
export const CIRCUIT = {
  spa: 500,
  jets: 501,
  poolLight: 502,
  aux3: 503,
  cleaner: 504,
  pool: 505,
  spaLight: 506,
  fountain: 507,
} as const;

const FREEZE_DEVICE_ID = 132;

const EXTRA_CIRCUIT_NAMES = [
  'Deck Jets',
  'Bubbler',
  'Slide',
  'Mister',
  'Fire Bowl',
  'Grotto',
  'Stream',
  'Path Light',
];

export function createCircuit(
  id: number,
  name: string,
  values: Partial<SimulatedCircuit> = {},
): SimulatedCircuit {
  return {
    id,
    name,
    nameEncoding: 'utf8',
    functionCode: CIRCUIT_FUNCTION.generic,
    interfaceCode: CIRCUIT_INTERFACE.features,
    eggTimerMinutes: DEFAULT_EGG_TIMER_MINUTES,
    hasFreezeProtection: false,
    isOn: false,
    switchOffAtMs: null,
    delay: null,
    ...values,
  };
}

function createEasyTouch(): Equipment {
  const { solar, chlorinator, intelliBrite, firstPump, intelliChem } = EQUIPMENT_FLAG;
  const colorLight = {
    functionCode: CIRCUIT_FUNCTION.intelliBrite,
    interfaceCode: CIRCUIT_INTERFACE.colorLights,
  };
  const poolSide = { interfaceCode: CIRCUIT_INTERFACE.pool };
  const spaSide = { interfaceCode: CIRCUIT_INTERFACE.spa };
  return {
    controllerType: 13,
    hardwareType: 0,
    equipmentFlags: solar | chlorinator | intelliBrite | firstPump | intelliChem,
    modelName: 'EasyTouch2 8',
    slotCount: 12,
    unit: 'F',
    targetLimits: { min: 40, max: 104 },
    hasManualHeat: false,
    airTemp: 71,
    pipeTemp: 79,
    bodies: [
      {
        kind: 'pool',
        circuitId: CIRCUIT.pool,
        waterTemp: 79,
        reading: 79,
        targetTemp: 82,
        heatMode: HEAT_MODE.solarPreferred,
        heatingRateFPerHour: 0.4,
        coolingRateFPerHour: 0.1,
        circulatedMs: 3_600_000,
      },
      {
        kind: 'spa',
        circuitId: CIRCUIT.spa,
        waterTemp: 84,
        reading: 84,
        targetTemp: 102,
        heatMode: HEAT_MODE.heater,
        heatingRateFPerHour: 25,
        coolingRateFPerHour: 1,
        circulatedMs: 0,
      },
    ],
    circuits: [
      createCircuit(CIRCUIT.spa, 'Spa', { ...spaSide, functionCode: CIRCUIT_FUNCTION.spa }),
      createCircuit(CIRCUIT.jets, 'Jets', { ...spaSide, eggTimerMinutes: 30 }),
      createCircuit(CIRCUIT.poolLight, 'Pool Light', colorLight),
      createCircuit(CIRCUIT.aux3, 'AUX 3'),
      createCircuit(CIRCUIT.cleaner, 'Cleaner', { ...poolSide, functionCode: CIRCUIT_FUNCTION.cleaner }),
      createCircuit(CIRCUIT.pool, 'Pool', {
        ...poolSide,
        functionCode: CIRCUIT_FUNCTION.pool,
        hasFreezeProtection: true,
        isOn: true,
      }),
      createCircuit(CIRCUIT.spaLight, 'Spa Light', colorLight),
      createCircuit(CIRCUIT.fountain, 'Fountain'),
    ],
    schedules: [
      createScheduleRecord({ id: 700, circuitId: CIRCUIT.pool, startMinute: 8 * 60, endMinute: 17 * 60 }),
      createScheduleRecord({
        id: 701,
        circuitId: CIRCUIT.cleaner,
        startMinute: 9 * 60,
        endMinute: 11 * 60,
        days: DAY.mon | DAY.wed | DAY.fri,
      }),
      createScheduleRecord({
        id: 702,
        circuitId: CIRCUIT.poolLight,
        startMinute: 19 * 60,
        endMinute: 23 * 60,
        days: DAY.fri | DAY.sat,
      }),
      createScheduleRecord({
        id: 703,
        circuitId: CIRCUIT.fountain,
        startMinute: 10 * 60,
        endMinute: 22 * 60,
        days: DAY.sun,
        flags: SCHEDULE_FLAG.runOnce,
      }),
    ],
    chlorinator: { saltPpm: 3200, poolOutputPercent: 50, spaOutputPercent: 10, superChlorinationEndsAtMs: 0 },
    pumpPresets: [
      [
        { deviceId: CIRCUIT.pool - CIRCUIT_ID_OFFSET, value: 2350, unit: 'rpm' },
        { deviceId: CIRCUIT.spa - CIRCUIT_ID_OFFSET, value: 2950, unit: 'rpm' },
        { deviceId: CIRCUIT.fountain - CIRCUIT_ID_OFFSET, value: 55, unit: 'gpm' },
        { deviceId: FREEZE_DEVICE_ID, value: 1000, unit: 'rpm' },
      ],
    ],
    alarmFlags: 0,
    chemistry: { ph: 7.5, orpMillivolts: 720 },
    lightCommand: null,
  };
}

function createIntelliTouch(): Equipment {
  const base = createEasyTouch();
  const extraCircuits = [1, 2, 3, 4].flatMap((zone) => EXTRA_CIRCUIT_NAMES.map((name) => `${name} ${zone}`));
  const circuits = [
    ...base.circuits.map((circuit) => ({ ...circuit, eggTimerMinutes: DEFAULT_EGG_TIMER_MINUTES })),
    ...extraCircuits.map((name, index) => createCircuit(CIRCUIT.fountain + 1 + index, name)),
  ];
  const extraSchedules = Array.from({ length: 99 - base.schedules.length }, (_, index) =>
    createScheduleRecord({
      id: SCHEDULE_ID_OFFSET + base.schedules.length + 1 + index,
      circuitId: CIRCUIT.fountain + 1 + (index % extraCircuits.length),
      startMinute: 6 * 60 + index * 10,
      endMinute: 6 * 60 + index * 10 + 45,
      days: index % 2 === 0 ? DAY.all : DAY.sat | DAY.sun,
    }),
  );
  return {
    ...base,
    controllerType: 2,
    equipmentFlags: base.equipmentFlags | (EQUIPMENT_FLAG.firstPump << 1),
    modelName: 'IntelliTouch i9+3',
    slotCount: 99,
    circuits,
    schedules: [...base.schedules, ...extraSchedules],
  };
}

function createPoolOnly(): Equipment {
  const base = createEasyTouch();
  const spaCircuitIds: number[] = [CIRCUIT.spa, CIRCUIT.jets, CIRCUIT.spaLight];
  return {
    ...base,
    hardwareType: 1,
    modelName: 'EasyTouch2 8P',
    bodies: base.bodies.filter((body) => body.kind === 'pool'),
    circuits: base.circuits.filter((circuit) => !spaCircuitIds.includes(circuit.id)),
    pumpPresets: base.pumpPresets.map((presets) =>
      presets.filter(({ deviceId }) => !spaCircuitIds.includes(deviceId + CIRCUIT_ID_OFFSET)),
    ),
  };
}

function createCelsius(): Equipment {
  const equipment = createEasyTouch();
  convertEquipmentUnit(equipment, 'C');
  return equipment;
}

function createHeatPump(): Equipment {
  const base = createEasyTouch();
  return { ...base, equipmentFlags: base.equipmentFlags | EQUIPMENT_FLAG.heatPump };
}

export const SCENARIOS = {
  easyTouch: { description: 'EasyTouch2 8 with solar', createEquipment: createEasyTouch },
  intelliTouch: {
    description: 'IntelliTouch with 40 circuits and 99 schedules',
    createEquipment: createIntelliTouch,
  },
  poolOnly: { description: 'Pool only', createEquipment: createPoolOnly },
  celsius: { description: 'Celsius', createEquipment: createCelsius },
  heatPump: { description: 'Heat pump', createEquipment: createHeatPump },
  unsupported: {
    description: 'Unsupported model (SunTouch)',
    createEquipment: (): Equipment => ({ ...createEasyTouch(), controllerType: 10, modelName: 'SunTouch' }),
  },
};

export type Scenario = keyof typeof SCENARIOS;
