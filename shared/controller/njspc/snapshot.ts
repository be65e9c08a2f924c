import { DEFAULT_EGG_TIMER_MINUTES } from '../../domain/circuits/eggTimer';
import { isUnusedName } from '../../domain/circuits/circuitName';
import {
  bodyKindSchema,
  type Body,
  type BodyKind,
  type Circuit,
  type CircuitFunction,
  type ControllerSnapshot,
  type ControllerState,
} from '../../domain/controllerState';
import type { TemperatureUnit } from '../../domain/temperature';
import { isBodyCirculating } from '../circulation';
import { classifyGenericCircuit } from '../classifyCircuit';
import { toEggTimerMinutes } from '../eggTimer';
import { describeHeatStatus, type HeatStatus } from '../heatStatus';
import { STANDARD_TARGET_LIMITS, toTemperature } from '../readingRange';
import { listChemistryAlarms } from './equipment';
import { decodeHeatMode, hasHeatPumpOption, listHeatModes } from './heatMode';
import type {
  NjspcBody,
  NjspcCircuit,
  NjspcHeatOptions,
  NjspcScheduleOptions,
  NjspcState,
} from './responses';

export const BODY_IDS: Record<BodyKind, number> = { pool: 1, spa: 2 };
export const BODY_CIRCUIT_IDS: Record<BodyKind, number> = { pool: 6, spa: 1 };

/** No air temperature reaches 200 in either unit. 255 would be -1, but a shorted sensor reports it too. */
const NEGATIVE_TEMP_BYTES = { minimum: 200, maximum: 254 };

const HEAT_STATUSES = new Map<string | undefined, HeatStatus>([
  ['off', 'idle'],
  ['cooldown', 'idle'],
  ['heater', 'heater'],
  ['mtheat', 'heater'],
  ['solar', 'solar'],
  ['hpheat', 'solar'],
  ['dual', 'combined'],
  ['cooling', 'cooling'],
  ['hpcool', 'cooling'],
]);
const DELAYS = new Map<string | undefined, ControllerState['unattributedDelay']>([
  ['valvedelay', 'valve'],
  ['heaterdelay', 'coolDown'],
]);
const COLOR_LIGHT_TYPES = ['samlight', 'sallight', 'photongen', 'colorwheel', 'intellibrite'];
const CLEANER_TYPES = ['mastercleaner', 'floorcleaner'];

/** The values that /state/all lacks. */
export interface NjspcConfig {
  heatModesByBodyId: Map<number, NjspcHeatOptions>;
  /** Null when njsPC refused the request. */
  eggTimers: NjspcScheduleOptions['eggTimers'] | null;
}

export function getUnit(state: NjspcState): TemperatureUnit {
  return state.temps.units === 'C' ? 'C' : 'F';
}

export function findNjspcBody(state: NjspcState, kind: BodyKind): NjspcBody | undefined {
  return state.temps.bodies.find(({ id }) => id === BODY_IDS[kind]);
}

export function findIntelliBriteCircuit(state: NjspcState): NjspcCircuit | undefined {
  return state.circuits.find(({ type }) => type?.name === 'intellibrite');
}

/** `state` must be loaded. */
export function buildSnapshot(state: NjspcState, config: NjspcConfig): ControllerSnapshot {
  if (state.mode !== 'auto') {
    return { status: 'service' };
  }
  const model = state.model ?? '';
  const circuits = [...state.circuits, ...state.features].flatMap(
    (circuit) => buildCircuit(circuit, config) ?? [],
  );
  const bodies = bodyKindSchema.options.flatMap((kind) => buildBody(kind, state, circuits, config) ?? []);
  return {
    status: 'ready',
    model,
    controllerUnits: getUnit(state),
    airTemp: decodeAirTemp(state),
    bodies,
    circuits,
    isFreezeProtectionOn: state.freeze === true,
    unattributedDelay: DELAYS.get(state.delay) ?? null,
    hasChemistryAlarm: listChemistryAlarms(state, bodies).length > 0,
    hasHeatPump: [...config.heatModesByBodyId.values()].some(hasHeatPumpOption),
    hasDualSetpoints: /^IntelliTouch .*S$/.test(model),
    hasSharedEquipment: state.equipment?.shared ?? false,
    hasLightShows: findIntelliBriteCircuit(state) !== undefined,
    hasEquipmentReadings: [...state.pumps, ...state.chlorinators, ...state.chemControllers].length > 0,
  };
}

