import { z } from 'zod';
import { findCircuit, heatSourceSchema, type HeatSource } from '../controllerState';
import { isContinuous, mayBeSameRun, type StateObservation } from '../observation';
import { PIPE_FLUSH_MS, type BodyWater } from '../water/waterReadings';
import {
  extendRun,
  getAverageRate,
  getDegreeMs,
  hasStalled,
  heatingRunSchema,
  startRun,
  THERMOSTAT_BAND,
  type HeatingRun,
} from './heatingRate';
import { findSpa, type Spa } from './spa';

/** A period of uninterrupted circulation. Times are epoch milliseconds, and temperatures in the controller's unit. */
const sessionSchema = z.object({
  /** When the app wrote the start or first saw the spa circulate. */
  startedAt: z.number(),
  /** False when the spa may have started before `startedAt`. */
  isStartSeen: z.boolean(),
  /** The spa's egg timer at `startedAt`. A later change may not apply to this session. */
  eggTimerMinutes: z.number().nullable().default(null),
  /** The lowest reading of this warm-up, from which progress counts. Null while no warm-up is being read. */
  lowestTemp: z.number().nullable(),
  /** The target that the water has reached and is holding. */
  reachedTarget: z.number().nullable(),
  /** Since when the water has been below its target with the heat enabled and no source heating. */
  heatAwaitedSince: z.number().nullable().default(null),
  run: heatingRunSchema.nullable(),
});
export type SpaSession = z.infer<typeof sessionSchema>;

/** What the app has learned about heating the spa, and the session in progress. */
export const spaHeatingSchema = z.object({
  /** °F an hour. */
  rates: z.partialRecord(heatSourceSchema, z.number().positive()),
  /** The temperature at which past warm-ups of a cold spa started. */
  usualStartTempF: z.number().nullable().default(null),
  session: sessionSchema.nullable(),
});
export type SpaHeating = z.infer<typeof spaHeatingSchema>;

export const NO_SPA_HEATING: SpaHeating = { rates: {}, usualStartTempF: null, session: null };

const NO_PROGRESS = { lowestTemp: null, reachedTarget: null, heatAwaitedSince: null, run: null };

/** A spa whose reading is its own. */
type MeasuredSpa = Spa & { currentTemp: number; targetTemp: number };

/** Returns `heating` after `observation`, which `water` must already include. */
export function recordSpaHeating(
  heating: SpaHeating,
  water: BodyWater,
  observation: StateObservation,
): SpaHeating {
  const spa = findSpa(observation.state);
  if (!spa || (spa.isCirculating === false && water.measuringUntil === null)) {
    return { ...heating, session: null };
  }
  const session = resolveSession(heating.session, spa, water, observation);
  const { currentTemp, targetTemp } = spa;
  if (water.measuringUntil !== null || currentTemp === null || targetTemp === null) {
    return { ...heating, session };
  }
  const { rates } = heating;
  const nextSession = recordProgress(session, { ...spa, currentTemp, targetTemp }, rates, observation);
  const { run } = nextSession;
  const rate = run && getAverageRate(run);
  return { ...heating, rates: run && rate ? { ...rates, [run.source]: rate } : rates, session: nextSession };
}

/** One heat source's steady rate in past warm-ups, and the temperature at which those of a cold spa started. */
export interface PastWarmUps {
  source: HeatSource;
  rateFPerHour: number;
  usualStartTempF: number | null;
}

/** A rate that the app has measured itself stays. */
export function addPastWarmUps(heating: SpaHeating, past: PastWarmUps): SpaHeating {
  const { rates, usualStartTempF, session } = heating;
  const run = session?.run?.source === past.source ? session.run : null;
  return {
    rates: { [past.source]: past.rateFPerHour, ...rates },
    usualStartTempF: past.usualStartTempF ?? usualStartTempF,
    session:
      session && run
        ? { ...session, run: { ...run, rememberedRate: run.rememberedRate ?? past.rateFPerHour } }
        : session,
  };
}

/** Returns `session` when the spa has circulated ever since, as far as the app can tell, and otherwise a new one. */
function resolveSession(
  session: SpaSession | null,
  spa: Spa,
  { measuringUntil }: BodyWater,
  observation: StateObservation,
): SpaSession {
  const { state, previousState, now } = observation;
  const isSameUnit = previousState?.controllerUnits === state.controllerUnits;
  // `water` moves the end of the flush for every start that is pending, seen or suspected.
  const hasFlushRestarted = measuringUntil === now + PIPE_FLUSH_MS && session?.startedAt !== now;
  if (session && isSameUnit && mayBeSameRun(spa.circuitId, observation) && !hasFlushRestarted) {
    return session;
  }
  return {
    startedAt: now,
    isStartSeen: !spa.isCirculating || isContinuous(observation),
    eggTimerMinutes: findCircuit(state, spa.circuitId)?.eggTimerMinutes ?? null,
    ...NO_PROGRESS,
  };
}

