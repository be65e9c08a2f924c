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
  /** Keyed by the hash of the relay token, so that `admitRequest` needs no database query. */
  private readonly entries = new Map<string, Entry>();
  private openingCount = 0;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly idleTimeoutMs: number,
  ) {}

  /**
   * Runs `authenticate`, or throws 'overloaded' when `tokenHash` has no connection and none can open now. Such a
   * request counts as an opening from its arrival, so a burst is refused before it queues for the database.
   */
  async admitRequest<Result>(tokenHash: string, authenticate: () => Promise<Result>): Promise<Result> {
    if (this.entries.has(tokenHash)) {
      return authenticate();
    }
    if (this.openingCount >= MAX_OPENING_COUNT) {
      const message = `${MAX_OPENING_COUNT} adapter connections are already opening`;
      throw new ApiError('overloaded', message, { retryAfterSeconds: 1 });
    }
    return this.countOpening(authenticate());
  }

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
      if (entry.requestCount === 0 && this.entries.get(link.tokenHash) === entry) {
        entry.idleTimer = setTimeout(() => this.close(link.tokenHash), this.idleTimeoutMs);
      }
    }
  }

  /** Drops the link's unwritten commands and closes its socket. */
  close(tokenHash: string): void {
    const entry = this.entries.get(tokenHash);
    this.entries.delete(tokenHash);
    clearTimeout(entry?.idleTimer);
    entry?.connection.controller.stop();
  }

  closeAll(): void {
    [...this.entries.keys()].forEach((tokenHash) => this.close(tokenHash));
  }

  private getEntry({ tokenHash, credentialsVersion }: LinkRow): Entry {
    const existingEntry = this.entries.get(tokenHash);
    if (existingEntry && existingEntry.credentialsVersion >= credentialsVersion) {
      return existingEntry;
    }
    this.close(tokenHash);
    const entry = {
      connection: this.openConnection(tokenHash),
      credentialsVersion,
      requestCount: 0,
    };
    this.entries.set(tokenHash, entry);
    return entry;
  }

  private openConnection(tokenHash: string): LinkConnection {
    const connection = new LinkConnection(tokenHash, this.dependencies);
    const deadline = performance.now() + OPENING_TIMEOUT_MS;
    void this.countOpening(waitWithDeadline(deadline, connection.controller.waitForAttempt()));
    return connection;
  }

  private countOpening<Result>(step: Promise<Result>): Promise<Result> {
    this.openingCount += 1;
    return step.finally(() => (this.openingCount -= 1));
  }
}
