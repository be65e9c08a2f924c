import type { Logger } from 'pino';
import { executeWatchCommand } from '../../../shared/controller/executeWatchCommand';
import type { WatchCommand, WatchCommandReply } from '../../../shared/domain/watch/watchCommand';
import type { WatchState } from '../../../shared/domain/watch/watchState';
import { ApiError, toApiError } from '../http/ApiError';
import { createMemoryRateLimit } from '../http/RateLimit';
import type { LinkRepository, LinkRow } from '../watch-link/LinkRepository';
import { toAdapterApiError } from './adapterAccess';
import type { ConnectionPool } from './ConnectionPool';
import type { LinkConnection } from './LinkConnection';

/** The watch expects its reply within 8 s. */
const STATE_TIMEOUT_MS = 7_500;

/** The last contact is written at most this often, rather than for each poll. */
const CONTACT_RESOLUTION_MS = 60_000;

/** Serves a relay token. Each `receivedAt` is `performance.now()` at the start of the request. */
export class RelayService {
  private readonly requestsByLink = createMemoryRateLimit({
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
    const link = requireLink(await this.links.findByToken(relayToken));
    await this.requestsByLink.consume(link.id);
    if (Date.now() - (link.lastContactAt?.getTime() ?? 0) >= CONTACT_RESOLUTION_MS) {
      this.links
        .recordContact(link.id)
        .catch((error: unknown) => this.logger.warn({ error }, 'The last contact was not recorded'));
    }
    return link;
  }

  readState(link: LinkRow, receivedAt: number): Promise<WatchState> {
    return this.connections.useConnection(link, async (connection) => {
      const settings = connection.getSettings(link);
      await connection.waitForCurrentSnapshot(receivedAt + STATE_TIMEOUT_MS);
      const state = connection.buildState(settings);
      if (state.status === 'offline') {
        throw await this.getConnectionError(link, connection);
      }
      return state;
    });
  }

  /** Rejects only when nothing was written. */
  executeCommand(link: LinkRow, command: WatchCommand, receivedAt: number): Promise<WatchCommandReply> {
    return this.connections.useConnection(link, async (connection) => {
      const settings = connection.getSettings(link);
      let linkCheckError: unknown;
      const result = await executeWatchCommand(command, {
        connection: connection.controller,
        circuitSettings: settings.circuitSettings,
        receivedAt,
        beforeWrite: () =>
          this.assertNotRevoked(link).catch((error: unknown) => {
            linkCheckError = error;
            throw error;
          }),
      });
      if (result.outcome === 'notWritten' && linkCheckError) {
        throw linkCheckError;
      }
      if (result.outcome === 'notWritten' && !connection.controller.getSnapshot()) {
        throw await this.getConnectionError(link, connection);
      }
      return { ...result, state: connection.buildState(settings) };
    });
  }

  private async assertNotRevoked(link: LinkRow): Promise<void> {
    requireLink(await this.links.findById(link.id));
  }

  private async getConnectionError(link: LinkRow, connection: LinkConnection): Promise<ApiError> {
    const status = connection.controller.getStatus();
    if (status.phase === 'closed') {
      await this.assertNotRevoked(link);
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
