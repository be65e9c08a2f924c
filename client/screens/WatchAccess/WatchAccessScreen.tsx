import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountPanel } from './AccountPanel';
import { AccountRow } from './AccountRow';
import { Hero } from './Hero';
import { PendingRevocationBanner } from './PendingRevocationBanner';
import { RemoteAccessBanner } from './RemoteAccessBanner';
import { SignInFlow } from './SignInFlow';
import { useRemoteAccess } from './useRemoteAccess';

/** The cache ends with the screen, so it never outlives an account or holds a sign-in code. */
function createQueryClient(): QueryClient {
  const options = { gcTime: 0, retry: false, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function WatchAccessScreen(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Screen>
        <WatchAccessContent />
      </Screen>
    </QueryClientProvider>
  );
}

function WatchAccessContent(): ReactElement {
  const t = useTranslate();
  const { account, pendingRevocationLinkId } = useStore(useServices().stores.watchAccess);
  const remoteAccess = useRemoteAccess();

  if (account?.isSessionExpired) {
    return (
      <SignInFlow key="expired" fixedEmail={account.email}>
        <Banner
          icon="alert-circle"
          tone="heat"
          title={t('watchAccess:sessionExpired.title')}
          message={t('watchAccess:sessionExpired.message')}
          isAnnounced
        />
        <PendingRevocationBanner />
        <ListGroup>
          <AccountRow email={account.email} />
        </ListGroup>
      </SignInFlow>
    );
  }
  if (account) {
    return <AccountPanel email={account.email} />;
  }
  if (remoteAccess === 'unsupported' && pendingRevocationLinkId === null) {
    return (
      <>
        <Hero />
        <RemoteAccessBanner />
      </>
    );
  }
  return (
    <SignInFlow key="signedOut">
      <RemoteAccessBanner />
      <PendingRevocationBanner />
    </SignInFlow>
  );
}
