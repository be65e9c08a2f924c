import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useRevokeBeforeReset } from '@/hooks/useRevokeBeforeReset';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';
import { getKnownLinkId } from '@/stores/watchAccessStore';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

export function AccountRow({ email }: { email: string }): ReactElement {
  const t = useTranslate();
  const confirm = useConfirm();
  const { watchAccess, stores } = useServices();
  const revokeBeforeReset = useRevokeBeforeReset();

  const confirmRevocation = (): Promise<boolean> =>
    confirm({
      title: t('watchAccess:account.signOutTitle'),
      message: t('watchAccess:revoke.message'),
      confirmLabel: t('watchAccess:account.signOut'),
      isDestructive: true,
    });
  const signOut = useMutation({
    mutationFn: async () => {
      const isConfirmed =
        getKnownLinkId(stores.watchAccess.getState()) === null || (await confirmRevocation());
      if (isConfirmed && (await revokeBeforeReset())) {
        await watchAccess.signOut();
      }
    },
    onError: () => showToast({ type: 'error', title: t('watchAccess:failures.unexpected') }),
  });

  return (
    <ListRow
      icon="mail"
      tone="neutral"
      title={email}
      detail={
        <TextButton
          variant="bodyStrong"
          title={t('watchAccess:account.signOut')}
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
    />
  );
}
