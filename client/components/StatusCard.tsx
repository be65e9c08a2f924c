import { DISABLED_OPACITY, RADII, SHADOWS, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { IconContainer } from './IconContainer';

/** With less room for the texts, the action moves below them. */
const MIN_SUMMARY_WIDTH = 200;

export interface StatusCardContent {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

interface StatusCardProps extends StatusCardContent {
  action: ButtonAction;
  onPress?(): void;
  /** Shown below the summary. */
  children?: ReactNode;
}

/** Something that the controller is doing or will do, with the action that ends it. */
export function StatusCard({
  icon,
  tone,
  title,
  subtitle,
  action,
  onPress,
  children,
}: StatusCardProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const summary = (
    <>
      <IconContainer isSolid icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
    </>
  );
  const summaryStyle = [styles.summary, isLargeText && styles.fullWidth];
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        {onPress ? (
          <Pressable
            role="button"
            aria-label={`${title}, ${subtitle}`}
            onPress={onPress}
            style={({ pressed }) => [summaryStyle, pressed && styles.pressed]}
          >
            {summary}
          </Pressable>
        ) : (
          <View accessible style={summaryStyle}>
            {summary}
          </View>
        )}
        <View>
          <Chip {...action} />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  summary: {
    flexGrow: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1, gap: SPACING.xxs },
  pressed: { opacity: DISABLED_OPACITY },
});
