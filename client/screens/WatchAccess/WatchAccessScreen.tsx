import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ServerQueryProvider } from '@/context/ServerQueryProvider';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountPanel } from './AccountPanel';
import { AccountRow } from './AccountRow';
import { Hero } from './Hero';
import { PendingRevocationBanners } from './PendingRevocationBanners';
import { RemoteAccessBanner } from './RemoteAccessBanner';
import { SignInFlow } from './SignInFlow';
import { useRemoteAccess } from './useRemoteAccess';

export function WatchAccessScreen(): ReactElement {
  return (
    <ServerQueryProvider>
      <Screen>
        <WatchAccessContent />
      </Screen>
    </ServerQueryProvider>
  );
}

function WatchAccessContent(): ReactElement {
  const t = useTranslate();
  const { account, pendingRevocations } = useStore(useServices().stores.watchAccess);
  const remoteAccess = useRemoteAccess();
  const [isSignInRequested, setIsSignInRequested] = useState(false);

  if (account?.isSessionExpired) {
    return (
      <SignInFlow key="expired">
        <Banner
          icon="alert-circle"
          tone="heat"
          title={t('watchAccess:sessionExpired.title')}
          message={t('watchAccess:sessionExpired.message')}
          isAnnounced
        />
        <PendingRevocationBanners />
        <ListGroup>
          <AccountRow email={account.email} />
        </ListGroup>
      </SignInFlow>
    );
  }
  if (account) {
    return <AccountPanel email={account.email} />;
  }
  if (remoteAccess === 'unsupported' && pendingRevocations.length === 0 && !isSignInRequested) {
    return (
      <>
        <Hero />
        <RemoteAccessBanner />
        <Button
          variant="text"
          title={t('watchAccess:account.manage')}
          onPress={() => setIsSignInRequested(true)}
        />
      </>
    );
  }
  return (
    <SignInFlow key="signedOut">
      <RemoteAccessBanner />
      <PendingRevocationBanners />
    </SignInFlow>
  );
}
