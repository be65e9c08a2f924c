import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width, radius = RADII.card }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
