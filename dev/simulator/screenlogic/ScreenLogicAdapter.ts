import type { TcpSocket, TcpSocketHandlers } from '../../../shared/controller/transport';
import type { Controller, ControllerChange } from '../equipment/Controller';
import type { WriteHandler } from '../equipment/WriteHandler';
import type { ScreenLogicPath, SimulatorContext } from '../SimulatorContext';
import type { CancelTimer } from '../Timers';
import { AdapterSession, type SessionOwner } from './AdapterSession';
import { encodeStatus } from './encodeState';
import { RequestHandler } from './RequestHandler';
import { buildFrame, MESSAGE, PayloadWriter, PUSH_TAG } from './wire';

/** How often subscribers are told of changes that only time causes: temperatures, schedules, egg timers. */
const STATUS_CHECK_INTERVAL_MS = 15_000;

/** Accepts connections and pushes the controller's changes to those that subscribe. */
export class ScreenLogicAdapter implements SessionOwner {
  readonly requestHandler: RequestHandler;
  private readonly sessions = new Set<AdapterSession>();
  private remainingBootAttemptCount = 0;
  private lastPushedStatus = '';
  private cancelStatusCheck: CancelTimer | null = null;

  constructor(
    private readonly context: SimulatorContext,
    private readonly controller: Controller,
    writeHandler: WriteHandler,
  ) {
    this.requestHandler = new RequestHandler(context, controller, writeHandler);
    controller.subscribe((change) => this.pushChange(change));
  }

  acceptConnection(socket: TcpSocket, path: ScreenLogicPath): TcpSocketHandlers {
    const session = new AdapterSession(this.context, this, socket, path);
    this.sessions.add(session);
    return { onData: (bytes) => session.receiveBytes(bytes), onClose: () => this.removeSession(session) };
  }

  listSessions(path?: ScreenLogicPath): AdapterSession[] {
    return [...this.sessions].filter((session) => path === undefined || session.path === path);
  }

  reboot(closedAttemptCount: number): void {
    this.remainingBootAttemptCount = closedAttemptCount;
    this.listSessions().forEach((session) => session.close());
  }

  consumeBootAttempt(): boolean {
    if (this.remainingBootAttemptCount === 0) {
      return this.context.faults.has('booting');
    }
    this.remainingBootAttemptCount -= 1;
    return true;
  }

  handleSubscribe(): void {
    if (!this.cancelStatusCheck) {
      this.lastPushedStatus = encodeStatus(this.controller, this.context.faults).join();
      this.scheduleStatusCheck();
    }
  }

  removeSession(session: AdapterSession): void {
    this.sessions.delete(session);
    if (this.listSubscribers().length === 0) {
      this.cancelStatusCheck?.();
      this.cancelStatusCheck = null;
    }
  }

  private listSubscribers(): AdapterSession[] {
    return this.listSessions().filter((session) => session.subscriberId !== null);
  }

  private scheduleStatusCheck(): void {
    this.cancelStatusCheck = this.context.timers.schedule(STATUS_CHECK_INTERVAL_MS, () => {
      this.scheduleStatusCheck();
      this.pushChangedStatus();
    });
  }

  private pushChange(change: ControllerChange): void {
    switch (change.type) {
      case 'status':
        return this.pushChangedStatus();
      case 'schedules':
        this.pushFrame(MESSAGE.scheduleWriteNotice, new PayloadWriter().writeUint32(1));
        return this.pushFrame(MESSAGE.schedulesPush, new PayloadWriter());
      case 'eggTimers':
        return this.pushFrame(MESSAGE.eggTimerPush, new PayloadWriter());
      case 'lightProgress':
        return this.pushFrame(
          MESSAGE.lightProgressPush,
          new PayloadWriter().writeUint32(change.command, change.progress, change.limit).writeString(''),
        );
    }
  }

  private pushFrame(messageId: number, payload: PayloadWriter): void {
    const frame = buildFrame(PUSH_TAG, messageId, payload.toBytes());
    this.listSubscribers().forEach((session) => session.sendBytes(frame));
  }

  private pushChangedStatus(): void {
    const status = encodeStatus(this.controller, this.context.faults);
    const statusText = status.join();
    if (statusText === this.lastPushedStatus) {
      return;
    }
    this.lastPushedStatus = statusText;
    for (const session of this.sessions) {
      if (session.subscriberId !== null) {
        session.sendBytes(buildFrame(session.subscriberId, MESSAGE.statusPush, status));
      }
    }
  }
}
