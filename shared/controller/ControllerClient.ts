import type { AdapterInfo } from '../domain/adapter';
import type { EggTimer } from '../domain/circuits/eggTimer';
import type { Command } from '../domain/command';
import type { ControllerSnapshot } from '../domain/controllerState';
import type { ChemistryAlarm } from '../domain/equipment/chemistry';
import type { ChlorinatorSettings, ReportedChlorinatorSettings } from '../domain/equipment/chlorinator';
import type { EquipmentReadings } from '../domain/equipment/equipmentReadings';
import type { PumpUnit } from '../domain/equipment/pump';
import type { HistoryRecords } from '../domain/history/history';
import type { LightShow } from '../domain/lightShow';
import type { ScheduleDefinition, ScheduleList } from '../domain/schedules/schedule';
import type { TimeInterval } from '../domain/time/timeInterval';
import type { ControllerClock, WallClockTime } from '../domain/time/wallClockTime';
import type { ControllerError } from './ControllerError';

export type ControllerEvent =
  | { type: 'snapshot'; snapshot: ControllerSnapshot }
  | { type: 'schedulesChanged' }
  /** `fraction` is 0..1; 1 means that the lights have finished changing. */
  | { type: 'lightShowProgress'; fraction: number }
  /** The connection ended by itself. Not emitted after `close()`. */
  | { type: 'closed'; error: ControllerError };

export interface ControllerReader {
  /** May reuse the configuration (names, unit, limits) that this connection has already read. */
  readSnapshot(): Promise<ControllerSnapshot>;
  /** Reads the configuration again with the status, so `controllerUnits` and the limits are current. */
  reloadSnapshot(): Promise<ControllerSnapshot>;
  listSchedules(): Promise<ScheduleList>;
  readClock(): Promise<ControllerClock>;
  /** A refused or invalid reading becomes null; it neither rejects nor closes the connection. */
  readEquipment(): Promise<EquipmentReadings>;
  /** The alarms of `readEquipment`, in one request. */
  readChemistryAlarms(): Promise<ChemistryAlarm[]>;
  /** Rejects with 'equipmentNotInstalled' when the controller reports no chlorinator. */
  readChlorinatorSettings(): Promise<ReportedChlorinatorSettings>;
  /** `range` is up to a week of wall-clock time. Takes up to 30 s, and a failure leaves the connection open. */
  readHistory(range: TimeInterval): Promise<HistoryRecords>;
}

export interface PumpPresetWrite {
  pumpNumber: number;
  presetIndex: number;
  value: number;
  unit: PumpUnit;
}

/**
 * Each method sends one write, at once and once, and resolves on the adapter's acknowledgement of receipt.
 * ControllerConnection validates, serializes and confirms writes.
 */
export interface ControllerWriter {
  writeCommand(command: Command): Promise<void>;
  /**
   * Allocates a schedule slot. When `isFilled` is false the slot holds the adapter's default record, which is
   * a live schedule, until `updateSchedule` replaces it. Not idempotent.
   */
  addSchedule(definition: ScheduleDefinition): Promise<{ scheduleId: number; isFilled: boolean }>;
  updateSchedule(scheduleId: number, definition: ScheduleDefinition): Promise<void>;
  deleteSchedule(scheduleId: number): Promise<void>;
  /** The adapter does not check that a slot is free. */
  writeEggTimer(circuitId: number, eggTimer: EggTimer): Promise<void>;
  /** Writes `clock.time` with second 0, and `clock.adjustsForDst` as read by `readClock`. */
  writeClock(clock: { time: WallClockTime; adjustsForDst: boolean }): Promise<void>;
  startLightShow(lightShow: LightShow): Promise<void>;
  cancelDelays(): Promise<void>;
  writeChlorinator(settings: ChlorinatorSettings): Promise<void>;
  writePumpPreset(preset: PumpPresetWrite): Promise<void>;
}

/** One open connection to an adapter. Every method rejects with a ControllerError, within a bounded time. */
export interface ControllerClient extends ControllerReader, ControllerWriter {
  readonly adapter: AdapterInfo;
  /** False while this connection has no evidence that the adapter's values are current. */
  hasHeardController(): boolean;
  /** Replaces the listener for unsolicited events. */
  setEventListener(listener: (event: ControllerEvent) => void): void;
  /** Rejects outstanding requests with 'connectionClosed' and releases every socket and timer. Idempotent. */
  close(): void;
}

/** The result of a handshake, which includes the first status. */
export interface OpenedClient {
  client: ControllerClient;
  snapshot: ControllerSnapshot;
}

/** Each timeout covers the whole handshake and the first status. */
export const LOCAL_TIMEOUT_MS = 3_000;
export const REMOTE_TIMEOUT_MS = 10_000;
