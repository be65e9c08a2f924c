import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Screen } from '@/components/Screen';
import { useCanControl } from '@/hooks/useConnection';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useFocusEffect } from '@react-navigation/native';
import { hasAnyReading } from '@shared/domain/equipment/equipmentReadings';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EquipmentCards } from './EquipmentCards';

export function EquipmentScreen(): ReactElement {
  const { equipment, connection } = useServices();
  useFocusEffect(useCallback(() => equipment.startPolling(), [equipment]));
  const refreshControl = useRefreshControl(() => connection.refresh().then(() => equipment.refresh()));
  return (
    <Screen width="full" refreshControl={refreshControl}>
      <ConnectionBanner />
      <EquipmentContent />
    </Screen>
  );
}

function EquipmentContent(): ReactElement {
  const t = useTranslate();
  const { equipment, stores } = useServices();
  const isLive = useCanControl();
  const isUnreachable = useIsUnreachable();
  const { readings, errorCode } = useStore(stores.equipment);
  if (isUnreachable) {
    return (
      <EmptyState
        icon="material:gauge"
        tone="neutral"
        title={t('equipment:unavailable.title')}
        message={t('equipment:unavailable.message')}
      />
    );
  }
  if (isLive && errorCode) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('equipment:readFailed')}
        message={t(`errors:${errorCode}`)}
        action={{ title: t('actions.retry'), onPress: () => void equipment.refresh() }}
      />
    );
  }
  if (!isLive || !readings) {
    return <ListSkeleton rowCount={4} />;
  }
  if (!hasAnyReading(readings)) {
    return (
      <EmptyState
        icon="material:gauge"
        title={t('equipment:empty.title')}
        message={t('equipment:empty.message')}
      />
    );
  }
  return <EquipmentCards readings={readings} />;
}