function buildBody(kind: BodyKind, state: NjspcState, circuits: Circuit[], config: NjspcConfig): Body | null {
  // Shared equipment always serves a spa, so its missing record means unknown values and not a pool-only model.
  const isInstalled = kind === 'spa' && state.equipment?.shared === true;
  const body = findNjspcBody(state, kind) ?? (isInstalled ? { id: BODY_IDS[kind] } : undefined);
  if (!body) {
    return null;
  }
  const unit = getUnit(state);
  const isCirculating = isBodyCirculating(kind, circuits, state.equipment?.shared === true);
  const lastTemp = toTemperature('water', body.temp, unit);
  return {
    kind,
    circuitId: body.circuit ?? BODY_CIRCUIT_IDS[kind],
    isCirculating,
    currentTemp: isCirculating ? lastTemp : null,
    lastTemp,
    targetTemp: toTemperature('target', body.setPoint, unit),
    ...STANDARD_TARGET_LIMITS[unit],
    heatMode: body.heatMode === undefined ? null : decodeHeatMode(body.heatMode),
    supportedHeatModes: listHeatModes(config.heatModesByBodyId.get(body.id) ?? []),
    ...describeHeatStatus(HEAT_STATUSES.get(body.heatStatus) ?? 'unknown'),
  };
}

/** Returns null for an unused circuit. */
function buildCircuit(circuit: NjspcCircuit, { eggTimers }: NjspcConfig): Circuit | null {
  const bodyKind = bodyKindSchema.options.find((kind) => BODY_CIRCUIT_IDS[kind] === circuit.id);
  // An unused circuit has no name either, but one that is on needs its switch.
  const controllerName = (circuit.name ?? bodyKind ?? (circuit.isOn ? `#${circuit.id}` : '')).trim();
  const typeName = circuit.type?.name ?? bodyKind ?? 'generic';
  if (controllerName === '' || typeName === 'notused' || isUnusedName(controllerName)) {
    return null;
  }
  const runTime = eggTimers?.find((eggTimer) => eggTimer.circuit === circuit.id)?.runTime;
  return {
    controllerId: circuit.id,
    controllerName,
    function: classifyCircuit(typeName, circuit.type?.isLight ?? false, controllerName),
    isOn: circuit.isOn ?? null,
    isDelayed: false,
    isHidden: !circuit.showInFeatures,
    isColorLight: COLOR_LIGHT_TYPES.includes(typeName),
    isCleaner: CLEANER_TYPES.includes(typeName),
    eggTimerMinutes: eggTimers && toEggTimerMinutes(runTime ?? DEFAULT_EGG_TIMER_MINUTES),
  };
}

function classifyCircuit(typeName: string, isLight: boolean, name: string): CircuitFunction {
  if (typeName === 'pool' || typeName === 'spa') {
    return typeName;
  }
  if (isLight) {
    return 'light';
  }
  return typeName === 'generic' ? classifyGenericCircuit(name) : 'other';
}

/** njsPC reads the controller's byte as unsigned, so it reports -5 as 251. */
function decodeAirTemp(state: NjspcState): number | null {
  const { air } = state.temps;
  const isNegative =
    air !== undefined && air >= NEGATIVE_TEMP_BYTES.minimum && air <= NEGATIVE_TEMP_BYTES.maximum;
  return toTemperature('air', isNegative ? air - 256 : air, getUnit(state));
}
