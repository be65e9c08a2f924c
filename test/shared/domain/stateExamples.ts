import type { Body, BodyKind, Circuit, ControllerState } from '@shared/domain/controllerState';

export const SPA_ID = 500;
export const JETS_ID = 501;
export const POOL_LIGHT_ID = 502;
export const AUX_ID = 503;
export const POOL_ID = 505;

export function buildCircuit(
  controllerId: number,
  controllerName: string,
  changes: Partial<Circuit> = {},
): Circuit {
  return {
    controllerId,
    controllerName,
    function: 'generic',
    isOn: false,
    isDelayed: false,
    isHidden: false,
    isColorLight: false,
    isCleaner: false,
    eggTimerMinutes: 720,
    ...changes,
  };
}

export function buildBody(kind: BodyKind, changes: Partial<Body> = {}): Body {
  return {
    kind,
    circuitId: kind === 'spa' ? SPA_ID : POOL_ID,
    isCirculating: false,
    currentTemp: null,
    lastTemp: 80,
    targetTemp: 100,
    minTarget: 40,
    maxTarget: 104,
    heatMode: 'heater',
    supportedHeatModes: ['off', 'heater'],
    heating: false,
    cooling: false,
    heatSource: null,
    ...changes,
  };
}

export const BODY_CIRCUITS = [
  buildCircuit(SPA_ID, 'Spa', { function: 'spa' }),
  buildCircuit(POOL_ID, 'Pool', { function: 'pool' }),
];

/** A pool and a spa with jets, a pool light and an unnamed auxiliary circuit, all off. */
export function buildState(changes: Partial<ControllerState> = {}): ControllerState {
  return {
    model: 'EasyTouch2 8',
    controllerUnits: 'F',
    airTemp: 70,
    bodies: [buildBody('pool'), buildBody('spa')],
    circuits: [
      ...BODY_CIRCUITS,
      buildCircuit(JETS_ID, 'Jets', { function: 'jets' }),
      buildCircuit(POOL_LIGHT_ID, 'Pool Light', { function: 'light' }),
      buildCircuit(AUX_ID, 'AUX 3'),
    ],
    isFreezeProtectionOn: false,
    unattributedDelay: null,
    hasChemistryAlarm: false,
    hasHeatPump: false,
    hasDualSetpoints: false,
    hasSharedEquipment: true,
    hasLightShows: false,
    hasEquipmentReadings: false,
    ...changes,
  };
}

export function updateCircuit(
  state: ControllerState,
  circuitId: number,
  changes: Partial<Circuit>,
): ControllerState {
  const circuits = state.circuits.map((circuit) =>
    circuit.controllerId === circuitId ? { ...circuit, ...changes } : circuit,
  );
  return { ...state, circuits };
}
