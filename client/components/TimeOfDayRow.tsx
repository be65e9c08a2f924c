import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { fromWallClockMs } from '@shared/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { DateTimeRow } from './DateTimeRow';

/** A time picker needs a date. This one has no daylight saving transition, so every minute exists. */
const PICKER_DAY_MS = Date.UTC(2024, 0, 1);

interface TimeOfDayRowProps {
  title: string;
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
  isDisabled: boolean;
}

export function TimeOfDayRow({ minuteOfDay, onChange, ...rowProps }: TimeOfDayRowProps): ReactElement {
  return (
    <DateTimeRow
      mode="time"
      value={fromWallClockMs(PICKER_DAY_MS + minuteOfDay * MINUTE_MS)}
      onChange={({ hour, minute }) => onChange(hour * 60 + minute)}
      {...rowProps}
    />
  );
}
