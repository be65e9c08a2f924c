import { applyPendingCommands } from '@shared/domain/command';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { HistoryRow } from './HistoryRow';
import { ReminderChip } from './ReminderChip';
import { Screen } from '@/components/Screen';
import { SpaReadinessCard } from '@/components/SpaReadinessCard';
import { useConnection } from '@/hooks/useConnection';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useTranslate } from '@/hooks/useTranslate';
import { getBodyName } from '@/lib/displayNames';
import type { StackScreenProps } from '@/navigation/routes';
import { findBody } from '@shared/domain/controllerState';
import { findSpa } from '@shared/domain/spa/spa';
import { useLayoutEffect, type ReactElement } from 'react';
import { BodySwitch } from './BodySwitch';
import { HeatModeSection } from './HeatModeSection';
import { SpaSettingsSection } from './SpaSettingsSection';
import { SpaModeHint } from './SpaModeHint';
import { TargetCard } from './TargetCard';

const BODY_ROLES = { pool: 'poolCirculation', spa: 'spaMode' } as const;

export function BodyDetailScreen({ navigation, route }: StackScreenProps<'BodyDetail'>): ReactElement {
  const { body: kind } = route.params;
  const t = useTranslate();
  const state = useControllerState();
  const controls = useControls();
  const isUnreachable = useIsUnreachable();
  const pendingCommands = useConnection((connection) => connection.pendingCommands);

  const reportedBody = state && findBody(state, kind);
  const title = reportedBody ? getBodyName(reportedBody, state, controls, t) : t(`bodies.${kind}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!reportedBody) {
    return (
      <Screen>
        <EmptyState
          icon="droplet"
          title={t('errors:unknownBody')}
          message={t('dashboard:detail.missingMessage')}
        />
      </Screen>
    );
  }
  const body = applyPendingCommands(reportedBody, pendingCommands);
  const bodyControl = controls.find((control) => control.role === BODY_ROLES[kind]);
  const spa = kind === 'spa' ? findSpa(state) : null;
  return (
    <Screen>
      <ConnectionBanner />
      <TargetCard body={body} controllerUnit={state.controllerUnits} />
      {bodyControl?.role === 'spaMode' ? <SpaModeHint spaMode={bodyControl} /> : null}
      {spa?.isCirculating && bodyControl && !isUnreachable ? (
        <SpaReadinessCard spa={spa} spaMode={bodyControl} controllerUnit={state.controllerUnits} />
      ) : null}
      {spa ? <SpaSettingsSection spa={spa} /> : null}
      <HeatModeSection body={body} hasHeatPump={state.hasHeatPump} />
      {bodyControl ? <BodySwitch control={bodyControl} /> : null}
      <HistoryRow />
      {kind === 'spa' ? <ReminderChip /> : null}
    </Screen>
  );
}
