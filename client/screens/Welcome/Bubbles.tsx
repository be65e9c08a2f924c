import { OVERLAYS, RADII } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BUBBLES = [
  { left: '8%', top: '13%', size: 26 },
  { left: '84%', top: '9%', size: 14 },
  { left: '83%', top: '19%', size: 38 },
  { left: '12%', top: '23%', size: 12 },
  { left: '73%', top: '15%', size: 8 },
] as const;

export function Bubbles(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {BUBBLES.map(({ left, top, size }) => (
        <View key={left} style={[styles.bubble, { left, top, width: size, height: size }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: RADII.full,
    borderColor: OVERLAYS.bubbleBorder,
    backgroundColor: OVERLAYS.bubble,
  },
});
