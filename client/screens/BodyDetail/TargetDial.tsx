import { RADII, SHADOWS, type BodyPalette } from '@/constants/theme';
import type { TargetLimits } from '@shared/domain/target';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { DIAL_HEIGHT, DIAL_WIDTH, getArcPath, getArcPoint, getDraggedFraction } from './dialGeometry';

const STROKE_PROPS = { fill: 'none', strokeWidth: 14, strokeLinecap: 'round' } as const;
const KNOB_SIZE = 30;
const KNOB_TOUCH_SIZE = 56;

interface TargetDialProps extends TargetLimits {
  targetTemp: number | null;
  currentTemp: number | null;
  palette: BodyPalette;
  isDisabled: boolean;
  /** `temperature` is not rounded. */
  onDrag(temperature: number): void;
  /** `isReleased` is false when the system cancelled the touch. */
  onDragEnd(isReleased: boolean): void;
  children: ReactNode;
}

/** A gauge that fills up to the water's temperature, with a knob at the target. `children` go in its middle. */
export function TargetDial(props: TargetDialProps): ReactElement {
  const { minTarget, maxTarget, targetTemp, currentTemp, palette, isDisabled, onDrag, onDragEnd } = props;
  const toFraction = (temperature: number): number =>
    Math.min(1, Math.max(0, (temperature - minTarget) / Math.max(1, maxTarget - minTarget)));
  const targetFraction = toFraction(targetTemp ?? minTarget);
  const knob = getArcPoint(targetFraction);

  const drag = useSharedValue({ origin: knob, fraction: targetFraction });
  const pan = Gesture.Pan()
    .withTestId('targetKnob')
    .enabled(!isDisabled)
    .runOnJS(true)
    // The knob takes the touch before the screen can scroll.
    .minDistance(1)
    .onStart(() => drag.set({ origin: knob, fraction: targetFraction }))
    .onUpdate(({ translationX, translationY }) => {
      const { origin, fraction: previousFraction } = drag.get();
      const finger = { x: origin.x + translationX, y: origin.y + translationY };
      const fraction = getDraggedFraction(finger, previousFraction);
      drag.set({ origin, fraction });
      onDrag(minTarget + fraction * (maxTarget - minTarget));
    })
    .onEnd((_event, isReleased) => onDragEnd(isReleased));

  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={DIAL_WIDTH} height={DIAL_HEIGHT}>
          <Path d={getArcPath(1)} stroke={palette.dialTrack} {...STROKE_PROPS} />
          {currentTemp === null ? null : (
            <Path d={getArcPath(toFraction(currentTemp))} stroke={palette.dialValue} {...STROKE_PROPS} />
          )}
        </Svg>
      </View>
      {props.children}
      {targetTemp === null ? null : (
        <GestureDetector gesture={pan}>
          <View testID="targetKnob" style={[styles.knobTouchArea, { left: knob.x, top: knob.y }]}>
            <View style={[styles.knob, { backgroundColor: palette.accent }]} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: DIAL_WIDTH,
    minHeight: DIAL_HEIGHT,
    paddingTop: DIAL_WIDTH - DIAL_HEIGHT - STROKE_PROPS.strokeWidth,
    paddingHorizontal: 40,
  },
  knobTouchArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: KNOB_TOUCH_SIZE,
    height: KNOB_TOUCH_SIZE,
    margin: -KNOB_TOUCH_SIZE / 2,
  },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: RADII.full, boxShadow: SHADOWS.thumb },
});
