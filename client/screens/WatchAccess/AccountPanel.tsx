import { ListGroup } from '@/components/ListGroup';
import { TextButton } from '@/components/TextButton';
import { useServerLink } from '@/hooks/useServerLink';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountRow } from './AccountRow';
import { EnableSection } from './EnableSection';
import { FailureBanner } from './FailureBanner';
import { Hero } from './Hero';
import { LinkedSection } from './LinkedSection';
import { PendingRevocationBanners } from './PendingRevocationBanners';
import { useConfirmedMutation } from './useConfirmedMutation';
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
          onPress: () => {
            watchAccess.requestSync(0);
            void query.refetch();
          },
        }}
      />
      <PendingRevocationBanners />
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
