import { Button } from '@/components/Button';
import { useCancelPlanBeforeReset } from '@/hooks/useCancelPlanBeforeReset';
import { useConfirm } from '@/hooks/useConfirm';
import { usePendingCreateWarning } from '@/hooks/usePendingCreateWarning';
import { useRevokeBeforeReset } from '@/hooks/useRevokeBeforeReset';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRequiredSignIn } from '@/lib/revocationText';
import { showToast } from '@/lib/toast';
import { useState, type ReactElement } from 'react';

export function ForgetControllerButton(): ReactElement {
  const t = useTranslate();
  const confirm = useConfirm();
  const cancelPlanBeforeReset = useCancelPlanBeforeReset();
  const revokeBeforeReset = useRevokeBeforeReset();
  const pendingCreateWarning = usePendingCreateWarning();
  const { setup, stores, watchAccess } = useServices();
  const [isForgetting, setIsForgetting] = useState(false);

  const forgetController = async (): Promise<void> => {
    const { account, pendingRevocations } = stores.watchAccess.getState();
    const isConfirmed = await confirm({
      title: t('settings:forget.title'),
      message: [
        t('settings:forget.message'),
        ...(pendingCreateWarning ? [`${pendingCreateWarning} ${t('schedules:recovery.forgetAdvice')}`] : []),
        ...(account ? [t('watchAccess:account.forgetMessage')] : []),
        ...pendingRevocations.flatMap((revocation) => describeRequiredSignIn(revocation, account, t) ?? []),
      ].join('\n\n'),
      confirmLabel: t('settings:forget.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsForgetting(true);
    try {
      if ((await cancelPlanBeforeReset()) && (await revokeBeforeReset())) {
        await watchAccess.signOut();
        await setup.forgetController();
      }
    } catch {
      // A toast outlives this screen, which a partial failure has already replaced with Welcome.
      showToast({
        type: 'error',
        title: t('settings:forget.failed'),
        message: t('settings:forget.failedAdvice'),
      });
    }
    setIsForgetting(false);
  };

  return (
    <Button
      variant="destructive"
      title={t('settings:forget.action')}
      isLoading={isForgetting}
      onPress={() => void forgetController()}
    />
  );
}
