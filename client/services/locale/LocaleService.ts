import { Formatters } from '@/lib/Formatters';
import { createI18n, type Translate } from '@/lib/i18n';
import type { ServiceContext } from '@/services/ServiceContext';
import type { LocaleSettings } from '@/stores/localeStore';
import type { Preferences } from '@/stores/preferencesStore';
import { resolveLanguage, type Language } from '@shared/domain/language';
import isEqual from 'fast-deep-equal';

/** Keeps translations and formats in step with the preferences and the device's settings. */
export class LocaleService {
  readonly i18n = createI18n();
  readonly t: Translate = this.i18n.t;
  /** Replaced before each change of the locale store. */
  formatters: Formatters;

  constructor(private readonly context: ServiceContext) {
    const { language, device } = context.stores.locale.getState();
    this.formatters = new Formatters(language, device, this.t);
    this.applySettings();
  }

  get language(): Language {
    return this.context.stores.locale.getState().language;
  }

  setPreferences(changes: Partial<Preferences>): void {
    this.context.stores.preferences.setState(changes);
  }

  applySettings(): void {
    const { platform, stores } = this.context;
    const device = platform.getDeviceLocale();
    const language = resolveLanguage(stores.preferences.getState().language, device.languageTags);
    const settings: LocaleSettings = { language, device };
    if (!isEqual(settings, stores.locale.getState())) {
      // The resources are bundled, so the change completes synchronously.
      void this.i18n.changeLanguage(language);
      this.formatters = new Formatters(language, device, this.t);
      stores.locale.setState(settings);
    }
  }
}
