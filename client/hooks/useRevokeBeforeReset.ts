import { hasErrorCode } from '@/services/watchAccess/ServerError';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

/**
 * Returns a function that revokes the account's watch link, if any. When that fails it asks whether to continue, and
 * resolves with false if the user cancels.
 */
export function useRevokeBeforeReset(): () => Promise<boolean> {
  const { watchAccess } = useServices();
  const confirm = useConfirm();
  const t = useTranslate();

  return async () => {
    try {
      await watchAccess.revokeLink();
      return true;
    } catch (error) {
      const cause = hasErrorCode(error, 'unauthorized') ? 'sessionExpired' : 'serverUnreachable';
      return confirm({
        title: t(`watchAccess:notRevoked.${cause}`),
        message: t('watchAccess:notRevoked.message'),
        confirmLabel: t('watchAccess:notRevoked.continue'),
        isDestructive: true,
      });
    }
  };
}
