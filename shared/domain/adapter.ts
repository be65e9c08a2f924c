import { z } from 'zod';

const adapterTypeSchema = z.enum(['screenlogic', 'njspc']);
export type AdapterType = z.infer<typeof adapterTypeSchema>;

export const connectionPathSchema = z.enum(['local', 'remote']);
export type ConnectionPath = z.infer<typeof connectionPathSchema>;

export interface AdapterCapabilities {
  hasRemoteAccess: boolean;
  /** False when `adapterId` is derived from the model and circuit list, which an owner can change. */
  hasPermanentId: boolean;
  /** False when the adapter's host applies a schedule's heat fields, so they work only while it runs. */
  runsScheduleHeatOnController: boolean;
  hasHistory: boolean;
  reportsLightShowProgress: boolean;
  canSetPumpSpeeds: boolean;
}

const CAPABILITIES: Record<AdapterType, AdapterCapabilities> = {
  screenlogic: {
    hasRemoteAccess: true,
    hasPermanentId: true,
    runsScheduleHeatOnController: true,
    hasHistory: true,
    reportsLightShowProgress: true,
    canSetPumpSpeeds: true,
  },
  njspc: {
    hasRemoteAccess: false,
    hasPermanentId: false,
    runsScheduleHeatOnController: false,
    hasHistory: false,
    reportsLightShowProgress: false,
    // Its pump write replaces the pump's whole configuration.
    canSetPumpSpeeds: false,
  },
};

export interface AdapterInfo {
  adapterType: AdapterType;
  /** The MAC address of a ScreenLogic adapter; a fingerprint of the model and circuit list for njsPC. */
  adapterId: string;
  capabilities: AdapterCapabilities;
}

export function describeAdapter(adapterType: AdapterType, adapterId: string): AdapterInfo {
  return { adapterType, adapterId, capabilities: CAPABILITIES[adapterType] };
}

/** Ignores stored capabilities, so that adding or removing one never invalidates a saved controller. */
export const adapterInfoSchema = z
  .object({ adapterType: adapterTypeSchema, adapterId: z.string() })
  .transform(({ adapterType, adapterId }) => describeAdapter(adapterType, adapterId));

export interface DiscoveredAdapter {
  adapterType: AdapterType;
  host: string;
  port: number;
  /** A ScreenLogic system name such as "Pentair: 01-23-45", or a DNS-SD instance name. */
  name: string | null;
}
