import { Button } from '@/components/Button';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { FailureBanner } from './FailureBanner';
import { useConfirmedMutation } from './useConfirmedMutation';

export function RevokeButton({ revoke }: { revoke(): Promise<void> }): ReactElement {
  const t = useTranslate();
  const { action, error } = useConfirmedMutation(
    {
      title: t('watchAccess:revoke.title'),
      message: t('watchAccess:revoke.message'),
      confirmLabel: t('watchAccess:revoke.action'),
      isDestructive: true,
    },
    revoke,
  );
  return (
    <>
      <FailureBanner error={error} />
      <Button variant="destructive" {...action} />
    </>
  );
}
