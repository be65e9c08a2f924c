import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface EntryButtonProps {
  title: string;
  icon: IconName;
  /** Replaces the visible title, in the warning colours. */
  warning?: { text: string; icon: IconName } | null;
  onPress(): void;
}

export function EntryButton({ title, icon, warning, onPress }: EntryButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <SpringPressable
      aria-label={warning ? `${title}, ${warning.text}` : title}
      onPress={onPress}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        { backgroundColor: warning ? tones.heat.background : colors.surface },
      ]}
    >
      <Icon name={warning?.icon ?? icon} color={warning ? tones.heat.foreground : colors.primary} />
      <AppText variant={isNarrow ? 'captionStrong' : 'cardTitle'} tone={warning ? 'heat' : undefined}>
        {warning?.text ?? title}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.icon,
    boxShadow: SHADOWS.card,
  },
  narrow: { gap: 6, paddingHorizontal: SPACING.sm },
});
