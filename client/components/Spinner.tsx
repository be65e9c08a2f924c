import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

/** Decorative: the control that contains it reports `aria-busy`. */
export function Spinner({ color }: { color?: string }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={color ?? colors.primary} />;
}
