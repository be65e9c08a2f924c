import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({ text, tone = 'neutral', icon, hasDot }: BadgeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {hasDot ? <View style={[styles.dot, { backgroundColor: foreground }]} /> : null}
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <AppText variant="captionStrong" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
});
