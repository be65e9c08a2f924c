import { endsOnNextDay, getDurationMinutes } from '@shared/domain/schedules/scheduleRuns';
import { Banner } from '@/components/Banner';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { fromWallClockMs } from '@shared/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

/** A time picker needs a date. This one has no daylight saving transition, so every minute exists. */
const PICKER_DAY_MS = Date.UTC(2024, 0, 1);

export function TimeFields({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const [startMinute, endMinute] = useWatch<ScheduleFormValues, ['startMinute', 'endMinute']>({
    name: ['startMinute', 'endMinute'],
  });
  const isOvernight = endsOnNextDay({ startMinute, endMinute });
  const duration = formatters.formatDuration(getDurationMinutes({ startMinute, endMinute }));

  return (
    <>
      <SectionLabel title={t('schedules:editor.time')} />
      <ListGroup>
        <TimeRow name="startMinute" title={t('schedules:editor.start')} isDisabled={isDisabled} />
        <TimeRow name="endMinute" title={t('schedules:editor.end')} isDisabled={isDisabled} />
      </ListGroup>
      <FieldError name="endMinute" />
      {startMinute !== endMinute && (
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
  name: 'startMinute' | 'endMinute';
  title: string;
  isDisabled: boolean;
}

function TimeRow({ name, title, isDisabled }: TimeRowProps): ReactElement {
  // The equal-times error is on endMinute, and a change of either field can clear it.
  const { field } = useController<ScheduleFormValues, typeof name>({ name, rules: { deps: ['endMinute'] } });
  return (
    <DateTimeRow
      title={title}
      mode="time"
      value={fromWallClockMs(PICKER_DAY_MS + field.value * MINUTE_MS)}
      onChange={({ hour, minute }) => field.onChange(hour * 60 + minute)}
      isDisabled={isDisabled}
    />
  );
}
