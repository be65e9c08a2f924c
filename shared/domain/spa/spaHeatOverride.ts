import { z } from 'zod';
import { heatModeSchema, type ReportedHeatMode } from '../controllerState';

/** A write that was not confirmed can still take effect for this long. */
const APPLY_TIMEOUT_MS = 60_000;

/** Records that a warm-up changed the spa's heat mode from Off to `heatMode`. */
export const heatOverrideSchema = z.object({
  heatMode: heatModeSchema,
  /** Epoch milliseconds. */
  requestedAt: z.number(),
  isApplied: z.boolean(),
});
export type HeatOverride = z.infer<typeof heatOverrideSchema>;

/** Returns null once `reportedMode` shows that the write had no effect or that the owner chose another mode. */
export function updateHeatOverride(
  override: HeatOverride,
  reportedMode: ReportedHeatMode,
  now: number,
): HeatOverride | null {
  if (reportedMode === override.heatMode) {
    return override.isApplied ? override : { ...override, isApplied: true };
  }
  const canStillApply =
    !override.isApplied && reportedMode === 'off' && now - override.requestedAt < APPLY_TIMEOUT_MS;
  return canStillApply ? override : null;
}
