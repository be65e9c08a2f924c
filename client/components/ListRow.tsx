import {
  DISABLED_OPACITY,
  SIZES,
  SPACING,
  type ColorName,
  type TextVariant,
  type Tone,
} from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconContainer } from './IconContainer';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  isDisabled?: boolean;
}

export interface ListRowProps extends RowContentProps, AccessibilityProps {
  value?: string;
  /** Like `value`, moves below the title when both do not fit. `trailing` does so only at large text sizes. */
  detail?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  titleVariant = 'bodyStrong',
  titleColor,
  isDisabled = false,
  value,
  detail,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading ?? (icon ? <IconContainer icon={icon} tone={tone} /> : null)}
      <View style={[styles.texts, isLargeText && styles.largeTexts]}>
        <View style={styles.titles}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
        {value ? (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {detail}
        {isLargeText ? trailing : null}
      </View>
      {isLargeText ? null : trailing}
      {hasChevron ? <Icon name="chevron-right" /> : null}
    </>
  );
  const rowStyle = [styles.row, isDisabled && styles.disabled];
  if (!onPress) {
    // VoiceOver cannot reach a control inside an accessible view, so only a row of plain text is one element.
    return (
      <View accessible={!trailing && !detail} style={rowStyle} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: colors.mutedSurface }]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // The value moves below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  largeTexts: { rowGap: SPACING.sm },
  titles: { flexShrink: 1 },
  value: { maxWidth: '100%' },
  disabled: { opacity: DISABLED_OPACITY },
});
