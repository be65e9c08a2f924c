import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/ListSkeleton';
import { SectionLabel } from '@/components/SectionLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ServerLinkQuery } from '@/hooks/useServerLink';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FailureBanner } from './FailureBanner';
import { RemoteAccessBanner } from './RemoteAccessBanner';
import { RevokeButton } from './RevokeButton';
import { useRemoteAccess } from './useRemoteAccess';
import { useWatchSetupHint } from './useWatchSetupHint';

/** Shown while this phone has no link. The account may have one from another phone. */
export function EnableSection({ query }: { query: ServerLinkQuery }): ReactElement {
  const t = useTranslate();
  const { otherLinkId } = useStore(useServices().stores.watchAccess);
  const remoteAccess = useRemoteAccess();
  if (query.isPending && !query.isFetched) {
    return <ListSkeleton rowCount={2} />;
  }

  return (
    <>
      {otherLinkId !== null ? (
        <>
          <Banner
            icon="link"
            tone="primary"
            title={t('watchAccess:otherLink.title')}
            message={t('watchAccess:otherLink.message')}
          />
          <RevokeButton />
        </>
      ) : null}
      {remoteAccess === 'setUp' ? <EnableForm query={query} /> : <RemoteAccessBanner />}
    </>
  );
}

function EnableForm({ query }: { query: ServerLinkQuery }): ReactElement {
  const t = useTranslate();
  const { watchAccess } = useServices();
  const setupHint = useWatchSetupHint();
  const enable = useMutation({
    mutationFn: () => watchAccess.enableAccess(),
    // After a lost reply, the server holds the link all the same.
    onError: () => void query.refetch(),
  });
  const progressText = enable.isPending ? t('watchAccess:enable.progress') : null;
  useAnnouncement(progressText);

  return (
    <>
      {setupHint ? <Banner icon="watch" tone="water" message={setupHint} /> : null}
      <SectionLabel title={t('watchAccess:enable.disclosureTitle')} />
      <ListGroup>
        <ListRow
          icon="key"
          tone="primary"
          title={t('watchAccess:enable.credentials')}
          subtitle={t('watchAccess:enable.credentialsDetail')}
        />
        <ListRow
          icon="sliders"
          tone="primary"
          title={t('watchAccess:enable.settings')}
          subtitle={t('watchAccess:enable.settingsDetail')}
        />
      </ListGroup>
      <Footnote>{t('watchAccess:enable.note')}</Footnote>
      <FailureBanner error={enable.error} />
      <Button
        title={t('watchAccess:enable.action')}
        isLoading={enable.isPending}
        onPress={() => enable.mutate()}
      />
      {progressText ? <Footnote isCentered>{progressText}</Footnote> : null}
    </>
  );
}
