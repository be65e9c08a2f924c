import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useConfirm } from '@/hooks/useConfirm';
import { usePendingWrite } from '@/hooks/usePendingWrite';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { DelayKind } from '@shared/domain/equipment/equipmentReadings';
import type { ReactElement } from 'react';

export function DelaysSection({ delays }: { delays: DelayKind[] }): ReactElement {
  const t = useTranslate();
  const confirm = useConfirm();
  const { equipment } = useServices();
  const isCancelling = usePendingWrite('cancelDelays') !== undefined;

  const cancelDelays = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('equipment:delays.confirmTitle'),
      message: t('equipment:delays.confirmMessage'),
      confirmLabel: t('equipment:delays.cancel'),
      cancelLabel: t('equipment:delays.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await equipment.cancelDelays();
    }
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
