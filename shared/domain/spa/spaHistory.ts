import { z } from 'zod';
import { mayBeDelayed } from '../circuits/delays';
import { hasKnownTarget, heatSourceSchema, type HeatSource } from '../controllerState';
import { isContinuous, type StateObservation } from '../observation';
import type { TemperatureUnit } from '../temperature';
import { MINUTE_MS } from '../time/timeUnits';
import { getAverageRate, hasStalled, heatingRunSchema, type HeatingRun } from './heatingRate';
import { findSpa, type SpaWithTarget } from './spa';

/** After the spa starts to circulate, the sensor reads the water left in the pipes for this long. */
export const PIPE_FLUSH_MS = 2 * MINUTE_MS;

/** After a longer gap, a spa that is on counts as started again. */
const MAX_SESSION_GAP_MS = 180 * MINUTE_MS;

/** A thermostat lets the water fall this far below the target before it heats again. */
const THERMOSTAT_BAND: Record<TemperatureUnit, number> = { F: 2, C: 1 };

/** A period of uninterrupted circulation. Temperatures are in the controller's unit. */
const sessionSchema = z.object({
  /** Epoch milliseconds at which the app first saw the spa circulate. */
  startedAt: z.number(),
  isStartSeen: z.boolean(),
  /** The lowest reading of this warm-up, from which progress counts. */
  lowestTemp: z.number().nullable(),
  /** The target that the water has reached and is holding. */
  reachedTarget: z.number().nullable(),
  run: heatingRunSchema.nullable(),
});
export type SpaSession = z.infer<typeof sessionSchema>;

export const spaHistorySchema = z.object({
  /** °F an hour. */
  rates: z.partialRecord(heatSourceSchema, z.number().positive()),
  session: sessionSchema.nullable(),
});
export type SpaHistory = z.infer<typeof spaHistorySchema>;

export const EMPTY_SPA_HISTORY: SpaHistory = { rates: {}, session: null };

/** Returns `history` after `observation`. An unchanged state gives an equal result once the pipes have flushed. */
export function recordSpaObservation(history: SpaHistory, observation: StateObservation): SpaHistory {
  const { state, now } = observation;
  const spa = findSpa(state);
  if (!spa || spa.currentTemp === null || !hasKnownTarget(spa) || mayBeDelayed(state, spa.circuitId)) {
    return { ...history, session: null };
  }
  const session = resumeSession(history.session, observation);
  const isFlushing = now - session.startedAt < PIPE_FLUSH_MS;
  const reading = spa.currentTemp;
  // A spa that the app finds hot has most likely circulated for longer than the flush.
  if (isAtTarget(spa, reading, session, state.controllerUnits) && !(isFlushing && session.isStartSeen)) {
    return {
      ...history,
      session: { ...session, lowestTemp: null, reachedTarget: spa.targetTemp, run: null },
    };
  }
  if (isFlushing) {
    return { ...history, session: { ...session, reachedTarget: null } };
  }
  const source = spa.heatSource;
  const run = source && updateRun({ ...history, session }, { spa, reading, source }, observation);
  const rate = run && getAverageRate(run);
  const lowestTemp = Math.min(reading, session.lowestTemp ?? reading);
  return {
    rates: run && rate ? { ...history.rates, [run.source]: rate } : history.rates,
    session: { ...session, lowestTemp, reachedTarget: null, run },
  };
}

function resumeSession(session: SpaSession | null, observation: StateObservation): SpaSession {
  const { state, previousState, gapMs, now } = observation;
  const isSameUnit = previousState?.controllerUnits === state.controllerUnits;
  if (session && isSameUnit && gapMs >= 0 && gapMs <= MAX_SESSION_GAP_MS) {
    return session;
  }
  const isStartSeen = isContinuous(observation);
  return { startedAt: now, isStartSeen, lowestTemp: null, reachedTarget: null, run: null };
}

function isAtTarget(
  spa: SpaWithTarget,
  reading: number,
  session: SpaSession,
  unit: TemperatureUnit,
): boolean {
  const isIdle = spa.heatMode !== 'off' && spa.heating === false;
  const isHolding = isIdle || (session.reachedTarget ?? -Infinity) >= spa.targetTemp;
  return reading >= spa.targetTemp - (isHolding ? THERMOSTAT_BAND[unit] : 0);
}

interface Heating {
  spa: SpaWithTarget;
  reading: number;
  source: HeatSource;
}

function updateRun(
  { rates, session }: SpaHistory,
  heating: Heating,
  observation: StateObservation,
): HeatingRun {
  const { reading, source } = heating;
  const { state, now } = observation;
  const run = session?.run?.source === source ? session.run : null;
  // A reading near a threshold alternates between two values, so a fall of one degree is not a new sample.
  if (run && (reading === run.latest.reading || reading === run.latest.reading - 1)) {
    return run;
  }
  const isExact = run !== null && reading > run.latest.reading && isContinuous(observation);
  const sample = { at: now, reading, isExact };
  if (!run || !isSameRun(run, heating, observation)) {
    const rememberedRate = rates[source] ?? null;
    return {
      source,
      unit: state.controllerUnits,
      rememberedRate,
      first: sample,
      latest: sample,
      latestRate: null,
    };
  }
  const shouldReplaceFirst = isExact && !run.first.isExact && run.first.at === run.latest.at;
  return { ...run, first: shouldReplaceFirst ? sample : run.first, latest: sample };
}

/** False when the water may not have heated steadily since the run's latest sample. */
function isSameRun(run: HeatingRun, { spa, reading }: Heating, observation: StateObservation): boolean {
  if (reading < run.latest.reading || hasStalled(run, reading, observation.now)) {
    return false;
  }
  // During a gap the water may have reached the target, or an earlier one, and stayed there.
  const previousSpa = observation.previousState && findSpa(observation.previousState);
  const isWellBelowTarget = reading < spa.targetTemp - THERMOSTAT_BAND[run.unit];
  return isContinuous(observation) || (isWellBelowTarget && previousSpa?.targetTemp === spa.targetTemp);
}