function recordProgress(
  session: SpaSession,
  spa: MeasuredSpa,
  rates: SpaHeating['rates'],
  observation: StateObservation,
): SpaSession {
  if (isAtTarget(session, spa, observation)) {
    return { ...session, ...NO_PROGRESS, reachedTarget: spa.targetTemp };
  }
  const { currentTemp, heatSource, heatMode } = spa;
  const run = isRunInterrupted(session, spa, observation) ? null : session.run;
  const isHeatAwaited = heatMode !== 'off' && heatSource === null;
  return {
    ...session,
    lowestTemp: Math.min(
      currentTemp,
      session.lowestTemp ?? extrapolateStartTemp(session, spa, rates, observation),
    ),
    reachedTarget: null,
    heatAwaitedSince: isHeatAwaited ? (session.heatAwaitedSince ?? observation.now) : null,
    run: heatSource && recordSample(run, { ...spa, heatSource }, rates, observation),
  };
}

/** With the phone locked at the start, the first reading comes well into the warm-up. */
function extrapolateStartTemp(
  session: SpaSession,
  { currentTemp, heatSource }: MeasuredSpa,
  rates: SpaHeating['rates'],
  { state, now }: StateObservation,
): number {
  const rate = heatSource && rates[heatSource];
  if (!rate || !session.isStartSeen || session.reachedTarget !== null) {
    return currentTemp;
  }
  return currentTemp - Math.floor((now - session.startedAt) / getDegreeMs(rate, state.controllerUnits));
}

/** Water that has reached the target stays at it while the thermostat cycles. */
function isAtTarget(session: SpaSession, spa: MeasuredSpa, observation: StateObservation): boolean {
  const { reachedTarget, heatAwaitedSince } = session;
  const isHeaterIdle = spa.heatMode !== 'off' && spa.heating === false;
  const isHeaterDue = heatAwaitedSince !== null && isContinuous(observation);
  const isHolding = reachedTarget === null ? isHeaterIdle && !isHeaterDue : reachedTarget >= spa.targetTemp;
  const toleranceDegrees = isHolding ? THERMOSTAT_BAND[observation.state.controllerUnits] : 0;
  return spa.currentTemp >= spa.targetTemp - toleranceDegrees;
}

function recordSample(
  run: HeatingRun | null,
  spa: MeasuredSpa & { heatSource: HeatSource },
  rates: SpaHeating['rates'],
  observation: StateObservation,
): HeatingRun {
  const { currentTemp: reading, heatSource: source } = spa;
  const { state, now } = observation;
  const settings = { source, unit: state.controllerUnits, rememberedRate: rates[source] ?? null };
  if (run?.source !== source) {
    return startRun({ at: now, reading, isExact: false }, settings);
  }
  // A reading near a threshold alternates between two values, but a fall across a gap may be from a restart.
  const riseDegrees = reading - run.latest.reading;
  if (riseDegrees === 0 || (riseDegrees === -1 && isContinuous(observation))) {
    return run;
  }
  const sample = { at: now, reading, isExact: riseDegrees === 1 && isContinuous(observation) };
  const isSteady = riseDegrees > 0 && !hasStalled(run, reading, now);
  return isSteady ? extendRun(run, sample) : startRun(sample, settings);
}

/** True after a gap across which the readings say nothing about the heating rate. */
function isRunInterrupted(session: SpaSession, spa: MeasuredSpa, observation: StateObservation): boolean {
  const { state, previousState, now, gapMs } = observation;
  // The thermostat may have held the water at the target, or at an earlier one.
  const isNearTarget = spa.currentTemp >= spa.targetTemp - THERMOSTAT_BAND[state.controllerUnits];
  const hasTargetChanged = (previousState && findSpa(previousState))?.targetTemp !== spa.targetTemp;
  // A short look at a spa that was already on may have shown a stale reading.
  const wasUnverified = !session.isStartSeen && now - gapMs - session.startedAt < PIPE_FLUSH_MS;
  return !isContinuous(observation) && (isNearTarget || hasTargetChanged || wasUnverified);
}
