import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/lib/haptics';
import type { Weekday } from '@shared/domain/schedules/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

/** The window width at which seven touch targets fit inside a screen's margin and a card's `SPACING.sm` of padding. */
const SINGLE_ROW_MIN_WIDTH = 7 * SIZES.touchTarget + 2 * (SPACING.xl + SPACING.sm);

interface WeekdayPickerProps {
  /** 'radio' selects one day, and 'checkbox' several. */
  role: 'radio' | 'checkbox';
  selectedDays: Weekday[];
  onPress(weekday: Weekday): void;
  isDisabled?: boolean;
}

export function WeekdayPicker({ role, selectedDays, onPress, isDisabled }: WeekdayPickerProps): ReactElement {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH && !isLargeText;
  const unselectedColor = role === 'checkbox' ? colors.mutedSurface : colors.surface;

  return (
    <View role={role === 'radio' ? 'radiogroup' : undefined} style={styles.days}>
      {formatters.weekdays.map((weekday) => {
        const isSelected = selectedDays.includes(weekday);
        return (
          <View key={weekday} style={isSingleRow ? styles.singleRowCell : styles.wrappedCell}>
            <SpringPressable
              role={role}
              aria-label={formatters.formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => {
                playSelectionHaptic();
                onPress(weekday);
              }}
              style={styles.target}
            >
              <View
                style={[styles.day, { backgroundColor: isSelected ? colors.primaryFill : unselectedColor }]}
              >
                <AppText variant="captionStrong" color={isSelected ? 'onFill' : 'secondaryText'}>
                  {formatters.formatWeekday(weekday, 'short').replace('.', '')}
                </AppText>
              </View>
            </SpringPressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  singleRowCell: { flex: 1 },
  wrappedCell: { width: '25%' },
  target: { padding: SPACING.xxs },
  day: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
