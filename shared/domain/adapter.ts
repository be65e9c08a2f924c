import { z } from 'zod';

export const adapterTypeSchema = z.enum(['screenlogic', 'njspc']);
export type AdapterType = z.infer<typeof adapterTypeSchema>;

export const connectionPathSchema = z.enum(['local', 'remote']);
export type ConnectionPath = z.infer<typeof connectionPathSchema>;

export const adapterCapabilitiesSchema = z.object({
  hasRemoteAccess: z.boolean(),
  /** False when `adapterId` is derived from the model and circuit list, which an owner can change. */
  hasPermanentId: z.boolean(),
  canEditSchedules: z.boolean(),
  /** False when the adapter's host applies a schedule's heat fields, so they work only while it runs. */
  runsScheduleHeatOnController: z.boolean(),
  canSetClock: z.boolean(),
});
export type AdapterCapabilities = z.infer<typeof adapterCapabilitiesSchema>;

export const adapterInfoSchema = z.object({
  adapterType: adapterTypeSchema,
  /** The MAC address of a ScreenLogic adapter; a fingerprint of the model and circuit list for njsPC. */
  adapterId: z.string(),
  capabilities: adapterCapabilitiesSchema,
});
export type AdapterInfo = z.infer<typeof adapterInfoSchema>;

export interface DiscoveredAdapter {
  adapterType: AdapterType;
  host: string;
  port: number;
  /** A ScreenLogic system name such as "Pentair: 01-23-45", or a DNS-SD instance name. */
  name: string | null;
}
