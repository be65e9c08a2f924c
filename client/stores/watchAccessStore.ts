import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

const watchAccessSchema = z.object({
  account: z.object({ email: z.string(), isSessionExpired: z.boolean() }).nullable(),
  /** The link that this phone created. Null without independent access. */
  link: z
    .object({
      linkId: z.string(),
      /** The watch has acknowledged the relay token, and the phone has deleted its copy. */
      isHandedOver: z.boolean(),
      /** The JSON of the settings that the server last accepted. */
      sentSettingsJson: z.string(),
      /** The server has refused the phone's current credentials, and keeps the previous ones. */
      areCredentialsRefused: z.boolean(),
    })
    .nullable(),
  /** A link that the phone has dropped and the server has not yet revoked. */
  pendingRevocationLinkId: z.string().nullable(),
});
export type WatchAccessState = z.infer<typeof watchAccessSchema>;
export type LocalLink = NonNullable<WatchAccessState['link']>;

export type WatchAccessStore = StoreApi<WatchAccessState>;

export const WATCH_ACCESS_STORE: PersistedStoreDefinition<WatchAccessState> = {
  name: 'watchAccess',
  scope: 'app',
  version: 1,
  schema: watchAccessSchema,
  initialState: { account: null, link: null, pendingRevocationLinkId: null },
};

/** `hasFailed` is true from a failed update of the server until the next successful one. */
export const WATCH_SYNC_STORE: StoreDefinition<{ hasFailed: boolean }> = {
  scope: 'app',
  initialState: { hasFailed: false },
};

export function isCurrentLink(store: WatchAccessStore, linkId: string): boolean {
  return store.getState().link?.linkId === linkId;
}

/** Has no effect unless `linkId` is the current link. */
export function updateLink(store: WatchAccessStore, linkId: string, changes: Partial<LocalLink>): void {
  const { link } = store.getState();
  if (link?.linkId === linkId) {
    store.setState({ link: { ...link, ...changes } });
  }
}
