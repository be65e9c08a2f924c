import type { ScheduleDefinition } from '@shared/domain/schedules/schedule';
import { CIRCUIT, DAY } from '../../../../dev/simulator/createSimulator';
import { buildDefinition } from '../../../shared/domain/schedules/scheduleExamples';
import type { EnvironmentOptions } from '../../../support/createTestEnvironment';
import { advanceTimers, startServices } from '../../../support/startServices';

/** Longer than a failed save and the recovery that follows it. */
export const SETTLE_TIME_MS = 70_000;

/** The simulator's record for `buildRequest()`. */
export const LIGHT_RECORD = {
  circuitId: CIRCUIT.poolLight,
  days: DAY.fri | DAY.sat,
  startMinute: 19 * 60,
  endMinute: 23 * 60,
};

export function buildRequest(changes: Partial<ScheduleDefinition> = {}) {
  const definition = buildDefinition({ ...LIGHT_RECORD, days: ['Fri', 'Sat'], ...changes });
  return { definition, unit: 'F' as const };
}

/** Starts the services on a controller without schedules or egg timers. */
export async function startEmptyController(options: EnvironmentOptions = {}) {
  const app = await startServices({ ...options, simulator: { hasSchedules: false, ...options.simulator } });
  await advanceTimers(1_000);
  return app;
}

/** Returns an object whose `outcome` becomes 'resolved' or the error code. */
export function trackOutcome(promise: Promise<unknown>) {
  const tracker = { outcome: 'pending' };
  promise.then(
    () => (tracker.outcome = 'resolved'),
    (error) => (tracker.outcome = error.code ?? error.message),
  );
  return tracker;
}

export async function waitForOutcome(promise: Promise<unknown>) {
  const tracker = trackOutcome(promise);
  await advanceTimers(SETTLE_TIME_MS);
  return tracker.outcome;
}

export function listWriteTypes(simulator) {
  return simulator.log.writes.map(({ type }) => type);
}
