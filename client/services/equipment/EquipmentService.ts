import { STEPPER_DEBOUNCE_MS, type CommandService } from '@/services/CommandService';
import type { Unsubscribe } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import type { WriteTracker } from '@/services/writes/WriteTracker';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { isInProgress } from '@/stores/writesStore';
import { POLL_INTERVAL_MS, type ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import { StatusPoller } from '@shared/controller/StatusPoller';
import type { WriteOptions } from '@shared/controller/WriteQueue';
import type { ChlorinatorChange } from '@shared/domain/equipment/chlorinator';
import { omitUnreadDevices } from '@shared/domain/equipment/equipmentReadings';
import type { PumpSpeedChange } from '@shared/domain/equipment/pump';
import { applyEquipmentWrite, type EquipmentWrite } from '@shared/domain/writes/equipmentWrite';

/** Changes the equipment's settings, and reads it only for a screen that shows it or to settle such a change. */
export class EquipmentService {
  private poller: StatusPoller | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
    private readonly commands: CommandService,
    private readonly writeTracker: WriteTracker,
  ) {}

  /** Polls until the returned function is called, and pauses in the background. */
  startPolling(): Unsubscribe {
    const poller = new StatusPoller(() => this.refresh(), POLL_INTERVAL_MS);
    this.poller = poller;
    const { equipment } = this.context.stores;
    equipment.setState(equipment.getInitialState());
    void this.refresh();
    return () => {
      poller.stop();
      this.poller = null;
    };
  }

  /** Has no effect unless polling. Never rejects: the equipment store reports a failure, and the connection stays open. */
  async refresh(): Promise<void> {
    if (this.poller) {
      await this.readEquipment();
    }
  }

  /** No status shows whether an equipment write with an unknown outcome has taken effect. */
  async settleUnknownWrites(): Promise<void> {
    if (this.writeTracker.needsReading('equipment')) {
      await this.readEquipment();
    }
  }

  async cancelDelays(): Promise<void> {
    await this.commands.sendOperation({ type: 'cancelDelays' });
    await this.refresh();
  }

  /** Includes the change in progress, which a read may not show yet and this write would otherwise undo. */
  changeChlorinator(change: ChlorinatorChange): Promise<void> {
    const record = this.context.stores.writes.getState().records.setChlorinator;
    const pendingChange =
      isInProgress(record) && record?.write.type === 'setChlorinator' ? record.write.change : {};
    const debounceMs = change.superChlorinationHours === undefined ? STEPPER_DEBOUNCE_MS : 0;
    return this.sendWrite(
      { type: 'setChlorinator', change: { ...pendingChange, ...change } },
      { debounceMs },
    );
  }

  setPumpSpeed(change: PumpSpeedChange): Promise<void> {
    return this.sendWrite({ type: 'setPumpSpeed', change });
  }

  /** Stores a confirmed value at once, so that the screen does not show the previous one until the next read. */
  private async sendWrite(write: EquipmentWrite, options?: WriteOptions): Promise<void> {
    const result = await this.commands.sendOperation(write, options);
    if (result.outcome === 'confirmed') {
      this.context.stores.equipment.setState(({ readings }) => ({
        readings: readings && applyEquipmentWrite(readings, write),
      }));
    }
    if (result.outcome === 'confirmed' || result.error.code !== 'superseded') {
      await this.refresh();
    }
  }

  private async readEquipment(): Promise<void> {
    if (!this.controller.isReady() || !this.context.platform.appState.isForeground()) {
      return;
    }
    try {
      const readings = await this.controller.read((reader) => reader.readEquipment());
      this.writeTracker.handleReading({ equipment: readings });
      replaceIfChanged(this.context.stores.equipment, {
        readings: omitUnreadDevices(readings),
        errorCode: null,
      });
    } catch (error) {
      replaceIfChanged(this.context.stores.equipment, {
        readings: null,
        errorCode: toControllerError(error, 'protocolError').code,
      });
    }
  }
}
