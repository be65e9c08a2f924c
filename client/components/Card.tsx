import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
