import { SerialQueue } from '../../async/SerialQueue';
import type { HistoryRecords } from '../../domain/history/history';
import type { TemperatureUnit } from '../../domain/temperature';
import type { TimeInterval } from '../../domain/time/timeInterval';
import { ControllerError, toControllerError } from '../ControllerError';
import { createHistoryRequest, decodeHistory } from './messages/history';
import type { Session } from './Session';

const RESPONSE_TIMEOUT_MS = 30_000;

interface PendingRead {
  range: TimeInterval;
  resolve(records: HistoryRecords): void;
  reject(error: ControllerError): void;
}

/**
 * Requests history one range at a time. The response is a push that names neither its request nor its range, so it
 * is matched by the times of its records: a late one must not pass for the next range, which would then look empty.
 */
export class HistoryReader {
  private readonly queue = new SerialQueue();
  private pendingRead: PendingRead | null = null;
  /** The ranges whose responses can still arrive, oldest first. The adapter answers in order. */
  private unansweredRanges: TimeInterval[] = [];
  private lastAnsweredRange: TimeInterval | null = null;

  constructor(
    private readonly session: Session,
    private readonly getUnit: () => TemperatureUnit,
  ) {}

  read(range: TimeInterval): Promise<HistoryRecords> {
    return this.queue.enqueue(() => this.requestRange(range));
  }

  handleResponse(payload: Uint8Array): void {
    try {
      const records = decodeHistory(payload, this.getUnit());
      const times = listRecordTimes(records);
      const answeredRange = this.takeAnsweredRange(times);
      const { pendingRead } = this;
      if (!answeredRange || !pendingRead) {
        return;
      }
      if (containsRange(answeredRange, pendingRead.range)) {
        pendingRead.resolve(records);
      } else if (times.length === 0) {
        // An empty response fits every range. If that of `answeredRange` was lost, this one was `pendingRead`'s.
        this.sendRequest(pendingRead);
      }
    } catch (error) {
      this.unansweredRanges.shift();
      this.rejectPendingRead(toControllerError(error, 'protocolError'));
    }
  }

  rejectPendingRead(error: ControllerError): void {
    this.pendingRead?.reject(error);
  }

  private async requestRange(range: TimeInterval): Promise<HistoryRecords> {
    const timer = setTimeout(() => {
      this.rejectPendingRead(new ControllerError('timeout', `No history within ${RESPONSE_TIMEOUT_MS} ms`));
    }, RESPONSE_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRead = { range, resolve, reject };
        this.sendRequest(this.pendingRead);
      });
    } finally {
      clearTimeout(timer);
      this.pendingRead = null;
    }
  }

  private sendRequest({ range, reject }: PendingRead): void {
    this.unansweredRanges.push(range);
    this.session.readIsolated(createHistoryRequest(range)).catch((error: ControllerError) => {
      // The records can follow an acknowledgement that is late.
      if (error.code !== 'timeout') {
        this.unansweredRanges = this.unansweredRanges.filter((other) => other !== range);
        reject(error);
      }
    });
  }

  /** Returns the range that a response with records at `times` answers, or null when it repeats the last one. */
  private takeAnsweredRange(times: number[]): TimeInterval | null {
    const containsTimes = (range: TimeInterval): boolean =>
      times.every((timeMs) => containsRange(range, { startMs: timeMs, endMs: timeMs }));
    const index = this.unansweredRanges.findIndex(containsTimes);
    if (index === -1 && this.lastAnsweredRange && containsTimes(this.lastAnsweredRange)) {
      return null;
    }
    // A response with stray records fits no range exactly, and goes to the newest.
    const settledRanges = this.unansweredRanges.splice(0, index === -1 ? Infinity : index + 1);
    this.lastAnsweredRange = settledRanges.at(-1) ?? null;
    return this.lastAnsweredRange;
  }
}

function listRecordTimes({ samples, runs }: HistoryRecords): number[] {
  return [
    ...Object.values(samples).flatMap((list) => list.map(({ timeMs }) => timeMs)),
    ...Object.values(runs).flatMap((list) => list.map(({ startMs }) => startMs)),
  ];
}

function containsRange(outer: TimeInterval, inner: TimeInterval): boolean {
  return outer.startMs <= inner.startMs && inner.endMs <= outer.endMs;
}
