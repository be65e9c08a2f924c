import { getKnownLinkId, type WatchAccessStore } from '@/stores/watchAccessStore';
import type { AccountSession } from './AccountSession';
import type { LinkManager } from './LinkManager';
import type { ServerApi } from './ServerApi';
import { hasErrorCode } from './ServerError';

interface Dependencies {
  store: WatchAccessStore;
  api: ServerApi;
  session: AccountSession;
  links: LinkManager;
}

/** Revokes links, and counts one as revoked only when the server says so. */
export class LinkRevoker {
  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Revokes whichever link the server holds for the account, and any that it is still creating. Without a session it
   * rejects unless the link that the phone knew no longer exists.
   */
  async revokeAccountLink(): Promise<void> {
    const { store, api, session, links } = this.dependencies;
    await links.waitForCreation();
    if (store.getState().account === null) {
      return;
    }
    try {
      await session.authorize((token) => api.revokeLink(token));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized') || (await this.checkKnownLink())) {
        throw error;
      }
      return;
    }
    await this.recordRevocation();
  }

  /** Removes the account's link from the phone, after the server has deleted it. */
  async recordRevocation(): Promise<void> {
    const { store, links } = this.dependencies;
    store.setState(({ account, pendingRevocations }) => ({
      pendingRevocations: pendingRevocations.filter(({ email }) => email !== account?.email),
    }));
    await links.dropLink(getKnownLinkId(store.getState()));
  }

  /** Drops the account's link at once, and leaves its revocation to `completeRevocations`. */
  async abandonLink(): Promise<void> {
    const { store, links } = this.dependencies;
    await links.waitForCreation();
    const { account, pendingRevocations } = store.getState();
    const linkId = getKnownLinkId(store.getState());
    if (linkId !== null) {
      store.setState({
        pendingRevocations: [...pendingRevocations, { linkId, email: account?.email ?? null }],
      });
      await links.dropLink(linkId);
    }
  }

  /** A link of another account stays pending until that account revokes it, from any phone. */
  async completeRevocations(): Promise<void> {
    const { store, api, session, links } = this.dependencies;
    // The server would cancel a creation if the link that it replaces were revoked meanwhile.
    await links.waitForCreation();
    for (const { linkId } of store.getState().pendingRevocations) {
      if (session.isActive()) {
        await session.authorize((token) => api.revokeLink(token, linkId));
      }
      if (!(await api.getLinkStatus(linkId)).isActive) {
        store.setState(({ pendingRevocations }) => ({
          pendingRevocations: pendingRevocations.filter((revocation) => revocation.linkId !== linkId),
        }));
      }
    }
  }

  /** Needs no session. Resolves with whether the link that the phone knows still exists, and drops it otherwise. */
  async checkKnownLink(): Promise<boolean> {
    const { store, api, links } = this.dependencies;
    const linkId = getKnownLinkId(store.getState());
    const isActive = linkId !== null && (await api.getLinkStatus(linkId)).isActive;
    if (!isActive) {
      await links.dropLink(linkId);
    }
    return isActive;
  }
}
