import { z } from 'zod';
import {
  circuitSettingsSchema,
  CONTROL_ROLES,
  type CircuitSettings,
  type ControlRole,
} from '../circuits/circuitSettings';
import {
  buildControls,
  CONTROL_CATEGORIES,
  findCircuitControl,
  isProtectingFromFreeze,
  type Control,
} from '../circuits/control';
import {
  bodyKindSchema,
  hasKnownTarget,
  heatModeSchema,
  reportedHeatModeSchema,
  type Body,
  type ControllerState,
  type ReportedHeatMode,
} from '../controllerState';
import { languageSchema } from '../language';
import { listTargetOptions } from '../target';
import {
  convertForDisplay,
  resolveDisplayUnit,
  temperatureUnitSchema,
  unitPreferenceSchema,
  type TemperatureUnit,
} from '../temperature';

/** Changes when an installed watch app can no longer read the format. A new field needs no new version. */
export const WATCH_FORMAT_VERSION = 1;

/** The owner's choices that shape the watch's state. The phone sends them to the server with the link. */
export const watchSettingsSchema = z
  .object({ circuitSettings: circuitSettingsSchema, units: unitPreferenceSchema, language: languageSchema })
  .meta({ id: 'WatchSettings' });
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

const watchControlSchema = z
  .object({
    controlId: z.string(),
    role: z.enum(CONTROL_ROLES).nullable(),
    category: z.enum(CONTROL_CATEGORIES),
    /** Null selects the translated name of `role`. */
    name: z.string().nullable(),
    isOn: z.boolean(),
    isDelayed: z.boolean(),
    /** Switching it off needs a confirmation. */
    isProtectingFromFreeze: z.boolean(),
  })
  .meta({ id: 'WatchControl' });

/** `targetTemp` is in `controllerUnit` and is the value to send; `displayTemp` is in `displayUnit`. */
const watchTargetSchema = z
  .object({ targetTemp: z.number().int(), displayTemp: z.number().int() })
  .meta({ id: 'WatchTarget' });

const heatModeLabelSchema = z.enum([...reportedHeatModeSchema.options, 'heatPumpPreferred', 'heatPump']);
type HeatModeLabel = z.infer<typeof heatModeLabelSchema>;

const watchBodySchema = z
  .object({
    kind: bodyKindSchema,
    /** Null selects the translated name of `kind`. */
    name: z.string().nullable(),
    /** In `displayUnit`. Null while the body is not circulating. */
    currentTemp: z.number().int().nullable(),
    /** In `displayUnit`. */
    lastTemp: z.number().int().nullable(),
    target: watchTargetSchema,
    /** Ascending. */
    targetOptions: z.array(watchTargetSchema),
    heatMode: reportedHeatModeSchema,
    heatModeLabel: heatModeLabelSchema,
    heatModeOptions: z.array(z.object({ heatMode: heatModeSchema, label: heatModeLabelSchema })),
    isHeating: z.boolean(),
    /** The body heats only after Spa Mode is switched on. */
    needsSpaMode: z.boolean(),
  })
  .meta({ id: 'WatchBody' });
export type WatchBody = z.infer<typeof watchBodySchema>;

const watchReadingsSchema = z
  .object({
    /** Epoch milliseconds. The watch shows the age of the readings from it. */
    fetchedAt: z.number().int(),
    controllerUnit: temperatureUnitSchema,
    displayUnit: temperatureUnitSchema,
    isFreezeProtectionOn: z.boolean(),
    bodies: z.array(watchBodySchema),
    controls: z.array(watchControlSchema),
  })
  .meta({ id: 'WatchReadings' });
export type WatchReadings = z.infer<typeof watchReadingsSchema>;

export const watchStateSchema = z
  .object({
    version: z.literal(WATCH_FORMAT_VERSION),
    /** 'offline': the phone or the relay has no connection to the controller. Only 'ready' accepts commands. */
    status: z.enum(['ready', 'synchronizing', 'service', 'offline']),
    language: languageSchema,
    /** The last known values unless `status` is 'ready'; null when there are none. */
    readings: watchReadingsSchema.nullable(),
  })
  .meta({ id: 'WatchState' });
