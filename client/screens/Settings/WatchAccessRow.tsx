import { ListRow } from '@/components/ListRow';
import { ServerQueryProvider } from '@/context/ServerQueryProvider';
import { usePendingRevocations } from '@/hooks/usePendingRevocations';
import { useServerLink } from '@/hooks/useServerLink';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

type AccessStatus =
  | 'notRevoked'
  | 'signedOut'
  | 'off'
  | 'sessionExpired'
  | 'unknown'
  | 'checking'
  | 'otherLink'
  | 'attention'
  | 'online';

export function WatchAccessRow(): ReactElement {
  return (
    <ServerQueryProvider>
      <StatusRow />
    </ServerQueryProvider>
  );
}

function StatusRow(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const status = useAccessStatus();
  return (
    <ListRow
      icon="watch"
      tone="water"
      title={t('routes.WatchAccess')}
      value={t(`watchAccess:status.${status}`)}
      onPress={() => navigation.navigate('WatchAccess')}
    />
  );
}

/** Goes by the server, because another phone can revoke or replace the link. */
function useAccessStatus(): AccessStatus {
  const { account, link } = useStore(useServices().stores.watchAccess);
  const pendingRevocations = usePendingRevocations();
  const { data: serverLink, isError } = useServerLink();
  if (pendingRevocations.length > 0) {
    return 'notRevoked';
  }
  if (account === null) {
    // A link from an earlier installation may still work.
    return 'signedOut';
  }
  if (account.isSessionExpired) {
    return 'sessionExpired';
  }
  if (isError) {
    return 'unknown';
  }
  if (!serverLink) {
    return serverLink === null ? 'off' : 'checking';
  }
  if (serverLink.linkId !== link?.linkId) {
    return 'otherLink';
  }
  return serverLink.isPasswordRejected || link.areCredentialsRefused ? 'attention' : 'online';
}
