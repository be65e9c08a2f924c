import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  onPress(): void;
}

export function Chip({ title, icon, tone = 'primary', onPress }: ChipProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <SpringPressable
      aria-label={title}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: background }]}
    >
      {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
      <AppText variant="secondaryStrong" tone={tone}>
        {title}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
