import { Banner } from '@/components/Banner';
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
import { useConfirmedMutation } from './useConfirmedMutation';
import { useServerLink } from './useServerLink';
import { WatchRow } from './WatchRow';

/** The screen while signed in. */
export function AccountPanel({ email }: { email: string }): ReactElement {
  const t = useTranslate();
  const { watchAccess } = useServices();
  const { link, pendingRevocationLinkId } = useStore(watchAccess.store);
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
      {pendingRevocationLinkId === null ? null : (
        <Banner
          icon="clock"
          tone="heat"
          title={t('watchAccess:revoke.pendingTitle')}
          message={t('watchAccess:revoke.pendingMessage')}
          isAnnounced
        />
      )}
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
