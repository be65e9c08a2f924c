import { endsOnNextDay, getDurationMinutes } from '@shared/domain/schedules/scheduleRuns';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { TimeOfDayRow } from '@/components/TimeOfDayRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { getShiftedEndMinute } from '@shared/domain/schedules/scheduleTimes';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

export function TimeFields({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { field: startField } = useController<ScheduleFormValues, 'startMinute'>({ name: 'startMinute' });
  const { field: endField } = useController<ScheduleFormValues, 'endMinute'>({ name: 'endMinute' });
  const times = { startMinute: startField.value, endMinute: endField.value };
  const isOvernight = endsOnNextDay(times);
  const duration = formatters.formatDuration(getDurationMinutes(times));
  const moveStart = (startMinute: number): void => {
    startField.onChange(startMinute);
    endField.onChange(getShiftedEndMinute(times, startMinute));
  };

  return (
    <>
      <SectionLabel title={t('schedules:editor.time')} />
      <ListGroup>
        <TimeOfDayRow
          title={t('schedules:editor.start')}
          minuteOfDay={times.startMinute}
          onChange={moveStart}
          isDisabled={isDisabled}
        />
        <TimeOfDayRow
          title={t('schedules:editor.end')}
          minuteOfDay={times.endMinute}
          onChange={endField.onChange}
          isDisabled={isDisabled}
        />
      </ListGroup>
      <FieldError name="endMinute" />
      {times.startMinute !== times.endMinute && (
        <Banner
          tone="primary"
          icon={isOvernight ? 'moon' : 'clock'}
          message={t(isOvernight ? 'schedules:editor.overnightDuration' : 'schedules:editor.duration', {
            duration,
          })}
        />
      )}
    </>
  );
}
