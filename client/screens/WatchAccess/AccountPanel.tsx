import { ListGroup } from '@/components/ListGroup';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountRow } from './AccountRow';
import { EnableSection } from './EnableSection';
import { FailureBanner } from './FailureBanner';
import { Hero } from './Hero';
import { LinkedSection } from './LinkedSection';
import { PendingRevocationBanner } from './PendingRevocationBanner';
import { useConfirmedMutation } from './useConfirmedMutation';
import { useServerLink } from './useServerLink';
import { WatchRow } from './WatchRow';

/** The content of Watch access while the account `email` has a valid session. */
export function AccountPanel({ email }: { email: string }): ReactElement {
  const t = useTranslate();
  const { watchAccess, stores } = useServices();
  const { link } = useStore(stores.watchAccess);
  const query = useServerLink();
  const deletion = useConfirmedMutation(
    {
      title: t('watchAccess:account.deleteTitle'),
      message: t('watchAccess:account.deleteMessage'),
      confirmLabel: t('watchAccess:account.delete'),
      isDestructive: true,
    },
    () => watchAccess.deleteAccount(),
  );

  return (
    <>
      <Hero />
      <FailureBanner
        error={query.error}
        action={{
          title: t('actions.retry'),
          isLoading: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
      <PendingRevocationBanner />
      <ListGroup>
        {link ? <WatchRow link={link} query={query} /> : null}
        <AccountRow email={email} />
      </ListGroup>
      {link ? <LinkedSection link={link} query={query} /> : <EnableSection query={query} />}
      <FailureBanner error={deletion.error} />
      <TextButton tone="danger" isEmphasized={false} {...deletion.action} />
    </>
  );
}
