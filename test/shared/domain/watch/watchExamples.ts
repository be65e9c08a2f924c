import type { Body, Circuit, ControllerState } from '@shared/domain/controllerState';
import type { WatchSettings } from '@shared/domain/watch/watchState';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads one of the JSON examples that the Swift tests read too. */
export function readWatchExample(name) {
  const directory = path.join(__dirname, '../../../../targets/WatchCoreTests/Examples');
  return JSON.parse(readFileSync(path.join(directory, `${name}.json`), 'utf8'));
}

export const EXAMPLE_TIME = 1_800_000_000_000;

function createCircuit(controllerId, controllerName, circuitFunction, isOn = false): Circuit {
  const flags = { isDelayed: false, isHidden: false, isColorLight: false, isCleaner: false };
  return { controllerId, controllerName, function: circuitFunction, isOn, eggTimerMinutes: null, ...flags };
}

const pool: Body = {
  kind: 'pool',
  circuitId: 505,
  isCirculating: true,
  currentTemp: 79,
  lastTemp: 79,
  targetTemp: 82,
  minTarget: 81,
  maxTarget: 83,
  heatMode: 'solar',
  supportedHeatModes: ['off', 'heater', 'solarPreferred', 'solar'],
  heating: true,
  heatSource: 'heater',
};

const spa: Body = {
  kind: 'spa',
  circuitId: 500,
  isCirculating: false,
  currentTemp: null,
  lastTemp: 94,
  targetTemp: 102,
  minTarget: 100,
  maxTarget: 106,
  heatMode: 'heater',
  supportedHeatModes: ['off', 'heater'],
  heating: false,
  heatSource: null,
};

/** With EXAMPLE_SETTINGS and EXAMPLE_TIME, the input that produces the example "state". */
export const EXAMPLE_STATE: ControllerState = {
  model: 'EasyTouch2 8',
  controllerUnits: 'F',
  airTemp: 71,
  bodies: [pool, spa],
  circuits: [
    createCircuit(500, 'Spa', 'spa'),
    createCircuit(501, 'Jets', 'jets'),
    createCircuit(502, 'Aux 3', 'generic'),
    createCircuit(503, 'Pool Light', 'light'),
    createCircuit(504, 'Cleaner', 'generic'),
    createCircuit(505, 'Pool', 'pool', true),
  ],
  isFreezeProtectionOn: false,
  hasHeatPump: false,
  hasDualSetpoints: false,
  hasSharedEquipment: true,
  hasLightShows: false,
  hasEquipmentReadings: false,
};

export const EXAMPLE_SETTINGS: WatchSettings = {
  circuitSettings: {
    controls: { '502': { alias: 'Waterfall', showOnWatch: true } },
    spaJetsCircuitIds: null,
    poolLightsCircuitIds: null,
  },
  units: 'controller',
  language: 'en',
};
