import { ApiError } from '../http/ApiError';
import type { LinkRow } from '../watch-link/LinkRepository';
import { LinkConnection, type ConnectionDependencies } from './LinkConnection';

/** More handshakes than this would delay the commands of the watches that are already connected. */
const MAX_OPENINGS_PER_SECOND = 200;

interface Entry {
  connection: LinkConnection;
  credentialsVersion: number;
  requestCount: number;
  idleTimer?: NodeJS.Timeout;
}

/** Holds at most one connection for each link, and closes it `idleTimeoutMs` after its last request. */
export class ConnectionPool {
  private readonly entries = new Map<string, Entry>();
  /** `performance.now()` at each opening of the last second. */
  private openingTimes: number[] = [];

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
    this.admitOpening();
    this.close(id);
    const entry = {
      connection: new LinkConnection(id, this.dependencies),
      credentialsVersion,
      requestCount: 0,
    };
    this.entries.set(id, entry);
    return entry;
  }

  private admitOpening(): void {
    const now = performance.now();
    this.openingTimes = this.openingTimes.filter((time) => now - time < 1_000);
    if (this.openingTimes.length >= MAX_OPENINGS_PER_SECOND) {
      const message = `${MAX_OPENINGS_PER_SECOND} adapter connections have opened within a second`;
      throw new ApiError('overloaded', message, { retryAfterSeconds: 1 });
    }
    this.openingTimes.push(now);
  }
}
