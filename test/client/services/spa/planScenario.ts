import type { SpaPlanDraft } from '@shared/domain/spa/spaPlanning';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT, DAY, HEAT_MODE, SCHEDULE_FLAG } from '../../../../dev/simulator/createSimulator';
import { parseWallClockMs } from '../../../shared/domain/schedules/scheduleExamples';
import type { EnvironmentOptions } from '../../../support/createTestEnvironment';
import { START_TIME_MS } from '../../../support/fixedTime';
import { advanceTimers, startServices } from '../../../support/startServices';

/** Made on Friday at 6:42 PM. It starts at 7:42 PM, and its egg timer ends it at 9:42 PM. */
export const PLAN_DRAFT: SpaPlanDraft = {
  readyMs: parseWallClockMs('2026-07-10T20:42'),
  targetTemp: 100,
  unit: 'F',
  eggTimer: 120,
  warmUpMinutes: 44,
};

export const PLAN_RECORD = {
  circuitId: CIRCUIT.spa,
  days: DAY.fri,
  startMinute: 19 * 60 + 42,
  endMinute: 21 * 60 + 42,
  flags: SCHEDULE_FLAG.runOnce | SCHEDULE_FLAG.applySetpoint,
  heatMode: HEAT_MODE.heater,
  heatSetpoint: 100,
};

const PLAN_START_AT = START_TIME_MS + 60 * MINUTE_MS;

/** A controller without schedules, whose spa has its heat off. */
export async function startWithoutPlan(options: EnvironmentOptions = {}) {
  const app = await startServices({
    simulator: { hasSchedules: false, runsSchedules: true },
    prepareEnvironment: ({ simulator }) => simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off }),
    ...options,
  });
  await advanceTimers(1_000);
  return app;
}

export async function startWithPlan(options?: EnvironmentOptions) {
  const app = await startWithoutPlan(options);
  void app.services.spaPlan.createPlan(PLAN_DRAFT);
  await advanceTimers(10_000);
  return app;
}

/** Advances to `minuteCount` minutes after the plan's start. */
export function advanceFromStart(minuteCount: number) {
  return advanceTimers(PLAN_START_AT + minuteCount * MINUTE_MS - Date.now());
}

export function getPlan(services) {
  return services.stores.spaPlan.getState().plan;
}
