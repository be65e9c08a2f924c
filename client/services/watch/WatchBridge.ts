import type { Unsubscribe } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import isEqual from 'fast-deep-equal';
import { WatchResponder, type WatchDependencies } from './WatchResponder';
import type { WatchPairing } from './WatchSession';

/** Serves the watch through WatchConnectivity. It needs no React, so it also works in a background launch. */
export class WatchBridge {
  /** False where no Apple Watch can be paired. */
  readonly isSupported: boolean;
  private readonly responder: WatchResponder;
  private publishedContent: unknown = null;

  constructor(
    private readonly context: ServiceContext,
    dependencies: WatchDependencies,
  ) {
    this.isSupported = context.platform.watchSession !== null;
    this.responder = new WatchResponder(context.stores, dependencies);
  }

  /** Requests wait for `startup`, which resolves when the stored data has loaded. */
  subscribeToRequests(startup: Promise<void>): Unsubscribe | undefined {
    return this.context.platform.watchSession?.subscribeToRequests((request) =>
      this.responder.respond(request, startup),
    );
  }

  handlePairing(pairing: WatchPairing): void {
    const { watchPairing } = this.context.stores;
    if (!isEqual(pairing, watchPairing.getState())) {
      watchPairing.setState(pairing);
      // A new watch or a new installation has received no context.
      this.publishedContent = null;
      this.publishContext();
    }
  }

  publishContext(): void {
    const session = this.context.platform.watchSession;
    if (!session || !this.context.stores.watchPairing.getState().isAppInstalled) {
      return;
    }
    // The system may deliver a context hours later, so it never reports a live connection.
    const watchContext = this.responder.buildContext('offline');
    const { createdAt: _createdAt, ...content } = watchContext;
    if (!isEqual(content, this.publishedContent)) {
      this.publishedContent = content;
      session.updateContext(JSON.stringify(watchContext));
    }
  }
}
