import { DateTimePill } from '@/components/DateTimePill';
import type { DateTimePickerProps } from '@/context/NativeUi';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromWallClockMs, toWallClockMs } from '@shared/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

/** The picker edits the zoneless axis of toWallClockMs, which has no daylight saving gaps. */
const WALL_CLOCK_ZONE = 'UTC';

/** iOS has a compact picker of its own; Android has only dialogs. */
export function DateTimePicker({ onChange, ...pillProps }: DateTimePickerProps): ReactElement {
  const { mode, value, label, isDisabled } = pillProps;
  const formatters = useFormatters();
  const { scheme, colors } = useTheme();
  const pickerProps = {
    mode,
    value: new Date(toWallClockMs(value)),
    timeZoneName: WALL_CLOCK_ZONE,
    onValueChange: (_event: unknown, date: Date): void => {
      const { year, month, day, hour, minute } = fromWallClockMs(date.getTime());
      onChange(mode === 'date' ? { ...value, year, month, day } : { ...value, hour, minute });
    },
  };
  if (Platform.OS === 'android') {
    const openDialog = (): void =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: formatters.uses24HourClock });
    return <DateTimePill {...pillProps} onPress={openDialog} />;
  }
  return (
    <SystemPicker
      {...pickerProps}
      display="compact"
      locale={formatters.locale}
      themeVariant={scheme}
      accentColor={colors.primary}
      disabled={isDisabled}
      accessibilityLabel={label}
    />
  );
}
