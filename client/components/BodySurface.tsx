import { RADII, SHADOWS, type BodyPalette } from '@/constants/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface BodySurfaceProps {
  palette: BodyPalette;
  children: ReactNode;
}

/** The gradient behind a body's readings. */
export function BodySurface({ palette, children }: BodySurfaceProps): ReactElement {
  return (
    <View style={[styles.surface, styles.shadow]}>
      <LinearGradient
        colors={palette.gradient}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={[styles.surface, styles.content]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, borderRadius: RADII.bodyCard },
  shadow: { boxShadow: SHADOWS.card },
  content: { justifyContent: 'space-between', overflow: 'hidden' },
});
