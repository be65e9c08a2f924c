import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { playErrorHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { toControllerError } from '@shared/controller/ControllerError';
import type { DelayKind } from '@shared/domain/equipment';
import { useState, type ReactElement } from 'react';

export function DelaysSection({ delays }: { delays: DelayKind[] }): ReactElement {
  const t = useTranslate();
  const confirm = useConfirm();
  const { equipment } = useServices();
  const [isCancelling, setIsCancelling] = useState(false);

  const cancelDelays = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('equipment:delays.confirmTitle'),
      message: t('equipment:delays.confirmMessage'),
      confirmLabel: t('equipment:delays.cancel'),
      cancelLabel: t('equipment:delays.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsCancelling(true);
    try {
      await equipment.cancelDelays();
    } catch (error) {
      playErrorHaptic();
      const { code } = toControllerError(error, 'protocolError');
      showToast({ type: 'error', title: t('equipment:delays.failed'), message: t(`errors:${code}`) });
    }
    setIsCancelling(false);
  };

  return (
    <>
      <SectionLabel title={t('equipment:delays.section')} />
      <ListGroup>
        {delays.map((kind) => (
          <ListRow
            key={kind}
            icon="material:timer-sand"
            tone="heat"
            title={t(`equipment:delays.kinds.${kind}`)}
            subtitle={t('equipment:delays.hint')}
          />
        ))}
      </ListGroup>
      <Button
        variant="destructive"
        title={t('equipment:delays.cancel')}
        isLoading={isCancelling}
        onPress={() => void cancelDelays()}
      />
    </>
  );
}
