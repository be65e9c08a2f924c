import type { Unsubscribe } from '@/services/Platform';
import { subscribeToReady } from '@/services/subscribeToReady';
import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { CONFIRMATION_TIMEOUT_MS } from '@shared/controller/CommandQueue';
import { POLL_INTERVAL_MS, type ControllerConnection } from '@shared/controller/ControllerConnection';
import {
  ControllerError,
  toControllerError,
  type ControllerErrorCode,
} from '@shared/controller/ControllerError';
import { StatusPoller } from '@shared/controller/StatusPoller';
import { sleep } from '@shared/async/timeout';
import type { EquipmentReadings } from '@shared/domain/equipment';
import { omitUnreadDevices } from '@shared/domain/equipmentRules';
import { createStore } from 'zustand/vanilla';

const CONFIRMATION_POLL_INTERVAL_MS = 1_000;

/** Both are null until the first read has ended. */
export interface EquipmentState {
  readings: EquipmentReadings | null;
  errorCode: ControllerErrorCode | null;
}

const UNREAD_STATE: EquipmentState = { readings: null, errorCode: null };

/** Reads the pumps, the chlorinator, the chemistry and the delays, but only for a screen that shows them. */
export class EquipmentService {
  readonly store = createStore<EquipmentState>(() => UNREAD_STATE);
  private poller: StatusPoller | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
  ) {
    subscribeToReady(controller, () => void this.refresh());
  }

  /** Polls until the returned function is called, and pauses in the background. */
  startPolling(): Unsubscribe {
    const poller = new StatusPoller(() => this.refresh(), POLL_INTERVAL_MS);
    this.poller = poller;
    this.store.setState(UNREAD_STATE);
    void this.refresh();
    return () => {
      poller.stop();
      this.poller = null;
    };
  }

  /** Has no effect unless polling. Never rejects: `store` reports a failure, and the connection stays open. */
  async refresh(): Promise<void> {
    if (!this.poller || !this.controller.isReady() || !this.context.platform.appState.isForeground()) {
      return;
    }
    try {
      const readings = await this.controller.read((reader) => reader.readEquipment());
      replaceIfChanged(this.store, { readings: omitUnreadDevices(readings), errorCode: null });
    } catch (error) {
      replaceIfChanged(this.store, {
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
      if (!this.poller || this.store.getState().readings?.activeDelays.length === 0) {
        return;
      }
    }
    throw new ControllerError('notConfirmed', `A delay was still active after ${CONFIRMATION_TIMEOUT_MS} ms`);
  }
}
