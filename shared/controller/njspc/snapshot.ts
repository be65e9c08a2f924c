import { isUnusedName } from '../../domain/circuits/circuitName';
import {
  bodyKindSchema,
  isBodyFunction,
  type Body,
  type BodyKind,
  type Circuit,
  type CircuitFunction,
  type ControllerSnapshot,
  type HeatSource,
} from '../../domain/controllerState';
import type { TemperatureUnit } from '../../domain/temperature';
import { classifyGenericCircuit } from '../classifyCircuit';
import { DEFAULT_EGG_TIMER_MINUTES, toEggTimerMinutes } from '../eggTimer';
import { MAX_PLAUSIBLE_CELSIUS } from '../readingRange';
import { decodeHeatMode, hasHeatPumpOption, listHeatModes } from './heatMode';
import type {
  NjspcBody,
  NjspcCircuit,
  NjspcHeatOptions,
  NjspcScheduleOptions,
  NjspcState,
} from './responses';

/** njsPC reports no limits. */
export const TARGET_LIMITS: Record<TemperatureUnit, Pick<Body, 'minTarget' | 'maxTarget'>> = {
  F: { minTarget: 40, maxTarget: 104 },
  C: { minTarget: 4, maxTarget: 40 },
};

/** No air temperature reaches this value in either unit. */
const MIN_NEGATIVE_TEMP_BYTE = 200;

const IDLE_HEAT_STATUSES = ['off', 'cooling', 'cooldown'];
const SINGLE_HEAT_SOURCES: Record<string, HeatSource> = { heater: 'heater', solar: 'solar', hpheat: 'solar' };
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
  return state.temps.bodies.find(({ type }) => type === kind);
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
  return {
    status: 'ready',
    model,
    controllerUnits: getUnit(state),
    airTemp: decodeAirTemp(state.temps.air),
    bodies: bodyKindSchema.options.flatMap((kind) => buildBody(kind, state, config) ?? []),
    circuits: [...state.circuits, ...state.features].flatMap(
      (circuit) => buildCircuit(circuit, state, config) ?? [],
    ),
    isFreezeProtectionOn: state.freeze,
    hasHeatPump: [...config.heatModesByBodyId.values()].some(hasHeatPumpOption),
    hasDualSetpoints: /^IntelliTouch .*S$/.test(model),
    hasSharedEquipment: state.equipment?.shared ?? false,
    hasLightShows: findIntelliBriteCircuit(state) !== undefined,
    hasEquipmentReadings: [...state.pumps, ...state.chlorinators, ...state.chemControllers].length > 0,
  };
}

function buildBody(kind: BodyKind, state: NjspcState, config: NjspcConfig): Body | null {
  const body = findNjspcBody(state, kind);
  if (!body) {
    return null;
  }
  const unit = getUnit(state);
  const isPumpServingSpa = state.equipment?.shared === true && findNjspcBody(state, 'spa')?.isOn === true;
  const isCirculating = body.isOn && (kind === 'spa' || !isPumpServingSpa);
  const reading = roundReading(body.temp);
  // An idle body keeps its °F reading after the controller changes to °C.
  const lastTemp = unit === 'C' && reading !== null && reading > MAX_PLAUSIBLE_CELSIUS ? null : reading;
  const heatStatus = body.heatStatus ?? 'off';
  const heating = !IDLE_HEAT_STATUSES.includes(heatStatus);
  return {
    kind,
    circuitId: body.circuit ?? null,
    isCirculating,
    currentTemp: isCirculating ? lastTemp : null,
    lastTemp,
    targetTemp: Math.round(body.setPoint),
    ...TARGET_LIMITS[unit],
    heatMode: decodeHeatMode(body.heatMode),
    supportedHeatModes: listHeatModes(config.heatModesByBodyId.get(body.id) ?? []),
    heating,
    heatSource: heating ? (SINGLE_HEAT_SOURCES[heatStatus] ?? 'combined') : null,
  };
}

/** Returns null for an unused circuit. */
function buildCircuit(circuit: NjspcCircuit, state: NjspcState, { eggTimers }: NjspcConfig): Circuit | null {
  const controllerName = circuit.name?.trim() ?? '';
  const typeName = circuit.type?.name ?? 'generic';
  if (controllerName === '' || typeName === 'notused' || isUnusedName(controllerName)) {
    return null;
  }
  const circuitFunction = classifyCircuit(typeName, circuit.type?.isLight ?? false, controllerName);
  const isBodyCircuit = isBodyFunction(circuitFunction);
  const isCleaner = CLEANER_TYPES.includes(typeName);
  const runTime = eggTimers?.find((eggTimer) => eggTimer.circuit === circuit.id)?.runTime;
  return {
    controllerId: circuit.id,
    controllerName,
    function: circuitFunction,
    isOn: circuit.isOn,
    // njsPC reports one delay for the whole controller, without its circuit.
    isDelayed:
      state.delay === 'valvedelay'
        ? isBodyCircuit || isCleaner
        : state.delay === 'heaterdelay' && isBodyCircuit,
    isHidden: !circuit.showInFeatures,
    isColorLight: COLOR_LIGHT_TYPES.includes(typeName),
    isCleaner,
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
function decodeAirTemp(temperature: number | undefined): number | null {
  const reading = roundReading(temperature);
  return reading !== null && reading >= MIN_NEGATIVE_TEMP_BYTE ? reading - 256 : reading;
}

function roundReading(temperature: number | undefined): number | null {
  return temperature === undefined ? null : Math.round(temperature);
}
