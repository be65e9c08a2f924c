import {
  bodyKindSchema,
  type Body,
  type BodyKind,
  type Circuit,
  type ControllerSnapshot,
} from '../../domain/controllerState';
import { convertTemperature } from '../../domain/temperature';
import { MAX_PLAUSIBLE_CELSIUS } from '../readingRange';
import { BODY_FUNCTION_CODES, buildCircuits, describeCircuits, type CircuitDescription } from './circuits';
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
  return { config, model: identifyModel(config), circuits: describeCircuits(config) };
}

export function hasSpa({ config, model }: Installation): boolean {
  const hasSpaCircuit = config.circuits.some(({ functionCode }) => functionCode === BODY_FUNCTION_CODES.spa);
  return hasSpaCircuit && model.layout !== 'poolOnly';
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
      const bodyStatus = status.bodies.find(({ bodyCode }) => bodyCode === BODY_CODES[kind]);
      return bodyStatus ? [buildBody(kind, bodyStatus, circuits, installation)] : [];
    });
  return {
    status: 'ready',
    model: model.name,
    controllerUnits: config.unit,
    airTemp: status.airTemp,
    bodies,
    circuits,
    isFreezeProtectionOn: status.isFreezeProtectionOn,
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
  const isBodyOn = (bodyKind: BodyKind): boolean =>
    circuits.some((circuit) => circuit.function === bodyKind && circuit.isOn);
  const isPumpServingSpa = model.layout !== 'separateEquipment' && isBodyOn('spa');
  const isCirculating = isBodyOn(kind) && (kind === 'spa' || !isPumpServingSpa);
  const heatMode = decodeHeatMode(bodyStatus.heatModeCode, config);
  // An idle body reports 0 until it has circulated once.
  const hasReading = isCirculating || bodyStatus.lastTemp !== 0;
  return {
    kind,
    circuitId: findBodyCircuitId(kind, circuits),
    isCirculating,
    currentTemp: isCirculating ? bodyStatus.lastTemp : null,
    lastTemp: hasReading ? bodyStatus.lastTemp : null,
    targetTemp: bodyStatus.heatSetpoint,
    ...getSetpointLimits(kind, config),
    heatMode,
    supportedHeatModes: listSupportedHeatModes(config, heatMode),
    heating: bodyStatus.heatSource !== null,
    heatSource: bodyStatus.heatSource,
  };
}

function findBodyCircuitId(kind: BodyKind, circuits: Circuit[]): number | null {
  const circuitIds = circuits
    .filter((circuit) => circuit.function === kind)
    .map(({ controllerId }) => controllerId);
  return (
    circuitIds.find((circuitId) => circuitId === STANDARD_BODY_CIRCUIT_IDS[kind]) ?? circuitIds[0] ?? null
  );
}

function getSetpointLimits(kind: BodyKind, config: ControllerConfig): Pick<Body, 'minTarget' | 'maxTarget'> {
  const { minimum, maximum } = config.setpointLimits[kind];
  const reportedUnit = maximum > MAX_PLAUSIBLE_CELSIUS ? 'F' : config.unit;
  return {
    minTarget: Math.ceil(convertTemperature(minimum, reportedUnit, config.unit)),
    maxTarget: Math.floor(convertTemperature(maximum, reportedUnit, config.unit)),
  };
}
