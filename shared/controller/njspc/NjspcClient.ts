import { describeAdapter, type AdapterInfo } from '../../domain/adapter';
import type { EggTimer } from '../../domain/circuits/eggTimer';
import type { Command } from '../../domain/command';
import type { ControllerSnapshot } from '../../domain/controllerState';
import type { ChemistryAlarm } from '../../domain/equipment/chemistry';
import type { ChlorinatorSettings, ReportedChlorinatorSettings } from '../../domain/equipment/chlorinator';
import type { EquipmentReadings } from '../../domain/equipment/equipmentReadings';
import type { LightShow } from '../../domain/lightShow';
import type { ScheduleDefinition, ScheduleList } from '../../domain/schedules/schedule';
import { findSchedule } from '../../domain/schedules/scheduleComparison';
import { hasFreeSlot } from '../../domain/schedules/scheduleValidation';
import type { ControllerClock, WallClockTime } from '../../domain/time/wallClockTime';
import { toChlorinatorSettings } from '../chlorinatorStatus';
import type { ControllerClient } from '../ControllerClient';
import { ControllerError } from '../ControllerError';
import { readClock, writeClock } from './clock';
import { writeEggTimer } from './eggTimer';
import { buildChlorinatorBody, buildEquipmentReadings, getChlorinatorStatus } from './equipment';
import type { HttpSession } from './HttpSession';
import type { LivenessMonitor } from './LivenessMonitor';
import { RecentWrites } from './RecentWrites';
import { anyResponseSchema, createdScheduleSchema, type NjspcScheduleOptions } from './responses';
import { buildScheduleBody, buildScheduleList } from './schedules';
import { findIntelliBriteCircuit, getUnit } from './snapshot';
import { awaitPreflight, type Poll, type StateReader } from './StateReader';
import { writeCommand } from './writeCommand';

const SCHEDULE_PATH = '/config/schedule';

/** A theme sent to this group also switches its lights on. */
const COLOR_LIGHT_GROUP_ID = 192;

interface ScheduleContext {
  list: ScheduleList;
  options: NjspcScheduleOptions;
}

/** The ControllerClient for nodejs-poolController's HTTP API. */
export class NjspcClient implements ControllerClient {
  readonly adapter: AdapterInfo;
  private readonly recentWrites = new RecentWrites();

  constructor(
    private readonly session: HttpSession,
    private readonly reader: StateReader,
    private readonly liveness: LivenessMonitor,
    { adapterId }: Poll,
  ) {
    this.adapter = describeAdapter('njspc', adapterId);
  }

  hasHeardController(): boolean {
    return this.reader.hasHeardController();
  }

  setEventListener(): void {
    // This client has no unsolicited events: polls report every change and failure.
  }

  close(): void {
    this.session.close();
  }

  readSnapshot(): Promise<ControllerSnapshot> {
    return this.pollSnapshot(false);
  }

  reloadSnapshot(): Promise<ControllerSnapshot> {
    return this.pollSnapshot(true);
  }

  /** After a write, waits until njsPC has had the time to read the slot back from a live controller. */
  async listSchedules(): Promise<ScheduleList> {
    const delayMs = this.liveness.getReadBackDelayMs();
    if (delayMs > 0) {
      await this.session.wait(delayMs);
    }
    const { list } = await this.readScheduleContext();
    this.liveness.assertLiveSinceScheduleWrite();
    return list;
  }

  async readClock(): Promise<ControllerClock> {
    return readClock(this.session, await this.reader.readLoadedState());
  }

  async readEquipment(): Promise<EquipmentReadings> {
    const { state } = await this.reader.poll();
    const snapshot = await this.reader.buildSnapshot(state, false);
    return buildEquipmentReadings(state, snapshot.status === 'ready' ? snapshot.bodies : []);
  }

  async readChemistryAlarms(): Promise<ChemistryAlarm[]> {
    return (await this.readEquipment()).chemistryAlarms;
  }

  async readChlorinatorSettings(): Promise<ReportedChlorinatorSettings> {
    return toChlorinatorSettings(getChlorinatorStatus(await this.reader.readLoadedState()));
  }

  readHistory(): Promise<never> {
    return Promise.reject(new ControllerError('notSupportedByAdapter', 'njsPC keeps no history'));
  }

  async writeCommand(command: Command): Promise<void> {
    await this.recentWrites.trackWrite(command, this.reader.getLatestState(), () =>
      writeCommand(this.session, this.reader, command),
    );
  }

