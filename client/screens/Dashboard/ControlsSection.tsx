import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/Grid';
import { SectionLabel } from '@/components/SectionLabel';
import type { Forecasts } from './useForecasts';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { getTileCaption } from '@/lib/changeText';
import { useNavigation } from '@react-navigation/native';
import type { ControllerState } from '@shared/domain/controllerState';
import { findLightShowControl } from '@shared/domain/lightShowRules';
import { findNextChange } from '@shared/domain/schedules/upcomingChanges';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ControlTile } from './ControlTile';

interface ControlsSectionProps extends Forecasts {
  state: ControllerState;
}

export function ControlsSection({ state, forecasts, controllerMs }: ControlsSectionProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const changingShow = useStore(useServices().stores.lightShowActivity, ({ change }) => change?.lightShow);
  const tiles = forecasts.filter(({ control }) => control.showOnDashboard);
  if (tiles.length === 0) {
    return (
      <EmptyState
        icon="toggle-left"
        title={t('dashboard:noControls.title')}
        message={t('dashboard:noControls.message')}
        action={{
          title: t('dashboard:noControls.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Circuits' }),
        }}
      />
    );
  }
  const lightShowControl = findLightShowControl(
    tiles.map(({ control }) => control),
    state,
  );
  const changingCaption = changingShow && t('lights:changing', { name: t(`lights:names.${changingShow}`) });
  return (
    <>
      <SectionLabel title={t('dashboard:sections.controls')} />
      <Grid columnCount={2}>
        {tiles.map(({ control, changes }) => {
          const nextChange = findNextChange({ control, changes });
          const hasLightShows = control === lightShowControl;
          const timingCaption = nextChange && getTileCaption(nextChange, { controllerMs, formatters, t });
          const caption = hasLightShows ? (changingCaption ?? timingCaption) : timingCaption;
          return (
            <ControlTile
              key={control.controlId}
              control={control}
              caption={caption}
              hasLightShows={hasLightShows}
            />
          );
        })}
      </Grid>
    </>
  );
}
