import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

/** Text that is already large grows less, as it does in the system's own styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, largeTitle: 1.5 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text',
  tone,
  isCentered,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TYPOGRAPHY[variant], styles.text, { color: textColor }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
