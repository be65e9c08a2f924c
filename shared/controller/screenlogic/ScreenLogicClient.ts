import { describeAdapter, type AdapterInfo } from '../../domain/adapter';
import type { EggTimer } from '../../domain/circuits/eggTimer';
import type { Command } from '../../domain/command';
import type { ControllerSnapshot } from '../../domain/controllerState';
import type { ChemistryAlarm } from '../../domain/equipment/chemistry';
import type { ChlorinatorSettings, ReportedChlorinatorSettings } from '../../domain/equipment/chlorinator';
import type { EquipmentReadings } from '../../domain/equipment/equipmentReadings';
import type { HistoryRecords } from '../../domain/history/history';
import type { LightShow } from '../../domain/lightShow';
import type { ScheduleDefinition, ScheduleList } from '../../domain/schedules/schedule';
import type { TimeInterval } from '../../domain/time/timeInterval';
import type { ControllerClock, ValidClock } from '../../domain/time/wallClockTime';
import { toChlorinatorSettings } from '../chlorinatorStatus';
import type { ControllerClient, ControllerEvent, PumpPresetWrite } from '../ControllerClient';
import { ControllerError } from '../ControllerError';
import { decodeAlarms, readChlorinatorStatus, readEquipment } from './equipment';
import { ALARM_FLAGS_REQUEST } from './messages/chemistry';
import { createSetChlorinatorRequest } from './messages/chlorinator';
import { HistoryReader } from './HistoryReader';
import { CLOCK_REQUEST, createSetClockRequest } from './messages/clock';
import { CANCEL_DELAYS_REQUEST, createCommandRequest } from './messages/command';
import { createLightShowRequest } from './messages/lightCommand';
import { createSetPresetRequest } from './messages/pump';
import {
  createAddScheduleRequest,
  createDeleteScheduleRequest,
  createListSchedulesRequest,
  createSetEggTimerRequest,
  createSetScheduleRequest,
} from './messages/schedule';
import type { Push } from './messages/subscription';
import { buildScheduleList, buildScheduleRecord } from './schedules';
import type { Session } from './Session';
import { StateCache } from './StateCache';

/** The ControllerClient for a logged-in ScreenLogic session. */
export class ScreenLogicClient implements ControllerClient {
  readonly adapter: AdapterInfo;
  private readonly cache: StateCache;
  private readonly historyReader: HistoryReader;
  private listener: ((event: ControllerEvent) => void) | null = null;

  constructor(
    private readonly session: Session,
    macAddress: string,
  ) {
    this.adapter = describeAdapter('screenlogic', macAddress);
    this.cache = new StateCache(session);
    this.historyReader = new HistoryReader(session, () => this.cache.getInstallation().config.unit);
    session.listener = {
      onPush: (push) => this.handlePush(push),
      onFailure: (error) => {
        this.historyReader.rejectPendingRead(error);
        this.listener?.({ type: 'closed', error });
      },
    };
  }

  /** The protocol has no indicator of stale values, so a ready status counts as current. */
  hasHeardController(): boolean {
    return true;
  }

  setEventListener(listener: (event: ControllerEvent) => void): void {
    this.listener = listener;
  }

  close(): void {
    this.session.close();
    this.historyReader.rejectPendingRead(
      new ControllerError('connectionClosed', 'The client closed the connection'),
    );
  }

  readSnapshot(): Promise<ControllerSnapshot> {
    return this.cache.readSnapshot();
  }

  reloadSnapshot(): Promise<ControllerSnapshot> {
    return this.cache.reloadSnapshot();
  }

  /** Reads the configuration too, because it holds the egg timers. */
  async listSchedules(): Promise<ScheduleList> {
    const [snapshot, recurringRecords, runOnceRecords] = await Promise.all([
      this.cache.reloadSnapshot(),
      this.session.read(createListSchedulesRequest('recurring')),
      this.session.read(createListSchedulesRequest('runOnce')),
    ]);
    if (snapshot.status === 'synchronizing') {
      throw new ControllerError('notReady', 'The schedule list is incomplete while the adapter synchronizes');
    }
    return buildScheduleList(this.cache.getInstallation(), recurringRecords, runOnceRecords);
  }

  readClock(): Promise<ControllerClock> {
    return this.session.read(CLOCK_REQUEST);
  }

  readEquipment(): Promise<EquipmentReadings> {
    return readEquipment(this.session, this.cache.getInstallation());
  }

  readHistory(range: TimeInterval): Promise<HistoryRecords> {
    return this.historyReader.read(range);
  }

  async readChemistryAlarms(): Promise<ChemistryAlarm[]> {
    return decodeAlarms(await this.session.readOptional(ALARM_FLAGS_REQUEST), this.cache.getSnapshot());
  }

  async readChlorinatorSettings(): Promise<ReportedChlorinatorSettings> {
    return toChlorinatorSettings(await readChlorinatorStatus(this.session, this.cache.getInstallation()));
  }

  writeCommand(command: Command): Promise<void> {
    return this.session.write(createCommandRequest(command, (kind) => this.cache.getBodyCode(kind)));
  }

  async addSchedule({ kind }: ScheduleDefinition): Promise<{ scheduleId: number; isFilled: boolean }> {
    return {
      scheduleId: await this.session.write(createAddScheduleRequest(kind === 'runOnce' ? kind : 'recurring')),
      isFilled: false,
    };
  }

  updateSchedule(scheduleId: number, definition: ScheduleDefinition): Promise<void> {
    const record = buildScheduleRecord(scheduleId, definition, this.cache.getInstallation().config.unit);
    return this.session.write(createSetScheduleRequest(record));
  }

  deleteSchedule(scheduleId: number): Promise<void> {
    return this.session.write(createDeleteScheduleRequest(scheduleId));
  }

  writeEggTimer(circuitId: number, eggTimer: EggTimer): Promise<void> {
    return this.session.write(createSetEggTimerRequest(circuitId, eggTimer));
  }

  writeClock({ time, adjustsForDst }: Pick<ValidClock, 'time' | 'adjustsForDst'>): Promise<void> {
    return this.session.write(createSetClockRequest(time, adjustsForDst));
  }

  startLightShow(lightShow: LightShow): Promise<void> {
    return this.session.write(createLightShowRequest(lightShow));
  }

  cancelDelays(): Promise<void> {
    return this.session.write(CANCEL_DELAYS_REQUEST);
  }

  writeChlorinator(settings: ChlorinatorSettings): Promise<void> {
    return this.session.write(createSetChlorinatorRequest(settings));
  }

  writePumpPreset(preset: PumpPresetWrite): Promise<void> {
    return this.session.write(createSetPresetRequest(preset));
  }

  private handlePush(push: Push): void {
    switch (push.type) {
      case 'status':
        this.cache.setStatus(push.status);
        this.emitSnapshot();
        break;
      case 'history':
        this.historyReader.handleResponse(push.payload);
        break;
      case 'eggTimerChanged':
        this.cache.invalidateConfig();
        this.listener?.({ type: 'schedulesChanged' });
        break;
      case 'schedulesChanged':
        this.listener?.({ type: 'schedulesChanged' });
        break;
      case 'lightShowProgress':
        this.listener?.(push);
        break;
    }
  }

  /** Emits nothing while the configuration is out of date; the next poll reads it. */
  private emitSnapshot(): void {
    const snapshot = this.listener && this.cache.getSnapshot();
    if (snapshot) {
      this.listener?.({ type: 'snapshot', snapshot });
    }
  }
}
