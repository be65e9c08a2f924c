import type { Endpoint } from '../../shared/controller/transport';
import type { ControllerWrite } from './equipment/ControllerWrite';
import type { Fault } from './faults';
import type { Timers } from './Timers';

const LATENCY_FAULT_MS = 600;

/** Values that take effect on the next connection or message when changed. */
export interface SimulatorSettings {
  macAddress: string;
  /** The remote password. When empty, the adapter expects a block of zeros. */
  password: string;
  localEndpoint: Endpoint;
  /** The endpoint that the dispatcher returns. */
  remoteEndpoint: Endpoint;
  dispatcher: Endpoint;
  njspcEndpoint: Endpoint;
  /** A TCP connect costs one round trip. */
  roundTripMs: number;
  /** From the receipt of a circuit, target or heat mode command to its effect. */
  applyDelayMs: number;
  /** From the receipt of a schedule write to its appearance in the list. */
  scheduleWriteDelayMs: number;
  /** When false, schedules and egg timers are listed but switch nothing. */
  runsSchedules: boolean;
  /** Whether the njsPC host answers a DNS-SD browse. */
  advertisesNjspc: boolean;
}

export type ScreenLogicPath = 'local' | 'remote';
export type WritePath = ScreenLogicPath | 'njspc';

/** Each `timeMs` is `Date.now()` on receipt. */
export interface ActivityLog {
  logins: { timeMs: number; path: ScreenLogicPath; hasPassword: boolean; isAccepted: boolean }[];
  subscriptions: { timeMs: number; path: ScreenLogicPath }[];
  lookups: { timeMs: number; systemName: string }[];
  /** Includes the writes that a fault made ineffective. */
  writes: (ControllerWrite & { timeMs: number; path: WritePath })[];
  /** The number of ScreenLogic requests received, by message id. */
  requestCounts: Map<number, number>;
}

/** What the parts of one simulator share. */
export interface SimulatorContext {
  settings: SimulatorSettings;
  faults: Set<Fault>;
  timers: Timers;
  log: ActivityLog;
}

export function getRoundTripMs({ settings, faults }: SimulatorContext): number {
  return settings.roundTripMs + (faults.has('latency') ? LATENCY_FAULT_MS : 0);
}

export function isLocalPathDown({ faults }: SimulatorContext): boolean {
  return faults.has('unplugged') || faults.has('localUnreachable');
}

export function getSystemName({ settings }: SimulatorContext): string {
  return `Pentair: ${settings.macAddress.slice(-8)}`;
}
