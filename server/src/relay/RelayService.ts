import type { Logger } from 'pino';
import { ControllerError } from '../../../shared/controller/ControllerError';
import { executeWatchCommand } from '../../../shared/controller/executeWatchCommand';
import { getCommandKey, type Command } from '../../../shared/domain/command';
import type { RelayCommand, WatchCommandReply } from '../../../shared/domain/watch/watchCommand';
import type { WatchState } from '../../../shared/domain/watch/watchState';
import { hashToken } from '../crypto/tokens';
import { ApiError, toApiError } from '../http/ApiError';
import { createMemoryCounters } from '../http/RateLimit';
import type { LinkRepository, LinkRow } from '../watch-link/LinkRepository';
import { toAdapterApiError } from './adapterAccess';
import type { ConnectionPool } from './ConnectionPool';
import type { LinkConnection } from './LinkConnection';

/** The watch expects its reply within 8 s. */
const STATE_TIMEOUT_MS = 7_500;

/** The last contact is written at most this often, rather than for each poll. */
const CONTACT_RESOLUTION_MS = 60_000;

export interface CommandRequest {
  command: RelayCommand;
  receivedAt: number;
  isClientConnected(): boolean;
}

/** Serves a relay token. Each `receivedAt` is `performance.now()` at the start of the request. */
export class RelayService {
  private readonly getRequestCounter = createMemoryCounters({
    name: 'requestsByLink',
    maxCount: 120,
    windowSeconds: 60,
  });

  constructor(
    private readonly links: LinkRepository,
    private readonly connections: ConnectionPool,
    private readonly logger: Logger,
  ) {}

  /** Never cached, so a revocation applies to the next request on every instance. */
  async authenticate(relayToken: string): Promise<LinkRow> {
    const tokenHash = hashToken(relayToken);
    const link = requireLink(
      await this.connections.admitRequest(tokenHash, () => this.links.findByTokenHash(tokenHash)),
    );
    await this.getRequestCounter(link.id).consume();
    if (Date.now() - (link.lastContactAt?.getTime() ?? 0) >= CONTACT_RESOLUTION_MS) {
      this.links
        .recordContact(link.id)
        .catch((error: unknown) => this.logger.warn({ error }, 'The last contact was not recorded'));
    }
    return link;
  }

  readState(link: LinkRow, receivedAt: number): Promise<WatchState> {
    return this.connections.useConnection(link, (connection) =>
      this.readCurrentState(link, connection, receivedAt),
    );
  }

  /** Rejects only when nothing was written. */
  executeCommand(link: LinkRow, request: CommandRequest): Promise<WatchCommandReply> {
    const { sentAt, ...watchCommand } = request.command;
    return this.connections.useConnection(link, async (connection) => {
      const settings = connection.getSettings(link);
      let linkCheckError: unknown;
      const checkCommand = async (command: Command): Promise<void> => {
        const commandKey = getCommandKey(command);
        const { commandTimes } = await connection.checkQueue
          .enqueue(async () => requireLink(await this.links.recordCommand(link.id, commandKey, sentAt)))
          .catch((error: unknown) => {
            linkCheckError = error;
            throw error;
          });
        if (commandTimes[commandKey] !== sentAt) {
          throw new ControllerError('superseded', `${commandKey} has a command later than sentAt ${sentAt}`);
        }
        if (!request.isClientConnected()) {
          throw new ControllerError('cancelled', 'The client has disconnected');
        }
      };
      const result = await executeWatchCommand(watchCommand, {
        connection: connection.controller,
        circuitSettings: settings.circuitSettings,
        sentAt,
        receivedAt: request.receivedAt,
        checkCommand,
      });
      if (result.outcome !== 'notWritten') {
        return { ...result, state: connection.buildState(settings) };
      }
      if (linkCheckError) {
        throw linkCheckError;
      }
      return { ...result, state: await this.readCurrentState(link, connection, request.receivedAt) };
    });
  }

  private async readCurrentState(
    link: LinkRow,
    connection: LinkConnection,
    receivedAt: number,
  ): Promise<WatchState> {
    const settings = connection.getSettings(link);
    await connection.waitForCurrentSnapshot(receivedAt + STATE_TIMEOUT_MS);
    const state = connection.buildState(settings);
    if (state.status === 'offline') {
      throw await this.getConnectionError(link, connection);
    }
    return state;
  }

  private async getConnectionError(link: LinkRow, connection: LinkConnection): Promise<ApiError> {
    const status = connection.controller.getStatus();
    if (status.phase === 'closed') {
      requireLink(await this.links.findByTokenHash(link.tokenHash));
    }
    if (status.phase !== 'offline') {
      return toAdapterApiError('timeout');
    }
    // The attempt failed in the server itself, while reading or decrypting the link.
    if (status.error.code === 'offline' && status.error.cause) {
      return toApiError(status.error.cause);
    }
    return toAdapterApiError(status.error.code);
  }
}

function requireLink(link: LinkRow | undefined): LinkRow {
  if (!link) {
    throw new ApiError('unauthorized', 'The relay token is unknown or revoked');
  }
  return link;
}
