import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useValueAnnouncement } from '@/hooks/useAnnouncement';
import { playSelectionHaptic } from '@/lib/haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  valueText: string;
  /** Appears under the value without moving the buttons, which a finger may be on. */
  caption?: string;
  onStep(direction: 1 | -1): void;
  canDecrease: boolean;
  canIncrease: boolean;
}

export function Stepper({
  label,
  valueText,
  caption,
  onStep,
  canDecrease,
  canIncrease,
}: StepperProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  useValueAnnouncement(valueText);
  const handleStep = (direction: 1 | -1): void => {
    playSelectionHaptic();
    onStep(direction);
  };
  return (
    <View style={[styles.stepper, { backgroundColor: colors.mutedSurface }]}>
      <IconButton
        repeatsWhileHeld
        variant="accent"
        icon="minus"
        label={t('stepper.decrease', { label })}
        isDisabled={!canDecrease}
        onPress={() => handleStep(-1)}
      />
      <View>
        <AppText variant="headline" isCentered style={styles.value}>
          {valueText}
        </AppText>
        {caption ? (
          <AppText variant="caption" isCentered style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <IconButton
        repeatsWhileHeld
        variant="accent"
        icon="plus"
        label={t('stepper.increase', { label })}
        isDisabled={!canIncrease}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.icon,
  },
  value: { minWidth: 52, fontVariant: ['tabular-nums'] },
  caption: { marginHorizontal: -SPACING.md },
});
