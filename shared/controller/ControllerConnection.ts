import { EventEmitter } from 'eventemitter3';
import { DeadlineTimers } from '../async/DeadlineTimers';
import { getElapsedMs } from '../async/timeout';
import type { AdapterInfo } from '../domain/adapter';
import type { Command, PendingCommand } from '../domain/command';
import type { ControllerSnapshot, ControllerState } from '../domain/controllerState';
import { isCommand, type Action, type QueuedWrite } from '../domain/writes/action';
import type { OperationRequest } from '../domain/writes/operationRequest';
import { CommandQueue } from './CommandQueue';
import { ConnectionLifetime } from './ConnectionLifetime';
import {
  REMOTE_TIMEOUT_MS,
  type ControllerClient,
  type ControllerEvent,
  type ControllerReader,
  type ControllerWriter,
} from './ControllerClient';
import { ControllerError, toControllerError } from './ControllerError';
import { addOperation } from './operations/addOperation';
import type { PendingWrite } from './PendingWrite';
import {
  ReconnectingClient,
  type ConnectionStatus,
  type OpenedPath,
  type ReconnectOptions,
} from './ReconnectingClient';
import { StatusPoller } from './StatusPoller';
import { WriteQueue, type QueueOptions, type WriteOptions } from './WriteQueue';
import type { WriteResult } from './writeResult';

export const POLL_INTERVAL_MS = 5_000;
const PENDING_POLL_INTERVAL_MS = 1_000;

export interface ControllerConnectionOptions extends ReconnectOptions {
  pollIntervalMs?: number;
}

export interface ConnectionEvents {
  /** For phase 'connected', emitted after the first 'snapshot'. */
  status: [status: ConnectionStatus];
  /** Every poll and push, changed or not, after it has confirmed the pending commands. */
  snapshot: [snapshot: ControllerSnapshot];
  pendingCommands: [pendingCommands: PendingCommand[]];
  schedulesChanged: [];
  lightShowProgress: [fraction: number];
}

/** A connection to one controller that polls, reconnects and serializes writes. The app, relay and CLI share it. */
export class ControllerConnection {
  readonly events = new EventEmitter<ConnectionEvents>();
  /** These also fire while `stopAfterWrites()` waits and the platform's timers are paused. */
  readonly timers = new DeadlineTimers();
  /** Epoch milliseconds of the latest push that showed a light change under way. */
  lightShowProgressAt = -Infinity;
  private readonly reconnectingClient: ReconnectingClient;
  private readonly writeQueue = new WriteQueue(this.timers, () => this.handleQueueChange());
  private readonly commandQueue: CommandQueue;
  private readonly lifetime: ConnectionLifetime;
  private readonly idlePollIntervalMs: number;
  private pollIntervalMs: number;
  private poller: StatusPoller | null = null;
  private snapshot: ControllerSnapshot | null = null;

