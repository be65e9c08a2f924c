import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';
import { DAY_PRESET_NAMES, DAY_PRESETS, toggleDay } from '@shared/domain/schedules/scheduleDays';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

export function DaysField({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const t = useTranslate();
  const { field } = useController<ScheduleFormValues, 'days'>({ name: 'days' });

  return (
    <>
      <SectionLabel title={t('schedules:editor.days')} />
      <Card style={styles.card}>
        <WeekdayPicker
          role="checkbox"
          selectedDays={field.value}
          onPress={(weekday) => field.onChange(toggleDay(field.value, weekday))}
          isDisabled={isDisabled}
        />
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
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: SPACING.xs },
});
