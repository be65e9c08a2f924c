import { RADII, SOLID_COLORS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 20, regular: 22, large: 44 };

interface IconContainerProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
  /** For equipment that is running. */
  isSolid?: boolean;
}

export function IconContainer({
  icon,
  tone = 'neutral',
  size = 'regular',
  isSolid,
}: IconContainerProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = (isSolid ? SOLID_COLORS : tones)[tone];
  return (
    <View style={[styles.container, styles[size], { backgroundColor: background }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: RADII.pill },
  regular: { width: 40, height: 40, borderRadius: RADII.icon },
  large: { width: 88, height: 88, borderRadius: RADII.bodyCard },
});
