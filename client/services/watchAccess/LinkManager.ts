import type { LocaleService } from '@/services/locale/LocaleService';
import type { ServiceContext } from '@/services/ServiceContext';
import { getWatchSettings } from '@/services/watch/getWatchSettings';
import type { Secret } from '@/stores/Persistence';
import { getKnownLinkId, isCurrentLink, updateLink, type WatchAccessStore } from '@/stores/watchAccessStore';
import type { AccountSession } from './AccountSession';
import type { ApiSchemas, ServerApi } from './ServerApi';
import { hasErrorCode, ServerError, type ServerErrorCode } from './ServerError';

/** Sending the same credentials again cannot succeed, and would count as another password guess. */
const REFUSAL_CODES: ServerErrorCode[] = ['passwordRejected', 'adapterMismatch', 'invalidRequest'];

interface Dependencies {
  store: WatchAccessStore;
  api: ServerApi;
  session: AccountSession;
  locale: LocaleService;
}

/** Creates, updates and drops this phone's link, together with its keychain entries. */
export class LinkManager {
  private readonly relayToken: Secret;
  private readonly sentCredentials: Secret;
  private creation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {
    this.relayToken = context.secrets.relayToken;
    this.sentCredentials = context.secrets.sentLinkCredentials;
  }

  /** Replaces any link of the account. */
  createLink(): Promise<void> {
    const creation = this.requestLink();
    this.creation = Promise.allSettled([this.creation, creation]);
    return creation;
  }

  /** Waits for a running `createLink`, so that a revocation cannot miss its link. */
  async waitForCreation(): Promise<void> {
    await this.creation;
  }

  /** Returns the account's link, which another phone may have created, and makes the store agree with it. */
  async fetchLink(): Promise<ApiSchemas['Link'] | null> {
    const { store, api, session } = this.dependencies;
    await this.waitForCreation();
    const { account, link: previousLink } = store.getState();
    const { link: serverLink } = await session.authorize((token) => api.getLink(token));
    if (previousLink && previousLink.linkId !== serverLink?.linkId) {
      await this.dropLink(previousLink.linkId);
    }
    const state = store.getState();
    if (state.account === account && state.link === null) {
      const isPending = state.pendingRevocations.some(({ linkId }) => linkId === serverLink?.linkId);
      store.setState({ otherLinkId: serverLink && !isPending ? serverLink.linkId : null });
    }
    return serverLink;
  }

  /** Removes the link from the phone only. Has no effect unless `linkId` is the link that the phone knows. */
  async dropLink(linkId: string | null): Promise<void> {
    const { store } = this.dependencies;
    await this.waitForCreation();
    if (linkId !== null && linkId === getKnownLinkId(store.getState())) {
      store.setState({ link: null, otherLinkId: null });
      await Promise.all([this.relayToken.remove(), this.sentCredentials.remove()]);
    }
  }

  /** Sends the settings and the credentials, each only if it differs from what the server last received. */
  async sendChanges(): Promise<void> {
    await this.waitForCreation();
    const { link } = this.dependencies.store.getState();
    if (!link) {
      return;
    }
    const credentials = await this.readCredentials();
    if (!credentials) {
      // A password that the user has removed leaves no copy in the keychain.
      await this.sentCredentials.remove();
    }
    if (!this.dependencies.session.isActive()) {
      return;
    }
    const settings = getWatchSettings(this.context.stores, this.dependencies.locale);
    const settingsJson = JSON.stringify(settings);
    if (settingsJson !== link.sentSettingsJson) {
      await this.requestUpdate({ linkId: link.linkId, settings });
      updateLink(this.dependencies.store, link.linkId, { sentSettingsJson: settingsJson });
    }
    if (credentials && JSON.stringify(credentials) !== (await this.sentCredentials.read())) {
      await this.sendCredentials(link.linkId);
    }
  }

  async sendCredentials(linkId: string): Promise<void> {
    const credentials = await this.requireCredentials();
    try {
      await this.requestUpdate({ linkId, credentials });
    } catch (error) {
      if (hasErrorCode(error, ...REFUSAL_CODES)) {
        await this.recordCredentials(linkId, credentials, true);
      }
      throw error;
    }
    await this.recordCredentials(linkId, credentials, false);
  }

  private async requestLink(): Promise<void> {
    const { store, api, session } = this.dependencies;
    const credentials = await this.requireCredentials();
    const settings = getWatchSettings(this.context.stores, this.dependencies.locale);
    const adapterId = this.context.stores.config.getState().config?.adapter?.adapterId ?? null;
    const { linkId, relayToken } = await session.authorize((token) =>
      api.createLink(token, { credentials, settings, adapterId }),
    );
    // The previous link is dropped first, so that the new token is never handed over under its id.
    store.setState({ link: null, otherLinkId: null });
    await Promise.all([
      this.relayToken.write(relayToken),
      this.sentCredentials.write(JSON.stringify(credentials)),
    ]);
    const sentSettingsJson = JSON.stringify(settings);
    store.setState({ link: { linkId, isHandedOver: false, sentSettingsJson, areCredentialsRefused: false } });
  }

  private async requestUpdate(update: ApiSchemas['UpdateLinkRequest']): Promise<void> {
    const { api, session } = this.dependencies;
    try {
      await session.authorize((token) => api.updateLink(token, update));
    } catch (error) {
      if (hasErrorCode(error, 'linkNotFound')) {
        await this.dropLink(update.linkId);
      }
      throw error;
    }
  }

  private async recordCredentials(
    linkId: string,
    credentials: ApiSchemas['Credentials'],
    areCredentialsRefused: boolean,
  ): Promise<void> {
    if (isCurrentLink(this.dependencies.store, linkId)) {
      await this.sentCredentials.write(JSON.stringify(credentials));
      updateLink(this.dependencies.store, linkId, { areCredentialsRefused });
    }
  }

  /** Returns null when the remote path is not set up. */
  private async readCredentials(): Promise<ApiSchemas['Credentials'] | null> {
    const { config } = this.context.stores.config.getState();
    if (!config?.systemName) {
      return null;
    }
    const password = config.hasRemotePassword ? await this.context.secrets.remotePassword.read() : '';
    return password === null ? null : { systemName: config.systemName, password };
  }

  private async requireCredentials(): Promise<ApiSchemas['Credentials']> {
    const credentials = await this.readCredentials();
    if (!credentials) {
      throw new ServerError('remoteNotConfigured', 'The system name or the remote password is missing');
    }
    return credentials;
  }
}
