import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { SpringPressable } from '@/components/SpringPressable';
import { TextButton } from '@/components/TextButton';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { playSelectionHaptic } from '@/lib/haptics';
import { DAY_PRESET_NAMES, DAY_PRESETS, toggleDay } from '@shared/domain/schedules/scheduleDays';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

/** The window width at which seven touch targets fit inside the screen's and the card's padding. */
const SINGLE_ROW_MIN_WIDTH = 7 * SIZES.touchTarget + 2 * (SPACING.xl + SPACING.sm);

export function DaysField({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH && !isLargeText;
  const { field } = useController<ScheduleFormValues, 'days'>({ name: 'days' });

  return (
    <>
      <SectionLabel title={t('schedules:editor.days')} />
      <Card style={styles.card}>
        <View style={styles.days}>
          {formatters.weekdays.map((weekday) => {
            const isSelected = field.value.includes(weekday);
            return (
              <View key={weekday} style={isSingleRow ? styles.singleRowCell : styles.wrappedCell}>
                <SpringPressable
                  role="checkbox"
                  aria-label={formatters.formatWeekday(weekday, 'long')}
                  aria-checked={isSelected}
                  disabled={isDisabled}
                  onPress={() => {
                    playSelectionHaptic();
                    field.onChange(toggleDay(field.value, weekday));
                  }}
                  style={styles.target}
                >
                  <View
                    style={[
                      styles.day,
                      { backgroundColor: isSelected ? colors.primaryFill : colors.mutedSurface },
                    ]}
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
        <View style={styles.presets}>
          {DAY_PRESET_NAMES.map((name) => (
            <TextButton
              key={name}
              title={t(`schedules:days.${name}`)}
              variant="secondaryStrong"
              isDisabled={isDisabled}
              onPress={() => field.onChange(DAY_PRESETS[name])}
            />
          ))}
        </View>
      </Card>
      <FieldError name="days" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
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
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: SPACING.xs },
});
