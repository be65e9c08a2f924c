import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface ValuePillProps {
  text: string;
  onPress?(): void;
  /** With `onPress`, precedes `text` in the accessible name. */
  label?: string;
  isDisabled?: boolean;
}

export function ValuePill({ text, onPress, label, isDisabled }: ValuePillProps): ReactElement {
  const { colors } = useTheme();
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors.mutedSurface }]}>
      <AppText>{text}</AppText>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <SpringPressable
      aria-label={label ? `${label}, ${text}` : text}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {pill}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 7, borderRadius: RADII.pill },
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.xs,
  },
});
