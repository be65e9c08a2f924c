import {
  bodyKindSchema,
  type Body,
  type BodyKind,
  type Circuit,
  type ControllerSnapshot,
} from '../../domain/controllerState';
import type { TargetLimits } from '../../domain/target';
import { convertTemperature } from '../../domain/temperature';
import { isBodyCirculating } from '../circulation';
import { describeHeatStatus, type HeatStatus } from '../heatStatus';
import { isFahrenheitTarget, STANDARD_TARGET_LIMITS, toTemperature } from '../readingRange';
import {
  BODY_FUNCTION_CODES,
  buildCircuits,
  describeCircuits,
  isHighSetpointCircuit,
  type CircuitDescription,
} from './circuits';
import { identifyModel, type ControllerModel } from './controllerModel';
import { decodeHeatMode, listSupportedHeatModes } from './heatMode';
import { hasEquipment, listPumpIndexes, type ControllerConfig } from './messages/controllerConfig';
import { BODY_CODES, type BodyStatus, type Status } from './messages/status';

const STANDARD_BODY_CIRCUIT_IDS: Record<BodyKind, number> = { spa: 500, pool: 505 };

/** A configuration with the values derived from it, which every status reuses. */
export interface Installation {
  config: ControllerConfig;
  model: ControllerModel;
  circuits: CircuitDescription[];
}

/** Throws 'unsupportedSystem' for another controller family. */
export function describeInstallation(config: ControllerConfig): Installation {
  const model = identifyModel(config);
  return { config, model, circuits: describeCircuits(config, model) };
}

export function hasSpa({ config, model }: Installation): boolean {
  const hasSpaCircuit = config.circuits.some(({ functionCode }) => functionCode === BODY_FUNCTION_CODES.spa);
  return hasSpaCircuit && model.layout !== 'poolOnly';
}

/** Returns the record that holds the readings and the active setpoint of the body `kind`. */
export function getBodyCode(kind: BodyKind, { config, model }: Installation, status: Status): number {
  const highSetpointId = config.circuits.find((circuit) => isHighSetpointCircuit(circuit, model))?.circuitId;
  const isHighSetpointActive =
    status.state === 'ready' &&
    status.circuits.some(({ circuitId, isOn }) => isOn && circuitId === highSetpointId) &&
    status.bodies.some(({ bodyCode }) => bodyCode === BODY_CODES.spa);
  return BODY_CODES[isHighSetpointActive ? 'spa' : kind];
}

export function buildSnapshot(installation: Installation, status: Status): ControllerSnapshot {
  if (status.state !== 'ready') {
    return { status: status.state };
  }
  const { config, model } = installation;
  const circuits = buildCircuits(installation.circuits, status);
  const bodies = bodyKindSchema.options
    .filter((kind) => kind === 'pool' || hasSpa(installation))
    .flatMap((kind) => {
      const activeCode = getBodyCode(kind, installation, status);
      const bodyStatus = status.bodies.find(({ bodyCode }) => bodyCode === activeCode);
      return bodyStatus ? [buildBody(kind, bodyStatus, circuits, installation)] : [];
    });
  return {
    status: 'ready',
    model: model.name,
    controllerUnits: config.unit,
    airTemp: toTemperature('air', status.airTemp, config.unit),
    bodies,
    circuits,
    isFreezeProtectionOn: status.isFreezeProtectionOn,
    unattributedDelay: null,
    hasChemistryAlarm: status.hasChemistryAlarm && hasEquipment(config, 'intelliChem'),
    hasHeatPump: hasEquipment(config, 'heatPump') && !hasEquipment(config, 'hybridHeater'),
    hasDualSetpoints: model.layout === 'dualSetpoints',
    hasSharedEquipment: model.layout !== 'separateEquipment',
    hasLightShows: hasEquipment(config, 'intelliBrite'),
    hasEquipmentReadings:
      listPumpIndexes(config).length > 0 ||
      hasEquipment(config, 'chlorinator') ||
      hasEquipment(config, 'intelliChem'),
  };
}

function buildBody(
  kind: BodyKind,
  bodyStatus: BodyStatus,
  circuits: Circuit[],
  { config, model }: Installation,
): Body {
  const isCirculating = isBodyCirculating(kind, circuits, model.layout !== 'separateEquipment');
  const heatMode = decodeHeatMode(bodyStatus.heatModeCode, config);
  // An idle body reports 0 until it has circulated once.
  const hasReading = isCirculating || bodyStatus.lastTemp !== 0;
  const lastTemp = hasReading ? toTemperature('water', bodyStatus.lastTemp, config.unit) : null;
  const targetTemp = toTemperature('target', bodyStatus.heatSetpoint, config.unit);
  return {
    kind,
    circuitId: findBodyCircuitId(kind, circuits),
    isCirculating,
    currentTemp: isCirculating ? lastTemp : null,
    lastTemp,
    targetTemp,
    ...decodeTargetLimits(kind, config),
    heatMode,
    supportedHeatModes: listSupportedHeatModes(config, heatMode),
    ...describeHeatStatus(getHeatStatus(bodyStatus, { lastTemp, targetTemp }, config)),
  };
}

/** The status is the same whether a heat pump heats or cools, so the temperatures decide. */
function getHeatStatus(
  { heatStatus }: BodyStatus,
  { lastTemp, targetTemp }: Pick<Body, 'lastTemp' | 'targetTemp'>,
  config: ControllerConfig,
): HeatStatus {
  if (heatStatus !== 'solar' || !hasEquipment(config, 'cooling')) {
    return heatStatus;
  }
  if (lastTemp === null || targetTemp === null) {
    return 'unknown';
  }
  return lastTemp > targetTemp ? 'cooling' : 'solar';
}

function findBodyCircuitId(kind: BodyKind, circuits: Circuit[]): number | null {
  const circuitIds = circuits
    .filter((circuit) => circuit.function === kind)
    .map(({ controllerId }) => controllerId);
  return (
    circuitIds.find((circuitId) => circuitId === STANDARD_BODY_CIRCUIT_IDS[kind]) ?? circuitIds[0] ?? null
  );
}

/** A °C controller may report its limits in °F; they are converted inward. */
function decodeTargetLimits(kind: BodyKind, { setpointLimits, unit }: ControllerConfig): TargetLimits {
  const { minimum, maximum } = setpointLimits[kind];
  const reportedUnit = isFahrenheitTarget(maximum) ? 'F' : unit;
  const minTarget = toTemperature('target', Math.ceil(convertTemperature(minimum, reportedUnit, unit)), unit);
  const maxTarget = toTemperature(
    'target',
    Math.floor(convertTemperature(maximum, reportedUnit, unit)),
    unit,
  );
  const isValid = minTarget !== null && maxTarget !== null && minTarget < maxTarget;
  return isValid ? { minTarget, maxTarget } : STANDARD_TARGET_LIMITS[unit];
}
