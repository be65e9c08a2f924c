import type { DeviceLocale } from '@/services/Platform';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    timeZone: calendar.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: calendar.uses24hourClock,
    firstWeekday: calendar.firstWeekday,
  };
}
