import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { FailureBanner } from './FailureBanner';
import { useConfirmedMutation } from './useConfirmedMutation';

export function RevokeButton(): ReactElement {
  const t = useTranslate();
  const { watchAccess } = useServices();
  const { action, error } = useConfirmedMutation(
    {
      title: t('watchAccess:revoke.title'),
      message: t('watchAccess:revoke.message'),
      confirmLabel: t('watchAccess:revoke.action'),
      isDestructive: true,
    },
    () => watchAccess.revokeOrAbandonLink(),
  );
  return (
    <>
      <FailureBanner error={error} />
      <Button variant="destructive" {...action} />
    </>
  );
}
