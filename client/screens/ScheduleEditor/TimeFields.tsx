import { endsOnNextDay, getDurationMinutes } from '@shared/domain/schedules/scheduleRuns';
import { Banner } from '@/components/Banner';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { getShiftedEndMinute } from '@shared/domain/schedules/scheduleTimes';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { fromWallClockMs } from '@shared/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

/** A time picker needs a date. This one has no daylight saving transition, so every minute exists. */
const PICKER_DAY_MS = Date.UTC(2024, 0, 1);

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
        <TimeRow
          title={t('schedules:editor.start')}
          minuteOfDay={times.startMinute}
          onChange={moveStart}
          isDisabled={isDisabled}
        />
        <TimeRow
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

interface TimeRowProps {
  title: string;
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
  isDisabled: boolean;
}

function TimeRow({ title, minuteOfDay, onChange, isDisabled }: TimeRowProps): ReactElement {
  return (
    <DateTimeRow
      title={title}
      mode="time"
      value={fromWallClockMs(PICKER_DAY_MS + minuteOfDay * MINUTE_MS)}
      onChange={({ hour, minute }) => onChange(hour * 60 + minute)}
      isDisabled={isDisabled}
    />
  );
}
