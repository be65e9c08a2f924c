import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { SpringPressable } from '@/components/SpringPressable';
import { RADII, SHADOWS, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface HeatModeOptionProps {
  name: string;
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
  isPending: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function HeatModeOption(props: HeatModeOptionProps): ReactElement {
  const { name, icon, tone, isSelected, isPending, isDisabled, onSelect } = props;
  const { colors, tones } = useTheme();
  const foreground = isSelected ? tones[tone].foreground : colors.text;
  const background = isSelected ? tones[tone].activeSurface : colors.surface;
  return (
    <SpringPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      aria-busy={isPending}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        { backgroundColor: background, borderColor: isSelected ? foreground : background },
      ]}
    >
      {isPending ? <Spinner color={foreground} /> : <Icon name={icon} color={foreground} />}
      <AppText variant="secondaryStrong" style={{ color: foreground }}>
        {name}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.card,
  },
});
