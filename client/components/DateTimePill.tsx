import type { DateTimePickerProps } from '@/context/NativeUi';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReactElement } from 'react';
import { ValuePill } from './ValuePill';

interface DateTimePillProps extends Omit<DateTimePickerProps, 'onChange'> {
  onPress(): void;
}

/** Shows the value of a date or time picker that opens as a dialog. */
export function DateTimePill({ mode, value, label, isDisabled, onPress }: DateTimePillProps): ReactElement {
  const formatters = useFormatters();
  const text =
    mode === 'time'
      ? formatters.formatWallClockTime(value)
      : formatters.formatWallClockDate(value, 'withYear');
  return <ValuePill text={text} label={label} isDisabled={isDisabled} onPress={onPress} />;
}
