import type { Unsubscribe } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { CONFIRMATION_TIMEOUT_MS } from '@shared/controller/CommandQueue';
import { POLL_INTERVAL_MS, type ControllerConnection } from '@shared/controller/ControllerConnection';
import { ControllerError, toControllerError } from '@shared/controller/ControllerError';
import { StatusPoller } from '@shared/controller/StatusPoller';
import { sleep } from '@shared/async/timeout';
import { omitUnreadDevices } from '@shared/domain/equipmentRules';

const CONFIRMATION_POLL_INTERVAL_MS = 1_000;

/** Reads the pumps, the chlorinator, the chemistry and the delays, but only for a screen that shows them. */
export class EquipmentService {
  private poller: StatusPoller | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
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

  /** Resolves when the controller reports no delay, or when polling stops. Rejects with a ControllerError. */
  async cancelDelays(): Promise<void> {
    await this.controller.write((writer) => writer.cancelDelays());
    const deadline = Date.now() + CONFIRMATION_TIMEOUT_MS;
    while (Date.now() < deadline) {
      await sleep(CONFIRMATION_POLL_INTERVAL_MS);
      await this.refresh();
      if (!this.poller || this.context.stores.equipment.getState().readings?.activeDelays.length === 0) {
        return;
      }
    }
    throw new ControllerError('notConfirmed', `A delay was still active after ${CONFIRMATION_TIMEOUT_MS} ms`);
  }
}
