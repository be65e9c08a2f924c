import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { ServerLinkQuery } from '@/hooks/useServerLink';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { LocalLink } from '@/stores/watchAccessStore';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FailureBanner } from './FailureBanner';
import { RevokeButton } from './RevokeButton';
import { useConfirmedMutation } from './useConfirmedMutation';
import { useOpenSetupAction } from './useOpenSetupAction';

export function LinkedSection({ link, query }: { link: LocalLink; query: ServerLinkQuery }): ReactElement {
  const t = useTranslate();
  const { watchAccess, stores } = useServices();
  const { hasFailed: hasUnsentChanges } = useStore(stores.watchSync);
  const openSetupAction = useOpenSetupAction();
  const resend = useMutation({
    mutationFn: () => watchAccess.resendCredentials(link.linkId),
    onSuccess: () => query.refetch(),
  });
  const relink = useConfirmedMutation(
    {
      title: t('watchAccess:linked.relinkTitle'),
      message: t('watchAccess:linked.relinkMessage'),
      confirmLabel: t('watchAccess:linked.relink'),
    },
    // After a lost reply, the server has replaced the link all the same.
    () => watchAccess.enableAccess().finally(() => void query.refetch()),
  );

  const isPasswordRejected = query.data?.isPasswordRejected === true;
  return (
    <>
      {isPasswordRejected || link.areCredentialsRefused ? (
        <Banner
          icon="alert-circle"
          tone="heat"
          title={t(isPasswordRejected ? 'errors:passwordRejected' : 'watchAccess:linked.refusedTitle')}
          message={t(
            isPasswordRejected ? 'watchAccess:linked.passwordMessage' : 'watchAccess:linked.refusedMessage',
          )}
          action={openSetupAction}
          secondaryAction={{
            title: t('actions.retry'),
            isLoading: resend.isPending,
            onPress: () => resend.mutate(),
          }}
          isAnnounced
        />
      ) : null}
      <FailureBanner error={relink.error ?? resend.error} />
      {hasUnsentChanges ? (
        <Banner icon="upload-cloud" message={t('watchAccess:linked.unsentChanges')} />
      ) : null}
      <Banner icon="lock" message={t('watchAccess:linked.note')} />
      <RevokeButton />
      <Button variant="text" {...relink.action} />
    </>
  );
}
