import type { PendingRevocation, WatchAccessState } from '@/stores/watchAccessStore';
import type { Translate } from './i18n';

/** Says which sign-in the revocation needs. Returns null when the session of `account` can complete it. */
export function describeRequiredSignIn(
  { email }: PendingRevocation,
  account: WatchAccessState['account'],
  t: Translate,
): string | null {
  if (email === null) {
    return t('watchAccess:revoke.pendingUnknownAccount');
  }
  const hasSession = account?.email === email && !account.isSessionExpired;
  return hasSession ? null : t('watchAccess:revoke.pendingSignedOut', { email });
}
