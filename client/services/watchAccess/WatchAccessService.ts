import type { LocaleService } from '@/services/locale/LocaleService';
import type { ServiceContext } from '@/services/ServiceContext';
import { getKnownLinkId, isCurrentLink, updateLink, type WatchAccessStore } from '@/stores/watchAccessStore';
import { AccountSession } from './AccountSession';
import { LinkManager } from './LinkManager';
import { LinkRevoker } from './LinkRevoker';
import { ServerApi, type ApiSchemas } from './ServerApi';
import { hasErrorCode } from './ServerError';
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
  private readonly revoker: LinkRevoker;
  private readonly scheduler = new SyncScheduler(() => this.sync());

  constructor(
    private readonly context: ServiceContext,
    private readonly locale: LocaleService,
  ) {
    const { platform, stores, secrets } = context;
    this.store = stores.watchAccess;
    this.api = new ServerApi(platform.http, platform.serverUrl);
    this.session = new AccountSession(secrets.accountToken, this.store, this.api);
    const dependencies = { store: this.store, api: this.api, session: this.session };
    this.links = new LinkManager(context, { ...dependencies, locale });
    this.revoker = new LinkRevoker({ ...dependencies, links: this.links });
  }

  async requestCode(email: string): Promise<void> {
    await this.api.requestCode({ email, language: this.locale.language });
    this.startAwaitingCode(email);
  }

  /** Also for a code that arrives although its request has failed. */
  startAwaitingCode(email: string): void {
    this.store.setState({ codeRequest: { email, requestedAt: Date.now() } });
  }

  stopAwaitingCode(): void {
    this.store.setState({ codeRequest: null });
  }

  /** Abandons the link of another account whose session has expired. */
  async signIn(email: string, code: string): Promise<void> {
    const session = await this.api.verifyCode({ email, code });
    if (session.email !== this.store.getState().account?.email) {
      await this.revoker.abandonLink();
    }
    await this.session.start(session);
    this.stopAwaitingCode();
    this.requestSync();
  }

  /** Works without the server. A link that was not revoked beforehand is revoked at the account's next sign-in. */
  async signOut(): Promise<void> {
    await this.abandonLink();
    await this.session.signOut();
  }

  async deleteAccount(): Promise<void> {
    await this.session.authorize((token) => this.api.deleteAccount(token));
    await this.revoker.recordRevocation();
    await this.session.signOut();
  }

  /** Creates a link, which replaces any other of the account. */
  async enableAccess(): Promise<void> {
    await this.links.createLink();
    this.requestSync(0);
  }

  /** Returns the account's link. Drops a link that no longer exists, even after the session has ended. */
  async fetchLink(): Promise<ApiSchemas['Link'] | null> {
    try {
      return await this.links.fetchLink();
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await this.revoker.checkKnownLink();
      }
      throw error;
    }
  }

  /** Asks the server whether the account has a link, and falls back on its last answer. */
  async hasLink(): Promise<boolean> {
    await this.fetchLink().catch(() => undefined);
    return getKnownLinkId(this.store.getState()) !== null;
  }

  /** Has the server verify the saved credentials again, even if they have not changed. */
  async resendCredentials(linkId: string): Promise<void> {
    await this.links.sendCredentials(linkId);
    this.requestSync(0);
  }

  /** Revokes whichever link the server holds for the account. Makes no request while signed out. */
  revokeLink(): Promise<void> {
    return this.revoker.revokeAccountLink();
  }

  /** Drops the account's link at once, and revokes it when the server can be reached. */
  async abandonLink(): Promise<void> {
    await this.revoker.abandonLink();
    this.requestSync();
  }

  /** Resolves with false when the revocation is left pending. */
  async revokeOrAbandonLink(): Promise<boolean> {
    try {
      await this.revokeLink();
      return true;
    } catch {
      await this.abandonLink();
      return false;
    }
  }

  /** Never rejects: a revocation that cannot be checked stays pending. */
  checkRevocations(): Promise<void> {
    return this.revoker.completeRevocations().catch(() => undefined);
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

  requestSync(delayMs?: number): void {
    const { link, pendingRevocations } = this.store.getState();
    if (link !== null || pendingRevocations.length > 0) {
      this.scheduler.requestSync(delayMs);
    }
  }

  private async sync(): Promise<void> {
    const { watchSync } = this.context.stores;
    try {
      await this.links.sendChanges();
      watchSync.setState({ hasFailed: false });
    } catch (error) {
      watchSync.setState({ hasFailed: true });
      throw error;
    } finally {
      await this.revoker.completeRevocations();
    }
  }
}
