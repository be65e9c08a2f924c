import { waitWithDeadline } from '../../../shared/async/timeout';
import { ApiError } from '../http/ApiError';
import type { LinkRow } from '../watch-link/LinkRepository';
import { LinkConnection, type ConnectionDependencies } from './LinkConnection';

/** More concurrent handshakes would delay the requests of the watches that are already connected. */
const MAX_OPENING_COUNT = 100;

/** After this time a handshake no longer counts, so that adapters which never answer cannot block the others. */
const OPENING_TIMEOUT_MS = 3_000;

interface Entry {
  connection: LinkConnection;
  credentialsVersion: number;
  requestCount: number;
  idleTimer?: NodeJS.Timeout;
}

/** Holds at most one connection for each link, and closes it `idleTimeoutMs` after its last request. */
export class ConnectionPool {
  private readonly entries = new Map<string, Entry>();
  private openingCount = 0;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly idleTimeoutMs: number,
  ) {}

  /** Throws 'overloaded', without running `task`, when the link has no connection and cannot open one now. */
  async useConnection<Result>(
    link: LinkRow,
    task: (connection: LinkConnection) => Promise<Result>,
  ): Promise<Result> {
    const entry = this.getEntry(link);
    clearTimeout(entry.idleTimer);
    entry.requestCount += 1;
    try {
      return await task(entry.connection);
    } finally {
      entry.requestCount -= 1;
      if (entry.requestCount === 0 && this.entries.get(link.id) === entry) {
        entry.idleTimer = setTimeout(() => this.close(link.id), this.idleTimeoutMs);
      }
    }
  }

  /** Drops the link's unwritten commands and closes its socket. */
  close(linkId: string): void {
    const entry = this.entries.get(linkId);
    this.entries.delete(linkId);
    clearTimeout(entry?.idleTimer);
    entry?.connection.controller.stop();
  }

  closeAll(): void {
    [...this.entries.keys()].forEach((linkId) => this.close(linkId));
  }

  private getEntry({ id, credentialsVersion }: LinkRow): Entry {
    const existingEntry = this.entries.get(id);
    if (existingEntry && existingEntry.credentialsVersion >= credentialsVersion) {
      return existingEntry;
    }
    this.close(id);
    const entry = {
      connection: this.openConnection(id),
      credentialsVersion,
      requestCount: 0,
    };
    this.entries.set(id, entry);
    return entry;
  }

  private openConnection(linkId: string): LinkConnection {
    if (this.openingCount >= MAX_OPENING_COUNT) {
      const message = `${MAX_OPENING_COUNT} adapter connections are already opening`;
      throw new ApiError('overloaded', message, { retryAfterSeconds: 1 });
    }
    const connection = new LinkConnection(linkId, this.dependencies);
    this.openingCount += 1;
    void waitWithDeadline(
      performance.now() + OPENING_TIMEOUT_MS,
      connection.controller.waitForAttempt(),
    ).then(() => (this.openingCount -= 1));
    return connection;
  }
}
