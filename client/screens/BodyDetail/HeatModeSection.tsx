import { Footnote } from '@/components/Footnote';
import { Grid } from '@/components/Grid';
import type { IconName } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { useCanControl, useIsCommandPending } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeatModeName } from '@/lib/displayNames';
import { playSelectionHaptic } from '@/lib/haptics';
import { heatModeSchema, type Body, type ReportedHeatMode } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeatModeOption } from './HeatModeOption';

const HEAT_MODE_ICONS: Record<ReportedHeatMode, IconName> = {
  off: 'material:power',
  heater: 'material:fire',
  solarPreferred: 'material:weather-partly-cloudy',
  solar: 'material:white-balance-sunny',
  other: 'material:tune-variant',
};

const HEAT_PUMP_ICONS: Record<ReportedHeatMode, IconName> = {
  ...HEAT_MODE_ICONS,
  solarPreferred: 'material:heat-pump-outline',
  solar: 'material:heat-pump',
};

interface HeatModeSectionProps {
  /** Includes the pending heat mode. */
  body: Body;
  hasHeatPump: boolean;
}

export function HeatModeSection({ body, hasHeatPump }: HeatModeSectionProps): ReactElement {
  const t = useTranslate();
  const { commands } = useServices();
  const canControl = useCanControl();
  const isPending = useIsCommandPending('setHeatMode', body.kind);

  const supportedModes = heatModeSchema.options.filter((mode) => body.supportedHeatModes.includes(mode));
  const unsupportedMode = supportedModes.some((mode) => mode === body.heatMode) ? null : body.heatMode;
  const modes = unsupportedMode ? [...supportedModes, unsupportedMode] : supportedModes;
  const selectMode = (mode: ReportedHeatMode): void => {
    if (mode !== body.heatMode && mode !== 'other') {
      playSelectionHaptic();
      void commands.setHeatMode(body.kind, mode);
    }
  };
  return (
    <>
      <SectionLabel title={t('dashboard:detail.heatMode')} />
      <View role="radiogroup" aria-label={t('dashboard:detail.heatMode')}>
        <Grid columnCount={2}>
          {modes.map((mode) => (
            <HeatModeOption
              key={mode}
              name={getHeatModeName(mode, hasHeatPump, t)}
              icon={(hasHeatPump ? HEAT_PUMP_ICONS : HEAT_MODE_ICONS)[mode]}
              tone={mode === 'off' ? 'primary' : 'heat'}
              isSelected={mode === body.heatMode}
              isPending={isPending && mode === body.heatMode}
              isDisabled={!canControl}
              onSelect={() => selectMode(mode)}
            />
          ))}
        </Grid>
      </View>
      {unsupportedMode ? <Footnote>{t('dashboard:detail.otherHeatMode')}</Footnote> : null}
    </>
  );
}
