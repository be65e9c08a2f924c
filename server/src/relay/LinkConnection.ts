import type { Logger } from 'pino';
import { SerialQueue } from '../../../shared/async/SerialQueue';
import { ControllerConnection, POLL_INTERVAL_MS } from '../../../shared/controller/ControllerConnection';
import { ControllerError } from '../../../shared/controller/ControllerError';
import type { OpenedPath } from '../../../shared/controller/ReconnectingClient';
import { waitWithDeadline } from '../../../shared/async/timeout';
import type { ControllerSnapshot } from '../../../shared/domain/controllerState';
import {
  buildWatchState,
  type WatchSettings,
  type WatchState,
} from '../../../shared/domain/watch/watchState';
import type { LinkRepository, LinkRow } from '../watch-link/LinkRepository';
import type { OpenAdapter } from './adapterAccess';

/** A snapshot older than this has missed a poll, so the socket may be open but silent. */
const MAX_SNAPSHOT_AGE_MS = POLL_INTERVAL_MS + 1_500;

export interface ConnectionDependencies {
  links: LinkRepository;
  openAdapter: OpenAdapter;
  logger: Logger;
}

/** The adapter connection of one link. Pushes and polls keep its snapshot current. */
export class LinkConnection {
  readonly controller: ControllerConnection;
  /** Makes the checks of concurrent commands finish in the order in which the database applied them. */
  readonly checkQueue = new SerialQueue();
  /** `performance.now()` at the latest snapshot. */
  private snapshotReceivedAt = 0;
  private decrypted: { envelope: string; settings: WatchSettings } | null = null;

  constructor(
    private readonly tokenHash: string,
    private readonly dependencies: ConnectionDependencies,
  ) {
    this.controller = new ControllerConnection({
      openClient: (signal) => this.openClient(signal),
      shouldRetry: ({ code }) => code !== 'passwordRejected' && code !== 'unsupportedSystem',
    });
    this.controller.events.on('snapshot', () => (this.snapshotReceivedAt = performance.now()));
    this.controller.start();
  }

  /** Decrypts the settings of `link` only when they differ from those of the previous request. */
  getSettings(link: LinkRow): WatchSettings {
    const envelope = link.encryptedSettings;
    if (this.decrypted?.envelope !== envelope) {
      this.decrypted = { envelope, settings: this.dependencies.links.decryptSettings(link) };
    }
    return this.decrypted.settings;
  }

  /** Resolves when the snapshot is current, the connection has failed or `performance.now()` reaches `deadline`. */
  async waitForCurrentSnapshot(deadline: number): Promise<void> {
    if (!this.getCurrentSnapshot()) {
      await waitWithDeadline(deadline, this.refreshSnapshot());
    }
  }

  /** Has status 'offline' and no readings unless the snapshot is current. */
  buildState(settings: WatchSettings): WatchState {
    const snapshot = this.getCurrentSnapshot();
    return buildWatchState({
      status: snapshot?.status ?? 'offline',
      state: snapshot?.status === 'ready' ? snapshot : null,
      fetchedAt: Date.now() - Math.round(performance.now() - this.snapshotReceivedAt),
      settings,
    });
  }

  private getCurrentSnapshot(): ControllerSnapshot | null {
    const isCurrent = performance.now() - this.snapshotReceivedAt <= MAX_SNAPSHOT_AGE_MS;
    return isCurrent ? this.controller.getSnapshot() : null;
  }

  private async refreshSnapshot(): Promise<void> {
    if (this.controller.getSnapshot()) {
      // A failed read starts a reconnection, which is awaited below.
      await this.controller.reloadSnapshot().catch(() => undefined);
    }
    await this.controller.waitForAttempt();
  }

  /** Reads the link for each attempt, so a revoked or rejected password is not sent again by any instance. */
  private async openClient(signal: AbortSignal): Promise<OpenedPath> {
    const { links, openAdapter, logger } = this.dependencies;
    const link = await links.findByTokenHash(this.tokenHash);
    if (!link) {
      throw new ControllerError('cancelled', 'The link is revoked');
    }
    if (link.isPasswordRejected) {
      throw new ControllerError('passwordRejected', 'The adapter has rejected the stored password');
    }
    try {
      return { ...(await openAdapter(links.decryptCredentials(link), signal)), path: 'remote' };
    } catch (thrown) {
      if (thrown instanceof ControllerError && thrown.code === 'passwordRejected') {
        await links
          .recordPasswordRejection(link)
          .catch((error: unknown) =>
            logger.error({ error, linkId: link.id }, 'A rejection was not recorded'),
          );
      }
      throw thrown;
    }
  }
}
