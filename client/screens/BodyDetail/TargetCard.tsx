import { AppText } from '@/components/AppText';
import { BodySurface } from '@/components/BodySurface';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { Waves } from '@/components/Waves';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { useValueAnnouncement } from '@/hooks/useAnnouncement';
import { useBodyStatus } from '@/hooks/useBodyStatus';
import { useCanControl, useIsCommandPending } from '@/hooks/useConnection';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useSpaReadiness } from '@/hooks/useSpaReadiness';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { playSelectionHaptic } from '@/lib/haptics';
import type { Body } from '@shared/domain/controllerState';
import { getTargetLimits, stepTarget } from '@shared/domain/target';
import { type TemperatureUnit } from '@shared/domain/temperature';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TargetDial } from './TargetDial';

/** Larger text would run into the dial's arc. */
const DIAL_TEXT_PROPS = { color: 'onFill', isCentered: true, maxFontSizeMultiplier: 1.2 } as const;

interface TargetCardProps {
  /** Includes the pending target. */
  body: Body;
  controllerUnit: TemperatureUnit;
}

export function TargetCard({ body, controllerUnit }: TargetCardProps): ReactElement {
  const t = useTranslate();
  const { commands } = useServices();
  const { colors } = useTheme();
  const formatTemperature = useTemperatureFormatter();
  const formatters = useFormatters();
  const status = useBodyStatus(body);
  const readiness = useSpaReadiness();
  const canControl = useCanControl();
  const isPending = useIsCommandPending('setTarget', body.kind);
  const displayUnit = useDisplayUnit(controllerUnit);

  const target = formatTemperature(body.targetTemp);
  const targetLabel = t('dashboard:body.target', { temperature: target });
  useValueAnnouncement(targetLabel);
  const waterTemp = body.currentTemp ?? body.lastTemp;
  const isWaterTempLive = canControl && body.currentTemp !== null;
  const reading =
    waterTemp === null
      ? null
      : t(isWaterTempLive ? 'dashboard:detail.now' : 'dashboard:body.lastReading', {
          temperature: formatTemperature(waterTemp),
        });

  const statusText =
    body.kind === 'spa' && readiness?.phase === 'warming'
      ? t('spa:heatingFor', { duration: formatters.formatDuration(readiness.remainingMinutes, 'short') })
      : status.text;

  const renderStepButton = (direction: 1 | -1): ReactElement => (
    <IconButton
      repeatsWhileHeld
      variant="overlay"
      icon={direction === 1 ? 'plus' : 'minus'}
      label={t(direction === 1 ? 'dashboard:detail.raiseTarget' : 'dashboard:detail.lowerTarget')}
      isDisabled={!canControl || stepTarget(body, direction, controllerUnit, displayUnit) === null}
      onPress={() => {
        playSelectionHaptic();
        void commands.stepTarget(body.kind, direction);
      }}
    />
  );
  return (
    <View>
      <BodySurface kind={body.kind}>
        <View
          accessible
          role="group"
          aria-label={reading ? `${targetLabel}, ${reading}` : targetLabel}
          aria-busy={isPending}
          style={styles.dial}
        >
          <TargetDial
            {...getTargetLimits(body, controllerUnit)}
            targetTemp={body.targetTemp}
            currentTemp={body.currentTemp}
          >
            <AppText variant="secondaryStrong" {...DIAL_TEXT_PROPS}>
              {t('dashboard:detail.target')}
            </AppText>
            <AppText variant="display" {...DIAL_TEXT_PROPS}>
              {target}
            </AppText>
            <AppText variant="bodyStrong" {...DIAL_TEXT_PROPS}>
              {reading}
            </AppText>
          </TargetDial>
        </View>
        <View>
          <Waves isMoving={status.isWaterMoving} />
          <View style={styles.stepper}>
            {renderStepButton(-1)}
            <View style={styles.status}>
              {isPending ? <Spinner color={colors.onFill} /> : null}
              {status.icon && !isPending ? <Icon name={status.icon} size={16} color={colors.onFill} /> : null}
              <AppText variant="captionStrong" color="onFill" isCentered>
                {isPending ? t('dashboard:detail.sending') : statusText}
              </AppText>
            </View>
            {renderStepButton(1)}
          </View>
        </View>
      </BodySurface>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { paddingVertical: SPACING.xl },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.button,
    backgroundColor: OVERLAYS.pill,
  },
});
