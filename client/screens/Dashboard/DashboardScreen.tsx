import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Screen } from '@/components/Screen';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useServices } from '@/hooks/useServices';
import type { ReactElement } from 'react';
import { BodyCards } from './BodyCards';
import { ControlsSection } from './ControlsSection';
import { DashboardColumns } from './DashboardColumns';
import { DashboardHeader } from './DashboardHeader';
import { DashboardLoadingState } from './DashboardLoadingState';
import { FreezeBanner } from './FreezeBanner';

export function DashboardScreen(): ReactElement {
  const { connection } = useServices();
  const state = useControllerState();
  const controls = useControls();
  const refreshControl = useRefreshControl(() => connection.refresh());
  return (
    <Screen width="full" refreshControl={refreshControl}>
      <DashboardHeader airTemp={state?.airTemp ?? null} />
      <ConnectionBanner />
      <FreezeBanner />
      {state ? (
        <DashboardColumns
          water={<BodyCards state={state} controls={controls} />}
          controls={<ControlsSection controls={controls} />}
        />
      ) : (
        <DashboardLoadingState />
      )}
    </Screen>
  );
}
