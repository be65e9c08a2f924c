import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/lib/haptics';
import { WEEKDAYS, type Weekday } from '@shared/domain/schedules/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

/** The window width at which seven touch targets fit inside a screen's margin and a card's `SPACING.sm` of padding. */
const SINGLE_ROW_MIN_WIDTH = 7 * SIZES.touchTarget + 2 * (SPACING.xl + SPACING.sm);

interface WeekdayPickerProps {
  /** 'radio' selects one day, and 'checkbox' several. */
  role: 'radio' | 'checkbox';
  /** Lists the coming seven days, beginning with this one, in place of the locale's week. */
  today?: { weekday: Weekday; label: string };
  selectedDays: Weekday[];
  onPress(weekday: Weekday): void;
  isDisabled?: boolean;
}

export function WeekdayPicker({
  role,
  today,
  selectedDays,
  onPress,
  isDisabled,
}: WeekdayPickerProps): ReactElement {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH && !isLargeText;
  const unselectedColor = role === 'checkbox' ? colors.mutedSurface : colors.surface;
  const weekdays = today ? listWeekdaysFrom(today.weekday) : formatters.weekdays;

  return (
    <View role={role === 'radio' ? 'radiogroup' : undefined} style={styles.days}>
      {weekdays.map((weekday) => {
        const isSelected = selectedDays.includes(weekday);
        const todayLabel = weekday === today?.weekday ? today.label : undefined;
        const singleRowStyle = todayLabel ? styles.todayCell : styles.singleRowCell;
        return (
          <View key={weekday} style={isSingleRow ? singleRowStyle : styles.wrappedCell}>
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
                  {todayLabel ?? formatters.formatWeekday(weekday, 'short').replace('.', '')}
                </AppText>
              </View>
            </SpringPressable>
          </View>
        );
      })}
    </View>
  );
}

function listWeekdaysFrom(firstWeekday: Weekday): Weekday[] {
  const index = WEEKDAYS.indexOf(firstWeekday);
  return [...WEEKDAYS.slice(index), ...WEEKDAYS.slice(0, index)];
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  singleRowCell: { flex: 1 },
  todayCell: { flex: 1.25 },
  wrappedCell: { width: '25%' },
  target: { padding: SPACING.xxs },
  day: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
