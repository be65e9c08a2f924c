import type { ServiceContext } from '@/services/ServiceContext';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { WatchResponder, type WatchDependencies } from './WatchResponder';
import type { WatchPairing, WatchSession } from './WatchSession';

/** Serves the watch through WatchConnectivity. It needs no React, so it also works in a background launch. */
export class WatchBridge {
  readonly store = createStore<WatchPairing>(() => ({ isPaired: false, isAppInstalled: false }));
  private readonly responder: WatchResponder;
  private publishedContent: unknown = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: WatchDependencies,
  ) {
    const { platform, hooks } = context;
    const startup = new Promise<void>((resolve) => hooks.start.add(() => resolve()));
    this.responder = new WatchResponder(context.stores, dependencies, startup);
    const session = platform.watchSession;
    if (session) {
      // The native module replays its buffered events to the first subscription of any kind, so this one is first.
      hooks.dispose.add(session.subscribeToRequests((request) => this.responder.respond(request)));
      hooks.start.add(() => this.startPublishing(session));
    }
  }

  private startPublishing(session: WatchSession): void {
    const { stores, hooks } = this.context;
    const { locale, watchAccess } = this.dependencies;
    const { config, stateCache, circuitSettings, preferences } = stores;
    for (const source of [config, stateCache, circuitSettings, preferences, locale, watchAccess.store]) {
      hooks.dispose.add(source.subscribe(() => this.publishContext(session)));
    }
    hooks.dispose.add(session.subscribeToPairing((pairing) => this.handlePairing(session, pairing)));
  }

  private handlePairing(session: WatchSession, pairing: WatchPairing): void {
    if (!isEqual(pairing, this.store.getState())) {
      this.store.setState(pairing);
      // A new watch or a new installation has received no context.
      this.publishedContent = null;
      this.publishContext(session);
    }
  }

  private publishContext(session: WatchSession): void {
    if (!this.store.getState().isAppInstalled) {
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
