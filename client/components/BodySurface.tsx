import { GRADIENTS, RADII } from '@/constants/theme';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import type { BodyKind } from '@shared/domain/controllerState';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface BodySurfaceProps {
  kind: BodyKind;
  children: ReactNode;
}

/** The gradient behind a body's readings. It turns grey when the controller has stopped reporting them. */
export function BodySurface({ kind, children }: BodySurfaceProps): ReactElement {
  const isUnreachable = useIsUnreachable();
  return (
    <LinearGradient
      colors={GRADIENTS[isUnreachable ? 'offline' : kind]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.surface}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, justifyContent: 'space-between', borderRadius: RADII.bodyCard, overflow: 'hidden' },
});
