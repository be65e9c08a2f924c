import type { CommandService } from '@/services/CommandService';
import type { Unsubscribe } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import type { WriteTracker } from '@/services/writes/WriteTracker';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { POLL_INTERVAL_MS, type ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import { StatusPoller } from '@shared/controller/StatusPoller';
import { omitUnreadDevices } from '@shared/domain/equipment/equipmentReadings';

/** Reads the pumps, the chlorinator, the chemistry and the delays, but only for a screen that shows them. */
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
    if (!this.poller || !this.controller.isReady() || !this.context.platform.appState.isForeground()) {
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

  async cancelDelays(): Promise<void> {
    await this.commands.sendOperation({ type: 'cancelDelays' });
    await this.refresh();
  }
}
