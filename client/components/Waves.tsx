import { OVERLAYS } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

const CREST_HEIGHT = 14;

const DRIFT: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateX: '0%' }] }, to: { transform: [{ translateX: '-50%' }] } },
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** Each path repeats every 200 units, so a shift by half its width loops without a seam. */
const LAYERS = [
  {
    path: 'M0 6q50 -11 100 0t100 0t100 0t100 0V14H0z',
    animationDuration: 7_000,
    animationDirection: 'normal',
  },
  {
    path: 'M0 8q50 11 100 0t100 0t100 0t100 0V14H0z',
    animationDuration: 11_000,
    animationDirection: 'reverse',
  },
] as const;

/** Fills its parent with two translucent layers of water, whose crests rise above the parent's top edge. */
export function Waves({ isMoving }: { isMoving: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = isMoving && !isMotionReduced ? 'running' : 'paused';
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {LAYERS.map(({ path, ...timing }) => (
        <Animated.View key={path} style={[styles.layer, DRIFT, timing, { animationPlayState }]}>
          <Svg width="100%" height={CREST_HEIGHT} viewBox="0 0 400 14" preserveAspectRatio="none">
            <Path d={path} fill={OVERLAYS.wave} />
          </Svg>
          <View style={styles.water} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -CREST_HEIGHT, bottom: 0, width: '200%' },
  water: { flex: 1, backgroundColor: OVERLAYS.wave },
});
