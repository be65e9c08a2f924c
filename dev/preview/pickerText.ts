import type { DateTimePickerProps } from '@/context/NativeUi';
import { fromWallClockMs, toWallClockMs, type WallClockTime } from '@shared/domain/time/wallClockTime';

type PickerMode = DateTimePickerProps['mode'];

/** Returns "2026-07-10" for a date and "19:00" for a time. */
export function formatPickerText(mode: PickerMode, value: WallClockTime): string {
  const isoText = new Date(toWallClockMs(value)).toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

/** Returns `value` with the fields of `text`, or null unless `text` has the format of `formatPickerText`. */
export function parsePickerText(mode: PickerMode, text: string, value: WallClockTime): WallClockTime | null {
  const dateText = mode === 'date' ? text : formatPickerText('date', value);
  const timeText = mode === 'time' ? text : formatPickerText('time', value);
  const wallClockMs = Date.parse(`${dateText}T${timeText}Z`);
  if (Number.isNaN(wallClockMs)) {
    return null;
  }
  const parsedValue = { ...fromWallClockMs(wallClockMs), second: value.second };
  return formatPickerText(mode, parsedValue) === text ? parsedValue : null;
}
