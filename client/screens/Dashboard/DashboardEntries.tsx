import { Grid } from '@/components/Grid';
import { useCanControl } from '@/hooks/useConnection';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import { hasActiveDelay } from '@shared/domain/circuits/delays';
import type { ControllerState } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';
import { EntryButton } from './EntryButton';

/** The ways to History and Equipment. An entry that the installation lacks is left out. */
export function DashboardEntries({ state }: { state: ControllerState }): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const hasHistory = useAdapterCapability('hasHistory');
  const isDelayActive = useCanControl() && hasActiveDelay(state);
  const hasEquipment = state.hasEquipmentReadings || isDelayActive;
  if (!hasHistory && !hasEquipment) {
    return null;
  }
  const warning = isDelayActive
    ? ({ text: t('equipment:entry.delay'), icon: 'material:timer-sand' } as const)
    : null;
  return (
    <Grid columnCount={hasHistory && hasEquipment ? 2 : 1}>
      {hasHistory ? (
        <EntryButton
          title={t('history:title')}
          icon="material:chart-line"
          onPress={() => navigation.navigate('History')}
        />
      ) : null}
      {hasEquipment ? (
        <EntryButton
          title={t('equipment:title')}
          icon="material:gauge"
          warning={warning}
          onPress={() => navigation.navigate('Equipment')}
        />
      ) : null}
    </Grid>
  );
}
