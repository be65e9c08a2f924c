import type { DeviceLocale } from '@/services/Platform';
import type { Language } from '@shared/domain/language';
import type { StoreDefinition } from './StoreDefinition';

export interface LocaleSettings {
  language: Language;
  device: DeviceLocale;
}

/** LocaleService replaces `initialState` as it is constructed. */
export const LOCALE_STORE: StoreDefinition<LocaleSettings> = {
  scope: 'device',
  initialState: {
    language: 'en',
    device: {
      languageTags: [],
      timeZone: 'UTC',
      uses24HourClock: null,
      firstWeekday: null,
      currencyCode: null,
    },
  },
};
