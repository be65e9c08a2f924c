import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

/** A link that the phone has dropped and the server has not yet revoked. */
const pendingRevocationSchema = z.object({
  linkId: z.string(),
  /** The account that can revoke it. Null when format version 1 stored it after a sign-out. */
  email: z.string().nullable(),
});
export type PendingRevocation = z.infer<typeof pendingRevocationSchema>;

const watchAccessSchema = z.object({
  /** The code that the user is to enter. Stored, because the system may end the app while they read the mail. */
  codeRequest: z.object({ email: z.string(), requestedAt: z.number() }).nullable(),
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
  /** The account's link at the last read, when this phone does not have it. */
  otherLinkId: z.string().nullable(),
  pendingRevocations: z.array(pendingRevocationSchema),
});
export type WatchAccessState = z.infer<typeof watchAccessSchema>;
export type LocalLink = NonNullable<WatchAccessState['link']>;

export type WatchAccessStore = StoreApi<WatchAccessState>;

const version1Schema = watchAccessSchema
  .pick({ account: true, link: true })
  .extend({ pendingRevocationLinkId: z.string().nullable() });

export const WATCH_ACCESS_STORE: PersistedStoreDefinition<WatchAccessState> = {
  name: 'watchAccess',
  scope: 'app',
  version: 2,
  schema: watchAccessSchema,
  initialState: { codeRequest: null, account: null, link: null, otherLinkId: null, pendingRevocations: [] },
  migrateState: (state): WatchAccessState => {
    const { account, link, pendingRevocationLinkId: linkId } = version1Schema.parse(state);
    const pendingRevocations = linkId === null ? [] : [{ linkId, email: account?.email ?? null }];
    return { codeRequest: null, account, link, otherLinkId: null, pendingRevocations };
  },
};

/** `hasFailed` is true from a failed update of the server until the next successful one. */
export const WATCH_SYNC_STORE: StoreDefinition<{ hasFailed: boolean }> = {
  scope: 'app',
  initialState: { hasFailed: false },
};

/** Returns the id of the account's link, as far as the phone knows. */
export function getKnownLinkId({ link, otherLinkId }: WatchAccessState): string | null {
  return link?.linkId ?? otherLinkId;
}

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
