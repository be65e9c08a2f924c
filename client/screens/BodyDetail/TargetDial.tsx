import { OVERLAYS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const WIDTH = 248;
const HEIGHT = 214;
const CENTER = WIDTH / 2;
const RADIUS = 112;
const STROKE_WIDTH = 14;
const MARKER_RADIUS = 11;

/** Degrees clockwise from the positive x axis: the arc starts at the bottom left and opens downwards. */
const START_ANGLE = 135;
const SWEEP_ANGLE = 270;

interface TargetDialProps {
  minTarget: number;
  maxTarget: number;
  targetTemp: number | null;
  currentTemp: number | null;
  children: ReactNode;
}

/** A gauge that fills up to the water's temperature and marks the target. `children` go in its middle. */
export function TargetDial({
  minTarget,
  maxTarget,
  targetTemp,
  currentTemp,
  children,
}: TargetDialProps): ReactElement {
  const { colors } = useTheme();
  const toFraction = (temperature: number): number =>
    Math.min(1, Math.max(0, (temperature - minTarget) / Math.max(1, maxTarget - minTarget)));
  const marker = targetTemp === null ? null : getArcPoint(toFraction(targetTemp));
  const strokeProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={getArcPath(1)} stroke={OVERLAYS.dialTrack} {...strokeProps} />
          {currentTemp === null ? null : (
            <Path d={getArcPath(toFraction(currentTemp))} stroke={OVERLAYS.dialValue} {...strokeProps} />
          )}
          {marker && (
            <>
              <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS + 1} fill={OVERLAYS.pill} />
              <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.onFill} />
            </>
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function getArcPoint(fraction: number): { x: number; y: number } {
  const radians = ((START_ANGLE + SWEEP_ANGLE * fraction) * Math.PI) / 180;
  return { x: CENTER + RADIUS * Math.cos(radians), y: CENTER + RADIUS * Math.sin(radians) };
}

function getArcPath(fraction: number): string {
  const start = getArcPoint(0);
  const end = getArcPoint(fraction);
  const largeArcFlag = SWEEP_ANGLE * fraction > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: WIDTH,
    minHeight: HEIGHT,
    paddingTop: WIDTH - HEIGHT - STROKE_WIDTH,
    paddingHorizontal: 2 * STROKE_WIDTH + MARKER_RADIUS,
  },
});
