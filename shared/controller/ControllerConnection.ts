import { EventEmitter } from 'eventemitter3';
import type { AdapterInfo } from '../domain/adapter';
import type { Command, PendingCommand } from '../domain/command';
import type { ControllerSnapshot, ControllerState } from '../domain/controllerState';
import { CommandQueue, type CommandOptions, type CommandResult } from './CommandQueue';
import type { ControllerClient, ControllerReader, ControllerWriter } from './ControllerClient';
import { ControllerError, toControllerError } from './ControllerError';
import {
  ReconnectingClient,
  type ConnectionStatus,
  type OpenedPath,
  type ReconnectOptions,
} from './ReconnectingClient';
import { StatusPoller } from './StatusPoller';
import { WriteQueue } from './WriteQueue';

export const POLL_INTERVAL_MS = 5_000;
const PENDING_POLL_INTERVAL_MS = 1_000;

export interface ControllerConnectionOptions extends ReconnectOptions {
  pollIntervalMs?: number;
}

export interface ConnectionEvents {
  /** For phase 'connected', emitted after the first 'snapshot'. */
  status: [status: ConnectionStatus];
  /** Every poll and push, changed or not. */
  snapshot: [snapshot: ControllerSnapshot];
  pendingCommands: [pendingCommands: PendingCommand[]];
  schedulesChanged: [];
  lightShowProgress: [fraction: number];
}

/** A connection to one controller that polls, reconnects and serializes writes. The app, relay and CLI share it. */
export class ControllerConnection {
  readonly events = new EventEmitter<ConnectionEvents>();
  private readonly reconnectingClient: ReconnectingClient;
  private readonly writeQueue = new WriteQueue();
  private readonly commandQueue: CommandQueue;
  private readonly idlePollIntervalMs: number;
  private pollIntervalMs: number;
  private poller: StatusPoller | null = null;
  private snapshot: ControllerSnapshot | null = null;
  private isStarted = false;
  private isSuspended = false;
  private runningTaskCount = 0;

  constructor(options: ControllerConnectionOptions) {
    this.idlePollIntervalMs = options.pollIntervalMs ?? POLL_INTERVAL_MS;
    this.pollIntervalMs = this.idlePollIntervalMs;
    this.reconnectingClient = new ReconnectingClient(options, {
      onStatusChange: (status, opened) => this.handleStatusChange(status, opened),
      onEvent: (event) => {
        if (event.type === 'snapshot') {
          this.handleSnapshot(event.snapshot);
        } else if (event.type === 'lightShowProgress') {
          this.events.emit('lightShowProgress', event.fraction);
        } else {
          this.events.emit('schedulesChanged');
        }
      },
    });
    this.commandQueue = new CommandQueue(
      {
        getReadyState: () => this.getReadyState(),
        reloadSnapshot: () => this.reloadSnapshot(),
        writeCommand: (command) => this.getClient().writeCommand(command),
      },
      this.writeQueue,
      (pendingCommands) => this.handlePendingCommands(pendingCommands),
    );
  }

  getStatus(): ConnectionStatus {
    return this.reconnectingClient.status;
  }

  /** Returns the latest snapshot of the open connection, or null while there is none. */
  getSnapshot(): ControllerSnapshot | null {
    return this.snapshot;
  }

  /** Throws 'offline' without a connection, and 'notReady' while synchronizing or in service mode. */
  getReadyState(): ControllerState {
    if (!this.snapshot) {
      throw new ControllerError('offline', `Connection phase is ${this.getStatus().phase}`);
    }
    if (this.snapshot.status !== 'ready') {
      throw new ControllerError('notReady', `Controller status is ${this.snapshot.status}`);
    }
    return this.snapshot;
  }

  isReady(): boolean {
    return this.snapshot?.status === 'ready';
  }

  /** Throws like `getReadyState`. */
  assertReady(): void {
    this.getReadyState();
  }

  start(): void {
    this.isStarted = true;
    this.openIfClosed();
  }

  /** Drops unwritten commands at once, and closes when no `keepOpenDuring` task is running. */
  stop(): void {
    this.isStarted = false;
    this.commandQueue.dropUnwritten(new ControllerError('cancelled', 'The connection was stopped'));
    this.closeIfUnused();
  }

  /** Replaces the connection at once. Written commands are confirmed on the new one. No effect while closed. */
  reconnect(): void {
    if (this.getStatus().phase !== 'closed') {
      this.reconnectingClient.restart();
    }
  }

  /** Opens the connection if it is closed, and keeps it open until `task` settles, even after `stop()`. */
  async keepOpenDuring<T>(task: () => Promise<T>): Promise<T> {
    this.runningTaskCount += 1;
    try {
      this.openIfClosed();
      return await task();
    } finally {
      this.runningTaskCount -= 1;
      this.closeIfUnused();
    }
  }

