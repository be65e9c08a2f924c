import type { Unsubscribe } from '@/services/Platform';
import type { WatchPairing, WatchRequestHandler, WatchSession } from '@/services/watch/WatchSession';
import { createStore } from 'zustand/vanilla';

/** A WatchSession in memory, for the preview and the tests. Its other members play the watch. */
export class FakeWatchSession implements WatchSession {
  readonly pairing = createStore<WatchPairing>(() => ({ isPaired: true, isAppInstalled: true }));
  /** The latest application context. */
  readonly context = createStore<{ json: string | null }>(() => ({ json: null }));
  private handler: WatchRequestHandler | null = null;

  subscribeToPairing(listener: (pairing: WatchPairing) => void): Unsubscribe {
    listener(this.pairing.getState());
    return this.pairing.subscribe(listener);
  }

  subscribeToRequests(handler: WatchRequestHandler): Unsubscribe {
    this.handler = handler;
    return () => (this.handler = null);
  }

  updateContext(json: string): void {
    this.context.setState({ json });
  }

  /** Delivers `request` to the phone and resolves with its reply. */
  async sendRequest(request: unknown): Promise<string> {
    if (!this.handler) {
      throw new Error('The phone has not subscribed to requests');
    }
    return this.handler(request);
  }
}
