import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/Grid';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { getTileCaption } from '@/lib/changeText';
import { useNavigation } from '@react-navigation/native';
import type { Control } from '@shared/domain/circuits/control';
import type { ControllerState } from '@shared/domain/controllerState';
import { findLightShowControl } from '@shared/domain/lightShowRules';
import { findNextChange, type ControlForecast } from '@shared/domain/schedules/upcomingChanges';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ControlsHeader } from './ControlsHeader';
import { ControlTile } from './ControlTile';
import type { Forecasts } from '../../hooks/useForecasts';

interface ControlsSectionProps extends Forecasts {
  state: ControllerState;
}

export function ControlsSection({ state, forecasts, controllerMs }: ControlsSectionProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { stores } = useServices();
  const changingShow = useStore(stores.lightShowActivity, ({ change }) => change?.lightShow);
  const { lastChosen } = useStore(stores.lightShow);
  const controls = forecasts.map(({ control }) => control);
  const tiles = forecasts.filter(({ control }) => control.showOnDashboard);
  const lightShowControl = findLightShowControl(
    tiles.map(({ control }) => control),
    state,
  );

  const getCaption = (forecast: ControlForecast<Control>): string | undefined => {
    if (forecast.control === lightShowControl) {
      if (changingShow) {
        return t('lights:changing', { name: t(`lights:names.${changingShow}`) });
      }
      if (lastChosen && forecast.control.isOn) {
        return t(`lights:names.${lastChosen}`);
      }
    }
    const nextChange = findNextChange(forecast);
    return nextChange && getTileCaption(nextChange, { controllerMs, formatters, t });
  };

  return (
    <>
      <ControlsHeader state={state} controls={controls} controllerMs={controllerMs} />
      {tiles.length === 0 ? (
        <EmptyState
          icon="toggle-left"
          title={t('dashboard:noControls.title')}
          message={t('dashboard:noControls.message')}
          action={{
            title: t('dashboard:noControls.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Circuits' }),
          }}
        />
      ) : (
        <Grid columnCount={2}>
          {tiles.map((forecast) => (
            <ControlTile
              key={forecast.control.controlId}
              control={forecast.control}
              caption={getCaption(forecast)}
              hasLightShows={forecast.control === lightShowControl}
            />
          ))}
        </Grid>
      )}
    </>
  );
}
