import { GRADIENTS, RADII, SHADOWS, SIZES, SPACING, type Theme, type ToneColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

type ButtonVariant = 'primary' | 'heat' | 'tinted' | 'destructive' | 'text';

export interface ButtonAction {
  title: string;
  /** The full name of an action whose `title` is abbreviated. */
  'aria-label'?: string;
  onPress(): void;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', icon, style, ...action }: ButtonProps): ReactElement {
  const { title, isLoading } = action;
  const { foreground, background } = getButtonColors(useTheme(), variant);
  return (
    <SpringPressable
      {...getActionProps(action)}
      style={[
        styles.button,
        variant === 'destructive' && styles.raised,
        { backgroundColor: background },
        style,
      ]}
    >
      {isLoading ? <Spinner color={foreground} /> : null}
      {icon && !isLoading ? <Icon name={icon} color={foreground} /> : null}
      <AppText variant="headline" isCentered style={{ color: foreground }}>
        {title}
      </AppText>
    </SpringPressable>
  );
}

export function getActionProps({
  title,
  'aria-label': label = title,
  onPress,
  isLoading = false,
  isDisabled = false,
}: ButtonAction): SpringPressableProps {
  return {
    'aria-label': label,
    'aria-busy': isLoading,
    disabled: isDisabled || isLoading,
    isDimmed: isDisabled && !isLoading,
    onPress,
  };
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant): ToneColors {
  switch (variant) {
    case 'primary':
      return { foreground: colors.onFill, background: colors.primaryFill };
    case 'heat':
      return { foreground: colors.onFill, background: GRADIENTS.spa[0] };
    case 'tinted':
      return tones.primary;
    case 'destructive':
      return { foreground: colors.danger, background: colors.surface };
    case 'text':
      return { foreground: colors.primary, background: 'transparent' };
  }
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  raised: { boxShadow: SHADOWS.card },
});
