import type { Persistence, Secret } from './Persistence';

/** The keychain entries. "Forget controller" erases them all. */
export interface Secrets {
  remotePassword: Secret;
  accountToken: Secret;
  relayToken: Secret;
  /** The JSON of the credentials that the server last accepted or refused, to detect a change. */
  sentLinkCredentials: Secret;
}

export function createSecrets(persistence: Persistence): Secrets {
  return {
    remotePassword: persistence.createSecret('remotePassword'),
    accountToken: persistence.createSecret('accountToken'),
    relayToken: persistence.createSecret('relayToken'),
    sentLinkCredentials: persistence.createSecret('sentLinkCredentials'),
  };
}