  constructor(options: ControllerConnectionOptions) {
    this.idlePollIntervalMs = options.pollIntervalMs ?? POLL_INTERVAL_MS;
    this.pollIntervalMs = this.idlePollIntervalMs;
    this.reconnectingClient = new ReconnectingClient(options, {
      onStatusChange: (status, opened) => this.handleStatusChange(status, opened),
      onEvent: (event) => this.handleEvent(event),
    });
    this.commandQueue = new CommandQueue(
      {
        getReadyState: () => this.getReadyState(),
        reloadSnapshot: () => this.reloadSnapshot(),
        writeCommand: (command) => this.getClient().writeCommand(command),
      },
      this.writeQueue,
    );
    this.lifetime = new ConnectionLifetime(
      {
        open: () => this.open(),
        close: () => this.close(),
        hasWritesToFinish: () => this.writeQueue.needsConnection(),
        onDrainChange: () => this.poller?.setContinuous(this.lifetime.isDraining()),
      },
      this.timers,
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

  /** False without a connection, and while the latest snapshot may be old values that the adapter still serves. */
  hasHeardController(): boolean {
    return this.reconnectingClient.client?.hasHeardController() ?? false;
  }

  isReady(): boolean {
    return this.snapshot?.status === 'ready';
  }

  /** Throws like `getReadyState`. */
  assertReady(): void {
    this.getReadyState();
  }

  start(): void {
    this.lifetime.start();
  }

  /** Drops unsent writes at once, and closes when no `keepOpenDuring` task is running. */
  stop(): void {
    this.writeQueue.dropUnwritten(new ControllerError('cancelled', 'The connection was stopped'));
    this.lifetime.stop();
  }

  /** Closes once the pending writes and `keepOpenDuring` tasks have ended. Until then, status reads drive `timers`. */
  stopAfterWrites(): void {
    this.writeQueue.flushDebounced();
    this.lifetime.drain();
  }

  /** Replaces the connection at once. Written commands are confirmed on the new one. No effect while closed. */
  reconnect(): void {
    if (this.getStatus().phase !== 'closed') {
      this.reconnectingClient.restart();
    }
  }

  /** Like `reconnect`, but has no effect while that would interrupt a write or a `keepOpenDuring` task. */
  reconnectIfIdle(): void {
    if (!this.writeQueue.needsConnection() && !this.lifetime.hasRunningTask()) {
      this.reconnect();
    }
  }

  /** Opens the connection if it is closed, and keeps it open until `task` settles, even after `stop()`. */
  keepOpenDuring<T>(task: () => Promise<T>): Promise<T> {
    return this.lifetime.keepOpenDuring(task);
  }

  /** Stops and closes at once, despite `keepOpenDuring` tasks, and cannot open until `task` settles. */
  suspendDuring(task: () => Promise<void>): Promise<void> {
    return this.lifetime.suspendDuring(task);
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

  /** Never rejects. */
  sendCommand(command: Command, options: WriteOptions = {}): Promise<WriteResult> {
    return this.addWrite(command, options).result;
  }

  /** Never rejects. */
  sendOperation(request: OperationRequest, options: WriteOptions = {}): Promise<WriteResult> {
    return this.addWrite(request, options).result;
  }

  /** Returns the result of each of `action.writes`, in their order. None rejects. */
  sendAction(
    action: Action,
    beforeWrite: (write: QueuedWrite) => Promise<void>,
  ): Map<QueuedWrite, Promise<WriteResult>> {
    const added = new Map<QueuedWrite, PendingWrite>();
    for (const write of action.writes) {
      const prerequisites = action.onFailure === 'cancelRest' ? [...added.values()] : [];
      added.set(write, this.addWrite(write, { prerequisites, beforeWrite: () => beforeWrite(write) }));
    }
    return new Map([...added].map(([write, { result }]) => [write, result]));
  }

  /** Rejects with 'offline' without a connection. */
  async read<T>(operation: (reader: ControllerReader, adapter: AdapterInfo) => Promise<T>): Promise<T> {
    const client = this.getClient();
    return operation(client, client.adapter);
  }

  /**
   * Runs one write of a VerifiedOperation in the serial queue. Rejects with 'offline' or 'notReady', without running
   * `operation`, unless the client that is open now is still open and ready at its turn.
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

  private addWrite(write: QueuedWrite, options: QueueOptions): PendingWrite {
    const context = { connection: this, writeQueue: this.writeQueue, getWriter: () => this.getClient() };
    return isCommand(write) ? this.commandQueue.add(write, options) : addOperation(write, options, context);
  }

  private getClient(): ControllerClient {
    const { client, status } = this.reconnectingClient;
    if (!client) {
      throw new ControllerError('offline', `Connection phase is ${status.phase}`);
    }
    return client;
  }

  private open(): void {
    if (this.getStatus().phase === 'closed') {
      this.reconnectingClient.restart();
    }
  }

  private close(): void {
    if (this.getStatus().phase !== 'closed') {
      this.writeQueue.dropAll(new ControllerError('cancelled', 'The connection was closed'));
      this.reconnectingClient.close();
    }
  }

  private async updateSnapshot(
    readSnapshot: (client: ControllerClient) => Promise<ControllerSnapshot>,
  ): Promise<void> {
    const client = this.getClient();
    const requestedAt = Date.now();
    let snapshot: ControllerSnapshot;
    try {
      snapshot = await readSnapshot(client);
    } catch (thrown) {
      const error = toControllerError(thrown, 'protocolError');
      this.reconnectingClient.reportFailure(client, error);
      throw error;
    }
    // A process that resumes from a suspension first receives the response from before it.
    if (getElapsedMs(requestedAt) > REMOTE_TIMEOUT_MS) {
      throw new ControllerError('expired', `The snapshot was requested over ${REMOTE_TIMEOUT_MS} ms ago`);
    }
    if (client === this.reconnectingClient.client) {
      this.reconnectingClient.reportHealthy();
      this.handleSnapshot(snapshot);
    }
  }

  private async poll(): Promise<void> {
    // updateSnapshot has reported a failed read to reconnectingClient, and the next poll replaces an expired one.
    await this.updateSnapshot((client) => client.readSnapshot()).catch(() => undefined);
    this.lifetime.fireOverdueTimers();
  }

  private handleEvent(event: Exclude<ControllerEvent, { type: 'closed' }>): void {
    if (event.type === 'snapshot') {
      this.handleSnapshot(event.snapshot);
    } else if (event.type === 'lightShowProgress') {
      this.lightShowProgressAt = event.fraction < 1 ? Date.now() : this.lightShowProgressAt;
      this.emit('lightShowProgress', event.fraction);
    } else {
      this.emit(event.type);
    }
  }

  private handleStatusChange(status: ConnectionStatus, opened?: OpenedPath): void {
    this.poller?.stop();
    this.poller = null;
    if (opened) {
      this.poller = new StatusPoller(() => this.poll(), this.pollIntervalMs);
      this.poller.setContinuous(this.lifetime.isDraining());
      this.handleSnapshot(opened.snapshot);
    } else {
      this.snapshot = null;
      this.writeQueue.dropUnwritten(new ControllerError('offline', `Connection phase is ${status.phase}`));
    }
    this.emit('status', status);
  }

  private handleSnapshot(snapshot: ControllerSnapshot): void {
    this.snapshot = snapshot;
    if (snapshot.status === 'ready') {
      this.commandQueue.confirmAgainst(snapshot);
    }
    this.emit('snapshot', snapshot);
  }

  private handleQueueChange(): void {
    const pendingCommands = this.commandQueue.listPendingCommands();
    const isAwaitingConfirmation = pendingCommands.some(({ stage }) => stage !== 'queued');
    this.pollIntervalMs = isAwaitingConfirmation ? PENDING_POLL_INTERVAL_MS : this.idlePollIntervalMs;
    this.poller?.setIntervalMs(this.pollIntervalMs);
    this.emit('pendingCommands', pendingCommands);
    // Deferred, so that the snapshot that settled the last write is emitted before the status 'closed'.
    void Promise.resolve().then(() => this.lifetime.closeIfUnused());
  }

  /** A listener that throws affects neither the connection nor its writes. */
  private readonly emit: typeof this.events.emit = (name, ...args) => {
    try {
      return this.events.emit(name, ...args);
    } catch (error) {
      console.error(`A listener of ${name} threw`, error);
      return true;
    }
  };
}
