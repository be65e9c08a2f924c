import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { getActionProps, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

interface ChipProps extends ButtonAction {
  icon?: IconName;
  tone?: Tone;
  /** For a chip that lies on its own tone, from which it must stand out. */
  isRaised?: boolean;
}

export function Chip({ icon, tone = 'primary', isRaised, ...action }: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <SpringPressable
      {...getActionProps(action)}
      style={[styles.chip, { backgroundColor: isRaised ? colors.raisedChip : background }]}
    >
      {action.isLoading ? <Spinner color={foreground} /> : null}
      {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
      <AppText variant="secondaryStrong" tone={tone}>
        {action.title}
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
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
