import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';

/** Returns a function that offers to revoke the account's watch link, if any, when the remote login is removed. */
export function useOfferRevocation(): () => Promise<void> {
  const t = useTranslate();
  const confirm = useConfirm();
  const { watchAccess } = useServices();

  return async () => {
    const isAccepted =
      (await watchAccess.hasLink()) &&
      (await confirm({
        title: t('watchAccess:revoke.title'),
        message: t('watchAccess:revoke.loginRemoved'),
        confirmLabel: t('watchAccess:revoke.action'),
        cancelLabel: t('watchAccess:revoke.keep'),
        isDestructive: true,
      }));
    if (isAccepted && !(await watchAccess.revokeOrAbandonLink())) {
      showToast({
        type: 'error',
        title: t('watchAccess:revoke.pendingTitle'),
        message: t('watchAccess:revoke.pendingAdvice'),
      });
    }
  };
}
