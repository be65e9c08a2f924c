import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const BAR_HEIGHT = 6;
const FILL_TIMING = { duration: 500 };

interface ProgressBarProps {
  label: string;
  /** 0..1. */
  progress: number;
  gradient: LinearGradientProps['colors'];
}

/** Lies below a ListRow, with the same inset. */
export function ProgressBar({ label, progress, gradient }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, FILL_TIMING) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.bar} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: RADII.full },
  track: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  fill: { minWidth: BAR_HEIGHT },
});
