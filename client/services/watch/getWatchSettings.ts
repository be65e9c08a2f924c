import type { LocaleService } from '@/services/locale/LocaleService';
import type { Stores } from '@/stores/createStores';
import type { WatchSettings } from '@shared/domain/watch/watchState';

export function getWatchSettings(stores: Stores, locale: LocaleService): WatchSettings {
  return {
    circuitSettings: stores.circuitSettings.getState(),
    units: stores.preferences.getState().units,
    language: locale.language,
  };
}
