import { findSpa } from '@shared/domain/spa/spa';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Screen } from '@/components/Screen';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useForecasts } from '../../hooks/useForecasts';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useServices } from '@/hooks/useServices';
import type { ReactElement } from 'react';
import { AirSensorHint } from './AirSensorHint';
import { BodyCards } from './BodyCards';
import { ControlsSection } from './ControlsSection';
import { DashboardColumns } from './DashboardColumns';
import { DashboardEntries } from './DashboardEntries';
import { DashboardHeader } from './DashboardHeader';
import { DashboardLoadingState } from './DashboardLoadingState';
import { FreezeBanner } from './FreezeBanner';
import { SpaSection } from './SpaSection';
import { UpNextSection } from './UpNextSection';

export function DashboardScreen(): ReactElement {
  const { connection } = useServices();
  const state = useControllerState();
  const controls = useControls();
  const forecasts = useForecasts(controls);
  const spa = state && findSpa(state);
  const spaMode = controls.find((control) => control.role === 'spaMode');
  const refreshControl = useRefreshControl(() => connection.refresh());
  return (
    <Screen width="full" refreshControl={refreshControl}>
      <DashboardHeader airTemp={state?.airTemp ?? null} />
      <ConnectionBanner />
      <FreezeBanner />
      <AirSensorHint />
      {state ? (
        <DashboardColumns
          water={
            <>
              <DashboardEntries state={state} />
              <BodyCards state={state} controls={controls} />
              {spa && spaMode ? <SpaSection state={state} spa={spa} spaMode={spaMode} /> : null}
            </>
          }
          controls={<ControlsSection state={state} {...forecasts} />}
          details={<UpNextSection {...forecasts} />}
        />
      ) : (
        <DashboardLoadingState />
      )}
    </Screen>
  );
}
