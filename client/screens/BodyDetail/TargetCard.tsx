import { AppText } from '@/components/AppText';
import { BodySurface } from '@/components/BodySurface';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { Waves } from '@/components/Waves';
import { RADII, SPACING } from '@/constants/theme';
import { useValueAnnouncement } from '@/hooks/useAnnouncement';
import { useBodyPalette } from '@/hooks/useBodyPalette';
import { useBodyStatus } from '@/hooks/useBodyStatus';
import { useCanControl, useIsCommandPending } from '@/hooks/useConnection';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useServices } from '@/hooks/useServices';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useWaterReading } from '@/hooks/useWaterReading';
import { playSelectionHaptic } from '@/lib/haptics';
import type { Body } from '@shared/domain/controllerState';
import { getTargetLimits, stepTarget } from '@shared/domain/target';
import { type TemperatureUnit } from '@shared/domain/temperature';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TargetDial } from './TargetDial';
import { useTargetDrag } from './useTargetDrag';

/** Larger text would run into the dial's arc. */
const DIAL_TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: 1.2 } as const;

interface TargetCardProps {
  /** Includes the pending target. */
  body: Body;
  controllerUnit: TemperatureUnit;
}

export function TargetCard({ body, controllerUnit }: TargetCardProps): ReactElement {
  const t = useTranslate();
  const { commands } = useServices();
  const palette = useBodyPalette(body);
  const { draggedTemp, ...dragHandlers } = useTargetDrag(body, controllerUnit);
  const formatTemperature = useTemperatureFormatter();
  const status = useBodyStatus(body);
  const { currentTemp, lastReading } = useWaterReading(body);
  const canControl = useCanControl();
  const isPending = useIsCommandPending('setTarget', body.kind);
  const displayUnit = useDisplayUnit(controllerUnit);

  const targetTemp = draggedTemp ?? body.targetTemp;
  const targetLabel = t('dashboard:body.target', { temperature: formatTemperature(body.targetTemp) });
  useValueAnnouncement(targetLabel);
  const waterTemp = currentTemp ?? lastReading?.temp ?? null;
  const isWaterTempLive = canControl && currentTemp !== null;
  const reading =
    waterTemp === null
      ? null
      : t(isWaterTempLive ? 'dashboard:detail.now' : 'dashboard:body.lastReading', {
          temperature: formatTemperature(waterTemp),
        });

  const textProps = { ...DIAL_TEXT_PROPS, style: { color: palette.text } };

  const renderStepButton = (direction: 1 | -1): ReactElement => (
    <IconButton
      repeatsWhileHeld
      palette={palette}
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
      <BodySurface palette={palette}>
        <View
          accessible
          role="group"
          aria-label={reading ? `${targetLabel}, ${reading}` : targetLabel}
          aria-busy={isPending}
          style={styles.dial}
        >
          <TargetDial
            {...getTargetLimits(body, controllerUnit)}
            {...dragHandlers}
            palette={palette}
            isDisabled={!canControl}
            targetTemp={targetTemp}
            currentTemp={currentTemp}
          >
            <AppText variant="secondaryStrong" {...textProps}>
              {t('dashboard:detail.target')}
            </AppText>
            <AppText variant="display" {...textProps}>
              {formatTemperature(targetTemp)}
            </AppText>
            <AppText variant="bodyStrong" {...textProps}>
              {reading}
            </AppText>
          </TargetDial>
        </View>
        <View>
          {body.isCirculating ? <Waves isMoving={status.isWaterMoving} /> : null}
          <View style={styles.stepper}>
            {renderStepButton(-1)}
            <View style={[styles.status, { backgroundColor: palette.pill }]}>
              {isPending ? <Spinner color={palette.text} /> : null}
              {status.icon && !isPending ? <Icon name={status.icon} size={16} color={palette.text} /> : null}
              <AppText variant="captionStrong" isCentered style={{ color: palette.text }}>
                {isPending ? t('dashboard:detail.sending') : status.text}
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
  dial: { paddingVertical: SPACING.sm, zIndex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: 0,
  },
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
});
