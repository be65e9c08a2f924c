import type { Unsubscribe } from '@/services/Platform';

export interface WatchPairing {
  isPaired: boolean;
  isAppInstalled: boolean;
}

/** Resolves with the reply's JSON and never rejects. `request` is the message's payload, not yet validated. */
export type WatchRequestHandler = (request: unknown) => Promise<string>;

/** The phone's side of WatchConnectivity. Every payload is one JSON string. */
export interface WatchSession {
  /** Calls `listener` with the current pairing as soon as it is known, and after each change. */
  subscribeToPairing(listener: (pairing: WatchPairing) => void): Unsubscribe;
  /** A request that arrived while JavaScript was not running reaches `handler` late, with no time of arrival. */
  subscribeToRequests(handler: WatchRequestHandler): Unsubscribe;
  /** Replaces the application context, which the system stores and delivers when it chooses. */
  updateContext(json: string): void;
}