  /** Stops and closes at once, despite `keepOpenDuring` tasks, and cannot open until `task` settles. */
  async suspendDuring(task: () => Promise<void>): Promise<void> {
    this.isSuspended = true;
    this.isStarted = false;
    this.close();
    try {
      await task();
    } finally {
      this.isSuspended = false;
    }
  }

  /** Resolves with the first status whose phase is not 'connecting'. */
  async waitForAttempt(): Promise<ConnectionStatus> {
    let status = this.getStatus();
    while (status.phase === 'connecting') {
      status = await new Promise<ConnectionStatus>((resolve) => this.events.once('status', resolve));
    }
    return status;
  }

  /** Reads the configuration and the status again, and emits 'snapshot'. */
  reloadSnapshot(): Promise<void> {
    return this.updateSnapshot((client) => client.reloadSnapshot());
  }

  sendCommand(command: Command, options?: CommandOptions): Promise<CommandResult> {
    return this.commandQueue.send(command, options);
  }

  /** Rejects with 'offline' without a connection. */
  async read<T>(operation: (reader: ControllerReader, adapter: AdapterInfo) => Promise<T>): Promise<T> {
    const client = this.getClient();
    return operation(client, client.adapter);
  }

  /**
   * Runs one write in the serial queue. Rejects with 'offline' or 'notReady', without running `operation`, unless
   * the client that is open now is still open and ready at its turn.
   */
  async write<T>(operation: (writer: ControllerWriter, adapter: AdapterInfo) => Promise<T>): Promise<T> {
    const client = this.getClient();
    const assertWritable = async (): Promise<void> => {
      this.assertReady();
      if (client !== this.reconnectingClient.client) {
        throw new ControllerError('offline', 'The connection was replaced before the write');
      }
    };
    return this.writeQueue.enqueue(assertWritable, () => operation(client, client.adapter));
  }

  private getClient(): ControllerClient {
    const { client, status } = this.reconnectingClient;
    if (!client) {
      throw new ControllerError('offline', `Connection phase is ${status.phase}`);
    }
    return client;
  }

  private openIfClosed(): void {
    if (!this.isSuspended && this.getStatus().phase === 'closed') {
      this.reconnectingClient.restart();
    }
  }

  private closeIfUnused(): void {
    if (!this.isStarted && this.runningTaskCount === 0) {
      this.close();
    }
  }

  private close(): void {
    if (this.getStatus().phase !== 'closed') {
      this.commandQueue.dropAll(new ControllerError('cancelled', 'The connection was closed'));
      this.reconnectingClient.close();
    }
  }

  private async updateSnapshot(
    readSnapshot: (client: ControllerClient) => Promise<ControllerSnapshot>,
  ): Promise<void> {
    const client = this.getClient();
    let snapshot: ControllerSnapshot;
    try {
      snapshot = await readSnapshot(client);
    } catch (thrown) {
      const error = toControllerError(thrown, 'protocolError');
      this.reconnectingClient.reportFailure(client, error);
      throw error;
    }
    if (client === this.reconnectingClient.client) {
      this.reconnectingClient.reportHealthy();
      this.handleSnapshot(snapshot);
    }
  }

  private handleStatusChange(status: ConnectionStatus, opened?: OpenedPath): void {
    this.poller?.stop();
    this.poller = null;
    if (opened) {
      // updateSnapshot has already reported a failed poll to reconnectingClient.
      const poll = (): Promise<void> =>
        this.updateSnapshot((client) => client.readSnapshot()).catch(() => undefined);
      this.poller = new StatusPoller(poll, this.pollIntervalMs);
      this.handleSnapshot(opened.snapshot);
    } else {
      this.snapshot = null;
      this.commandQueue.dropUnwritten(new ControllerError('offline', `Connection phase is ${status.phase}`));
    }
    this.events.emit('status', status);
  }

  private handleSnapshot(snapshot: ControllerSnapshot): void {
    this.snapshot = snapshot;
    this.events.emit('snapshot', snapshot);
    if (snapshot.status === 'ready') {
      this.commandQueue.confirmAgainst(snapshot);
    }
  }

  private handlePendingCommands(pendingCommands: PendingCommand[]): void {
    const isAwaitingConfirmation = pendingCommands.some(({ stage }) => stage !== 'queued');
    this.pollIntervalMs = isAwaitingConfirmation ? PENDING_POLL_INTERVAL_MS : this.idlePollIntervalMs;
    this.poller?.setIntervalMs(this.pollIntervalMs);
    this.events.emit('pendingCommands', pendingCommands);
  }
}
