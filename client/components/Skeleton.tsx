import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width, radius = RADII.card }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const shape = { height, width, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View style={[shape, !isMotionReduced && PULSE]} />;
}
