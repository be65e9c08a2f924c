import { DISABLED_OPACITY } from '@/constants/theme';
import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;
const SPRING = { duration: 220, dampingRatio: 0.7 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  isDimmed?: boolean;
}

/** Shrinks while pressed. With Reduce Motion, Reanimated applies the scale without the spring. */
export function SpringPressable({
  style,
  isDimmed,
  onPressOut,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const scaleStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: withSpring(isPressed ? PRESSED_SCALE : 1, SPRING) }] }),
    [isPressed],
  );
  const activeOpacity = isPressed ? PRESSED_OPACITY : 1;
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[style, { opacity: isDimmed ? DISABLED_OPACITY : activeOpacity }, scaleStyle]}
      {...pressableProps}
    />
  );
}
