import type { ServiceContext } from '../ServiceContext';

/** Returns the saved remote password, or '' without one. Rejects when the keychain is unreadable. */
export async function readSavedPassword({ stores, secrets }: ServiceContext): Promise<string> {
  const password = stores.config.getState().config?.hasRemotePassword
    ? await secrets.remotePassword.read()
    : null;
  return password ?? '';
}
