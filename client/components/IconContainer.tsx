import { RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { regular: 22, large: 44 };

interface IconContainerProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconContainer({
  icon,
  tone = 'neutral',
  size = 'regular',
}: IconContainerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.container, styles[size], { backgroundColor: background }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: RADII.icon },
  large: { width: 88, height: 88, borderRadius: RADII.bodyCard },
});
