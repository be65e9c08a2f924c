import type { DeviceLocale } from '@/services/Platform';
import { timeZoneSchema } from '@shared/domain/time/clockZone';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    // The system can report a zone that Intl rejects.
    timeZone:
      timeZoneSchema.safeParse(calendar.timeZone).data ??
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: calendar.uses24hourClock,
    firstWeekday: calendar.firstWeekday,
    currencyCode: getLocales()[0].currencyCode,
  };
}
