import type { LocaleService } from '@/services/locale/LocaleService';
import type { ServiceContext } from '@/services/ServiceContext';
import { isCurrentLink, updateLink, type WatchAccessStore } from '@/stores/watchAccessStore';
import { AccountSession } from './AccountSession';
import { LinkManager } from './LinkManager';
import { ServerApi, type ApiSchemas } from './ServerApi';
import { SyncScheduler } from './SyncScheduler';

export interface RelayCredentials {
  linkId: string;
  relayUrl: string;
  relayToken: string;
}

/** The account and the link that give the watch independent access. A failed request rejects with a ServerError. */
export class WatchAccessService {
  private readonly store: WatchAccessStore;
  private readonly api: ServerApi;
  private readonly session: AccountSession;
  private readonly links: LinkManager;
  private readonly scheduler = new SyncScheduler(
    () => this.sync(),
    (hasFailed) => this.context.stores.watchSync.setState({ hasFailed }),
  );

  constructor(
    private readonly context: ServiceContext,
    private readonly locale: LocaleService,
  ) {
    const { platform, stores, secrets } = context;
    this.store = stores.watchAccess;
    this.api = new ServerApi(platform.http, platform.serverUrl);
    this.session = new AccountSession(secrets.accountToken, this.store, this.api);
    this.links = new LinkManager(context, {
      store: this.store,
      api: this.api,
      session: this.session,
      locale,
    });
  }

  requestCode(email: string): Promise<void> {
    return this.api.requestCode({ email, language: this.locale.language });
  }

  async signIn(email: string, code: string): Promise<void> {
    await this.session.signIn(email, code);
    this.requestSync();
  }

  /** Works without the server. A link that was not revoked beforehand is revoked at the account's next sign-in. */
  async signOut(): Promise<void> {
    await this.abandonLink();
    await this.session.signOut();
  }

  async deleteAccount(): Promise<void> {
    await this.session.authorize((token) => this.api.deleteAccount(token));
    await this.signOut();
    this.store.setState({ pendingRevocationLinkId: null });
  }

  /** Creates a link, which replaces any other of the account. */
  async enableAccess(): Promise<void> {
    await this.links.createLink();
    this.requestSync();
  }

  /** Returns the account's link, which another phone may have created, and drops a link that no longer exists. */
  async fetchLink(): Promise<ApiSchemas['Link'] | null> {
    const localLink = await this.links.getSettledLink();
    const { link } = await this.session.authorize((token) => this.api.getLink(token));
    if (localLink && localLink.linkId !== link?.linkId) {
      await this.links.dropLink(localLink.linkId);
    }
    return link;
  }

  /** Has the server verify the saved credentials again, even if they have not changed. */
  resendCredentials(linkId: string): Promise<void> {
    return this.links.sendCredentials(linkId);
  }

  /** Nothing changes on the phone when the request fails. */
  async revokeLink(linkId: string): Promise<void> {
    await this.session.authorize((token) => this.api.revokeLink(token, linkId));
    await this.links.dropLink(linkId);
    if (this.store.getState().pendingRevocationLinkId === linkId) {
      this.store.setState({ pendingRevocationLinkId: null });
    }
  }

  /** Revokes this phone's link, or the one whose revocation is pending. Makes no request without either. */
  async revokeOwnLink(): Promise<void> {
    const link = await this.links.getSettledLink();
    const linkId = link?.linkId ?? this.store.getState().pendingRevocationLinkId;
    if (linkId !== null) {
      await this.revokeLink(linkId);
    }
  }

  /** Drops this phone's link at once, and revokes it when the server can be reached. */
  async abandonLink(): Promise<void> {
    const link = await this.links.getSettledLink();
    if (link) {
      this.store.setState({ pendingRevocationLinkId: link.linkId });
      this.requestSync();
      await this.links.dropLink(link.linkId);
    }
  }

  /** Returns null without a link, and after the handover. */
  async readRelayCredentials(): Promise<RelayCredentials | null> {
    const { link } = this.store.getState();
    const relayToken = link && !link.isHandedOver ? await this.context.secrets.relayToken.read() : null;
    return link && relayToken !== null && isCurrentLink(this.store, link.linkId)
      ? { linkId: link.linkId, relayUrl: this.api.baseUrl, relayToken }
      : null;
  }

  /** Deletes the phone's copy of the relay token. Has no effect unless `linkId` is the current link. */
  async acknowledgeHandover(linkId: string): Promise<void> {
    if (isCurrentLink(this.store, linkId)) {
      await this.context.secrets.relayToken.remove();
      updateLink(this.store, linkId, { isHandedOver: true });
    }
  }

  stopSync(): void {
    this.scheduler.stop();
  }

  requestSync(): void {
    const { link, pendingRevocationLinkId } = this.store.getState();
    if (link !== null || pendingRevocationLinkId !== null) {
      this.scheduler.requestSync();
    }
  }

  private async sync(): Promise<void> {
    if (!this.session.isActive()) {
      return;
    }
    const { pendingRevocationLinkId } = this.store.getState();
    if (pendingRevocationLinkId !== null) {
      await this.revokeLink(pendingRevocationLinkId);
    }
    await this.links.sendChanges();
  }
}