export type WatchState = z.infer<typeof watchStateSchema>;

export interface WatchStateInput {
  status: WatchState['status'];
  /** The latest state with status 'ready'. */
  state: ControllerState | null;
  /** When `state` was read, in epoch milliseconds. */
  fetchedAt: number | null;
  settings: WatchSettings;
}

const WATCH_ROLE_ORDER: (ControlRole | null)[] = [
  'poolLights',
  'spaJets',
  'poolCirculation',
  'spaMode',
  null,
];

const HEAT_PUMP_LABELS: Partial<Record<ReportedHeatMode, HeatModeLabel>> = {
  solarPreferred: 'heatPumpPreferred',
  solar: 'heatPump',
};

export function buildWatchState({ status, state, fetchedAt, settings }: WatchStateInput): WatchState {
  return {
    version: WATCH_FORMAT_VERSION,
    status,
    language: settings.language,
    readings: state && fetchedAt !== null ? buildReadings(state, fetchedAt, settings) : null,
  };
}

/** Lists the controls that the watch shows and may switch, in tile order. */
export function listWatchControls(state: ControllerState, circuitSettings: CircuitSettings): Control[] {
  const controls = buildControls(state, circuitSettings).filter((control) => control.showOnWatch);
  return WATCH_ROLE_ORDER.flatMap((role) => controls.filter((control) => control.role === role));
}

/** The format has no unknown state or target, so it omits a control or body that has one. */
function buildReadings(state: ControllerState, fetchedAt: number, settings: WatchSettings): WatchReadings {
  const displayUnit = resolveDisplayUnit(settings.units, state.controllerUnits);
  return {
    fetchedAt,
    controllerUnit: state.controllerUnits,
    displayUnit,
    isFreezeProtectionOn: state.isFreezeProtectionOn,
    bodies: state.bodies
      .filter(hasKnownTarget)
      .map((body) => buildBody(body, state, displayUnit, settings.circuitSettings)),
    controls: listWatchControls(state, settings.circuitSettings)
      .filter(({ isOn }) => isOn !== null)
      .map((control) => ({
        controlId: control.controlId,
        role: control.role,
        category: control.category,
        name: control.customName,
        isOn: control.isOn === true,
        isDelayed: control.isDelayed,
        isProtectingFromFreeze: isProtectingFromFreeze(control, state),
      })),
  };
}

function buildBody(
  body: Body & { targetTemp: number },
  state: ControllerState,
  displayUnit: TemperatureUnit,
  circuitSettings: CircuitSettings,
): WatchBody {
  const convertToDisplayUnit = (value: number): number =>
    convertForDisplay(value, state.controllerUnits, displayUnit);
  const getLabel = (heatMode: ReportedHeatMode): HeatModeLabel =>
    state.hasHeatPump ? (HEAT_PUMP_LABELS[heatMode] ?? heatMode) : heatMode;
  // The format has no unknown heat mode, and 'other' selects none of the options.
  const heatMode = body.heatMode ?? 'other';
  const setpointControl =
    state.hasDualSetpoints && body.circuitId !== null
      ? findCircuitControl(buildControls(state, circuitSettings), body.circuitId)
      : undefined;
  return {
    kind: body.kind,
    name: setpointControl?.customName ?? null,
    currentTemp: body.currentTemp === null ? null : convertToDisplayUnit(body.currentTemp),
    lastTemp: body.lastTemp === null ? null : convertToDisplayUnit(body.lastTemp),
    target: { targetTemp: body.targetTemp, displayTemp: convertToDisplayUnit(body.targetTemp) },
    targetOptions: listTargetOptions(body, state.controllerUnits, displayUnit),
    heatMode,
    heatModeLabel: getLabel(heatMode),
    heatModeOptions: body.supportedHeatModes.map((mode) => ({ heatMode: mode, label: getLabel(mode) })),
    isHeating: body.heating === true,
    needsSpaMode: body.kind === 'spa' && body.isCirculating === false && !state.hasDualSetpoints,
  };
}
