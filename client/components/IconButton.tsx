import { OVERLAYS, RADII, SIZES } from '@/constants/theme';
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
  /** 'overlay' is the large button for a gradient. */
  variant?: 'filled' | 'accent' | 'plain' | 'overlay';
  isDisabled?: boolean;
  /** Calls `onPress` repeatedly during a long press. */
  repeatsWhileHeld?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  repeatsWhileHeld,
}: IconButtonProps): ReactElement {
  const holdHandlers = useHoldRepeat(onPress, isDisabled);
  const { colors } = useTheme();
  const { foreground, background } = {
    filled: { foreground: colors.onFill, background: colors.primaryFill },
    accent: { foreground: colors.primary, background: 'transparent' },
    plain: { foreground: colors.secondaryText, background: 'transparent' },
    overlay: { foreground: colors.onFill, background: OVERLAYS.button },
  }[variant];
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={onPress}
      {...(repeatsWhileHeld ? holdHandlers : undefined)}
      style={[styles.button, variant === 'overlay' && styles.large, { backgroundColor: background }]}
    >
      <Icon name={icon} size={variant === 'overlay' ? 28 : 22} color={foreground} />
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
