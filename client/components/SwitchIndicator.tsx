import { RADII, SHADOWS, SOLID_COLORS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Spinner } from './Spinner';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 29;
const TRACK_PADDING = 2;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;
const SLIDE_TIMING = { duration: 180 };

interface SwitchIndicatorProps {
  isOn: boolean;
  isPending?: boolean;
  /** Draws the track in grey while on. */
  isMuted?: boolean;
  tone?: Tone;
}

/** Draws a switch. The enclosing tile or row handles the press and has the role. */
export function SwitchIndicator({
  isOn,
  isPending,
  isMuted,
  tone = 'primary',
}: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SLIDE_TIMING) }] }),
    [isOn],
  );
  if (isPending) {
    return (
      <View style={[styles.track, styles.pending]}>
        <Spinner />
      </View>
    );
  }
  const onColor = SOLID_COLORS[isMuted ? 'neutral' : tone].background;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? onColor : colors.switchOffTrack }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: TRACK_PADDING, borderRadius: RADII.full },
  pending: { alignItems: 'flex-end', justifyContent: 'center' },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full, boxShadow: SHADOWS.thumb },
});
