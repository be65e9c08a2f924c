import { z } from 'zod';
import { findCircuit, heatModeSchema, type ControllerState, type ReportedHeatMode } from '../controllerState';
import { MINUTE_MS } from '../time/timeUnits';
import { isSpaStopped, type Spa } from './spa';

/** A write that was not confirmed can still take effect for this long. */
const APPLY_TIMEOUT_MS = 60_000;

/** Records that a warm-up changed the spa's heat mode from Off to `heatMode`. */
export const heatOverrideSchema = z.object({
  heatMode: heatModeSchema,
  /** Epoch milliseconds. */
  requestedAt: z.number(),
  isApplied: z.boolean(),
  /** The spa's egg timer was already running at `requestedAt`. */
  wasSpaOn: z.boolean().optional(),
});
export type HeatOverride = z.infer<typeof heatOverrideSchema>;

/** Returns null once `reportedMode` shows that the write had no effect or that the owner chose another mode. */
export function updateHeatOverride(
  override: HeatOverride,
  reportedMode: ReportedHeatMode | null,
  now: number,
): HeatOverride | null {
  if (reportedMode === null) {
    return override;
  }
  if (reportedMode === override.heatMode) {
    return override.isApplied ? override : { ...override, isApplied: true };
  }
  const canStillApply =
    !override.isApplied && reportedMode === 'off' && now - override.requestedAt < APPLY_TIMEOUT_MS;
  return canStillApply ? override : null;
}

/** True when the spa is off, and its egg timer has had the time to end the run that `override` belongs to. */
export function isEndedByTimer(
  override: HeatOverride,
  spa: Spa,
  state: ControllerState,
  now: number,
): boolean {
  const eggTimerMs = (findCircuit(state, spa.circuitId)?.eggTimerMinutes ?? Infinity) * MINUTE_MS;
  const mayHaveExpired = override.wasSpaOn === true || now - override.requestedAt >= eggTimerMs;
  return override.isApplied && mayHaveExpired && isSpaStopped(spa.circuitId, state);
}