  async addSchedule(definition: ScheduleDefinition): Promise<{ scheduleId: number; isFilled: boolean }> {
    if (definition.kind === 'runOnce') {
      throw new ControllerError(
        'notSupportedByAdapter',
        "njsPC does not send a run-once record's heat fields",
      );
    }
    const { list, options } = await this.prepareScheduleWrite();
    if (!hasFreeSlot(list)) {
      throw new ControllerError('scheduleSlotsFull', `All ${list.totalSlotCount} schedule slots are used`);
    }
    const body = buildScheduleBody(definition, options, getUnit(this.reader.getLatestState()));
    const { id } = await this.trackScheduleWrite(
      this.session.write('PUT', SCHEDULE_PATH, body, createdScheduleSchema),
    );
    return { scheduleId: id, isFilled: true };
  }

  async updateSchedule(scheduleId: number, definition: ScheduleDefinition): Promise<void> {
    const { list, options } = await this.prepareScheduleWrite();
    assertEditableSlot(list, scheduleId);
    const body = {
      id: scheduleId,
      ...buildScheduleBody(definition, options, getUnit(this.reader.getLatestState())),
    };
    await this.trackScheduleWrite(this.session.write('PUT', SCHEDULE_PATH, body, anyResponseSchema));
  }

  async deleteSchedule(scheduleId: number): Promise<void> {
    assertEditableSlot((await this.prepareScheduleWrite()).list, scheduleId);
    await this.trackScheduleWrite(
      this.session.write('DELETE', SCHEDULE_PATH, { id: scheduleId }, anyResponseSchema),
    );
  }

  writeEggTimer(circuitId: number, eggTimer: EggTimer): Promise<void> {
    return this.trackScheduleWrite(writeEggTimer(this.session, circuitId, eggTimer));
  }

  async writeClock({ time }: { time: WallClockTime }): Promise<void> {
    await writeClock(this.session, time);
  }

  async startLightShow(lightShow: LightShow): Promise<void> {
    const state = this.reader.getLatestState();
    const lights =
      state.lightGroups.find(({ id }) => id === COLOR_LIGHT_GROUP_ID) ?? findIntelliBriteCircuit(state);
    if (!lights) {
      throw new ControllerError('notSupportedByAdapter', 'njsPC lists no colour lights');
    }
    await this.session.write(
      'PUT',
      '/state/circuit/setTheme',
      { id: lights.id, theme: lightShow },
      anyResponseSchema,
    );
  }

  async cancelDelays(): Promise<void> {
    await this.session.write('PUT', '/state/cancelDelay', {}, anyResponseSchema);
  }

  async writeChlorinator(settings: ChlorinatorSettings): Promise<void> {
    const body = buildChlorinatorBody(settings, this.reader.getLatestState());
    await this.session.write('PUT', '/state/chlorinator', body, anyResponseSchema);
  }

  async writePumpPreset(): Promise<void> {
    throw new ControllerError('notSupportedByAdapter', 'canSetPumpSpeeds is false for njsPC');
  }

  private async pollSnapshot(shouldReloadConfig: boolean): Promise<ControllerSnapshot> {
    const { state } = await this.reader.poll();
    this.liveness.assertLive();
    return this.reader.buildSnapshot(this.recentWrites.omitUnverifiedValues(state), shouldReloadConfig);
  }

  private async readScheduleContext(): Promise<ScheduleContext> {
    const state = await this.reader.readLoadedState();
    const options = await this.reader.readScheduleOptions();
    return { options, list: buildScheduleList(options, state.model ?? '', getUnit(state)) };
  }

  /** njsPC keeps listing a schedule write that a silent controller missed, even once it is heard again. */
  private async prepareScheduleWrite(): Promise<ScheduleContext> {
    await awaitPreflight(this.reader.waitForNextMessage());
    return awaitPreflight(this.readScheduleContext());
  }

  /** Records a failed write too, because njsPC may have applied it. */
  private trackScheduleWrite<T>(write: Promise<T>): Promise<T> {
    return write.finally(() => this.liveness.recordScheduleWrite());
  }
}

/** njsPC accepts a write to an empty slot, and replaces an egg timer that has the id. */
function assertEditableSlot(list: ScheduleList, scheduleId: number): void {
  const schedule = findSchedule(list, scheduleId);
  if (!schedule) {
    throw new ControllerError('scheduleNotFound', `scheduleId ${scheduleId} is not on this controller`);
  }
  if (schedule.readOnly) {
    throw new ControllerError('scheduleReadOnly', `scheduleId ${scheduleId} has kind ${schedule.kind}`);
  }
}
