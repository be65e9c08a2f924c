import { Grid } from '@/components/Grid';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ControllerState } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';
import { EntryButton } from './EntryButton';
import { useEquipmentWarning } from './useEquipmentWarning';

/** The ways to History and Equipment. An entry that the installation lacks is left out. */
export function DashboardEntries({ state }: { state: ControllerState }): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const hasHistory = useAdapterCapability('hasHistory');
  const warning = useEquipmentWarning(state);
  const hasEquipment = state.hasEquipmentReadings || warning !== null;
  if (!hasHistory && !hasEquipment) {
    return null;
  }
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
