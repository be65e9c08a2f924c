import type { Stores } from '@/stores/createStores';
import { getElapsedMs, waitWithDeadline } from '@shared/async/timeout';
import type { CommandService } from '@/services/CommandService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { WatchAccessService } from '@/services/watchAccess/WatchAccessService';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { executeWatchCommand } from '@shared/controller/executeWatchCommand';
import {
  WATCH_COMMAND_EXPIRY_MS,
  type WatchCommand,
  type WatchCommandReply,
} from '@shared/domain/watch/watchCommand';
import { parseWatchRequest, type WatchContext, type WatchReply } from '@shared/domain/watch/watchMessage';
import { applyWaterReadings } from '@shared/domain/water/applyWaterReadings';
import { buildWatchState, type WatchState } from '@shared/domain/watch/watchState';
import { getWatchSettings } from './getWatchSettings';

export interface WatchDependencies {
  controller: ControllerConnection;
  commands: CommandService;
  locale: LocaleService;
  watchAccess: WatchAccessService;
}

/** Answers the watch's requests. In the background, each one opens the connection and closes it again. */
export class WatchResponder {
  constructor(
    private readonly stores: Stores,
    private readonly dependencies: WatchDependencies,
  ) {}

  /** Resolves with the reply's JSON and never rejects. */
  async respond(json: unknown, startup: Promise<void>): Promise<string> {
    const reply = await this.buildReply(json, startup).catch((error: unknown): WatchReply => {
      console.error('A watch request failed', error);
      return { error: { code: 'internalError', message: 'The phone could not handle the request' } };
    });
    return JSON.stringify(reply);
  }

  buildContext(status: WatchState['status']): WatchContext {
    const { link } = this.stores.watchAccess.getState();
    return {
      createdAt: Date.now(),
      link: link && { linkId: link.linkId, isHandedOver: link.isHandedOver },
      state: this.stores.config.getState().config ? this.buildState(status) : null,
    };
  }

  private async buildReply(json: unknown, startup: Promise<void>): Promise<WatchReply> {
    const receivedAt = performance.now();
    const parsed = parseWatchRequest(json);
    if ('error' in parsed) {
      return parsed;
    }
    await startup;
    const { request } = parsed;
    const { watchAccess } = this.dependencies;
    switch (request.type) {
      case 'getContext':
        return { result: await this.readContext(receivedAt) };
      case 'command':
        // An expired command opens no connection.
        return getElapsedMs(request.sentAt) >= WATCH_COMMAND_EXPIRY_MS
          ? { error: { code: 'expired', message: describeExpiry(request.sentAt) } }
          : { result: await this.executeCommand(request.command, request.sentAt, receivedAt) };
      case 'getRelayCredentials':
        return { result: await watchAccess.readRelayCredentials() };
      case 'acknowledgeHandover':
        await watchAccess.acknowledgeHandover(request.linkId);
        return { result: true };
    }
  }

  private readContext(receivedAt: number): Promise<WatchContext> {
    const { controller } = this.dependencies;
    return controller.keepOpenDuring(async () => {
      // A connection that takes longer could not carry a command either.
      await waitWithDeadline(receivedAt + WATCH_COMMAND_EXPIRY_MS, controller.waitForAttempt());
      return this.buildContext(this.getStatus());
    });
  }

  private executeCommand(
    command: WatchCommand,
    sentAt: number,
    receivedAt: number,
  ): Promise<WatchCommandReply> {
    const { controller, commands } = this.dependencies;
    return controller.keepOpenDuring(async () => {
      const result = await executeWatchCommand(command, {
        connection: controller,
        circuitSettings: this.stores.circuitSettings.getState(),
        sentAt,
        receivedAt,
        sendCommand: (controllerCommand, options) =>
          commands.sendCommand(controllerCommand, 'watch', options),
      });
      return { ...result, state: this.buildState(this.getStatus()) };
    });
  }

  private getStatus(): WatchState['status'] {
    return this.dependencies.controller.getSnapshot()?.status ?? 'offline';
  }

  private buildState(status: WatchState['status']): WatchState {
    const settings = getWatchSettings(this.stores, this.dependencies.locale);
    const { state, fetchedAt } = this.stores.stateCache.getState();
    const water = this.stores.water.getState();
    const bodies = state?.bodies.map((body) => applyWaterReadings(body, water.bodies[body.kind])) ?? [];
    return buildWatchState({ status, state: state && { ...state, bodies }, fetchedAt, settings });
  }
}

function describeExpiry(sentAt: number): string {
  return `sentAt ${sentAt} is not within ${WATCH_COMMAND_EXPIRY_MS} ms of the phone's time`;
}
