import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useCanControl } from '@/hooks/useConnection';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ControllerState } from '@shared/domain/controllerState';
import { hasActiveDelay } from '@shared/domain/circuits/delays';
import type { ReactElement } from 'react';

export function EquipmentEntry({ state }: { state: ControllerState }): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const isDelayActive = useCanControl() && hasActiveDelay(state);
  if (!state.hasEquipmentReadings && !isDelayActive) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('equipment:title')}
        subtitle={t(isDelayActive ? 'equipment:entry.delay' : 'equipment:entry.readings')}
        icon={isDelayActive ? 'material:timer-sand' : 'material:gauge'}
        tone={isDelayActive ? 'heat' : 'water'}
        onPress={() => navigation.navigate('Equipment')}
      />
    </ListGroup>
  );
}
