import { ecb } from '@noble/ciphers/aes.js';
import type { TcpSocket } from '../../../shared/controller/transport';
import type { ScreenLogicPath, SimulatorContext } from '../SimulatorContext';
import { getHistoryDelayMs } from './history';
import type { RequestHandler } from './RequestHandler';
import {
  BadParameterError,
  buildFrame,
  MESSAGE,
  PayloadWriter,
  PUSH_TAG,
  RequestBuffer,
  type RequestFrame,
} from './wire';

const PREAMBLE = 'CONNECTSERVERHOST\r\n\r\n';
const BLOCK_LENGTH = 16;
const SPLIT_CHUNK_LENGTH = 3;

function toPaddedLatin1(text: string, length: number): Uint8Array {
  return Uint8Array.from({ length }, (_, index) => (index < text.length ? text.charCodeAt(index) : 0));
}

/** The password is the AES key, and the start of the challenge is the plaintext. */
function getExpectedPasswordBlock(password: string, challenge: string): Uint8Array {
  if (password === '') {
    return new Uint8Array(BLOCK_LENGTH);
  }
  const key = toPaddedLatin1(password, password.length <= 16 ? 16 : 32);
  return ecb(key, { disablePadding: true }).encrypt(toPaddedLatin1(challenge, BLOCK_LENGTH));
}

export interface SessionOwner {
  requestHandler: RequestHandler;
  /** Called once for each preamble; true closes the connection. */
  consumeBootAttempt(): boolean;
  handleSubscribe(): void;
  removeSession(session: AdapterSession): void;
}

/** The adapter's side of one connection: the handshake, then requests. */
export class AdapterSession {
  subscriberId: number | null = null;
  /** The socket stays open, and nothing is read or written. */
  isSilent = false;
  private stage: 'preamble' | 'login' | 'ready' | 'rejected' | 'closed' = 'preamble';
  private readonly buffer = new RequestBuffer();

  constructor(
    private readonly context: SimulatorContext,
    private readonly owner: SessionOwner,
    private readonly socket: TcpSocket,
    readonly path: ScreenLogicPath,
  ) {}

  receiveBytes(bytes: Uint8Array): void {
    if (this.isUnresponsive()) {
      return;
    }
    this.buffer.append(bytes);
    if (this.stage === 'preamble') {
      this.receivePreamble();
    }
    while (this.stage !== 'preamble' && this.stage !== 'closed') {
      const frame = this.buffer.takeFrame();
      if (!frame) {
        return;
      }
      this.receiveFrame(frame);
    }
  }

  sendBytes(bytes: Uint8Array): void {
    if (this.isUnresponsive()) {
      return;
    }
    const chunkLength = this.context.faults.has('splitFrames') ? SPLIT_CHUNK_LENGTH : bytes.length;
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      this.socket.write(bytes.subarray(offset, offset + chunkLength));
    }
  }

  close(): void {
    this.stage = 'closed';
    this.socket.close();
    this.owner.removeSession(this);
  }

  private isUnresponsive(): boolean {
    return this.isSilent || this.context.faults.has('timeout');
  }

  private receivePreamble(): void {
    const preamble = this.buffer.takeBytes(PREAMBLE.length);
    if (!preamble) {
      return;
    }
    if (String.fromCharCode(...preamble) !== PREAMBLE || this.owner.consumeBootAttempt()) {
      this.close();
    } else {
      this.stage = 'login';
    }
  }

  private receiveFrame(frame: RequestFrame): void {
    const { requestCounts } = this.context.log;
    requestCounts.set(frame.messageId, (requestCounts.get(frame.messageId) ?? 0) + 1);
    try {
      this.dispatchFrame(frame);
    } catch (error) {
      if (!(error instanceof BadParameterError)) {
        throw error;
      }
      this.sendBytes(buildFrame(frame.tag, MESSAGE.badParameter));
    }
  }

  private dispatchFrame(frame: RequestFrame): void {
    if (this.stage === 'rejected') {
      this.close();
    } else if (frame.messageId === MESSAGE.challenge) {
      this.respond(frame, new PayloadWriter().writeString(this.context.settings.macAddress).toBytes());
    } else if (frame.messageId === MESSAGE.login) {
      this.answerLogin(frame);
    } else if (this.stage !== 'ready') {
      this.sendBytes(buildFrame(frame.tag, MESSAGE.unknownRequest));
    } else if (frame.messageId === MESSAGE.subscribe || frame.messageId === MESSAGE.unsubscribe) {
      this.answerSubscription(frame);
    } else if (frame.messageId === MESSAGE.history) {
      this.answerHistoryRequest(frame);
    } else {
      this.answerRequest(frame);
    }
  }

  private respond({ tag, messageId }: RequestFrame, payload?: Uint8Array): void {
    this.sendBytes(buildFrame(tag, messageId + 1, payload));
  }

  private answerLogin(frame: RequestFrame): void {
    const { faults, settings, log } = this.context;
    const { path } = this;
    if (path === 'local' && faults.has('localLoginTimeout')) {
      return;
    }
    frame.payload.readUint32(); // Schema version
    frame.payload.readUint32(); // Connection type
    frame.payload.readString(); // Client name
    const block = frame.payload.readByteArray();
    const isPasswordRequired = path === 'remote' || faults.has('localPasswordRequired');
    const isPasswordCorrect =
      !faults.has('passwordRejected') &&
      getExpectedPasswordBlock(settings.password, settings.macAddress).every(
        (byte, index) => byte === block[index],
      );
    const isAccepted = block.length > 0 && (!isPasswordRequired || isPasswordCorrect);
    log.logins.push({ timeMs: Date.now(), path, hasPassword: block.some((byte) => byte !== 0), isAccepted });
    this.stage = isAccepted ? 'ready' : 'rejected';
    this.sendBytes(buildFrame(frame.tag, isAccepted ? MESSAGE.login + 1 : MESSAGE.loginRejected));
  }

  private answerSubscription(frame: RequestFrame): void {
    frame.payload.readUint32(); // Controller index
    const subscriberId = frame.payload.readUint32();
    if (frame.messageId === MESSAGE.subscribe) {
      this.subscriberId = subscriberId;
      this.context.log.subscriptions.push({ timeMs: Date.now(), path: this.path });
      this.owner.handleSubscribe();
    } else if (subscriberId === this.subscriberId) {
      this.subscriberId = null;
    }
    this.respond(frame);
  }

  private answerHistoryRequest(frame: RequestFrame): void {
    const { faults, timers } = this.context;
    const push = buildFrame(
      PUSH_TAG,
      MESSAGE.historyPush,
      this.owner.requestHandler.answerHistoryRequest(frame.payload),
    );
    this.respond(frame);
    if (!faults.has('missingHistory')) {
      timers.runAfter(getHistoryDelayMs(faults), () => this.sendBytes(push));
    }
  }

  private answerRequest(frame: RequestFrame): void {
    const { faults } = this.context;
    const payload = this.owner.requestHandler.answerRequest(frame.messageId, frame.payload, this.path);
    const isAdd = frame.messageId === MESSAGE.addSchedule;
    // Both drop faults clear themselves, so the client's next connection works.
    if (isAdd && faults.delete('dropBeforeScheduleAddResponse')) {
      this.close();
    } else if (!payload) {
      this.sendBytes(buildFrame(frame.tag, MESSAGE.unknownRequest));
    } else {
      this.respond(frame, payload);
      if (isAdd && faults.delete('dropAfterScheduleAdd')) {
        this.close();
      }
    }
  }
}
