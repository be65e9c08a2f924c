import { RADII, SIZES, type BodyPalette } from '@/constants/theme';
import { useHoldRepeat } from '@/hooks/useHoldRepeat';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'accent' | 'plain';
  /** Makes it the large button of a body's card, in that card's colours. */
  palette?: BodyPalette;
  isDisabled?: boolean;
  /** Calls `onPress` repeatedly during a long press. */
  repeatsWhileHeld?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  palette,
  isDisabled = false,
  repeatsWhileHeld,
}: IconButtonProps): ReactElement {
  const holdHandlers = useHoldRepeat(onPress, isDisabled);
  const { colors } = useTheme();
  const variantColors = {
    filled: { foreground: colors.onFill, background: colors.primaryFill },
    accent: { foreground: colors.primary, background: 'transparent' },
    plain: { foreground: colors.secondaryText, background: 'transparent' },
  }[variant];
  const { foreground, background } = palette
    ? { foreground: palette.text, background: palette.button }
    : variantColors;
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={onPress}
      {...(repeatsWhileHeld ? holdHandlers : undefined)}
      style={[styles.button, palette && styles.large, { backgroundColor: background }]}
    >
      <Icon name={icon} size={palette ? 28 : 22} color={foreground} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  large: { width: 60, height: 60 },
});
