import { Formatters } from '@/lib/Formatters';
import { createI18n, type Translate } from '@/lib/i18n';
import type { DeviceLocale, Unsubscribe } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import { resolveLanguage, type Language } from '@shared/domain/language';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface LocaleSettings {
  language: Language;
  device: DeviceLocale;
}

export interface LocaleState extends LocaleSettings {
  formatters: Formatters;
}

/** Keeps translations and formats in step with the language preference and the device's settings. */
export class LocaleService {
  readonly i18n = createI18n();
  readonly t: Translate = this.i18n.t;
  readonly store: StoreApi<LocaleState>;

  constructor(private readonly context: ServiceContext) {
    const { stores, platform, hooks } = context;
    this.store = createStore(() => this.applySettings(this.readSettings()));
    // Subscribed before the stores load, so that every `start` hook already sees the stored language.
    hooks.dispose.add(stores.preferences.subscribe(() => this.update()));
    hooks.dispose.add(platform.appState.subscribe(() => this.update()));
  }

  get language(): Language {
    return this.store.getState().language;
  }

  get formatters(): Formatters {
    return this.store.getState().formatters;
  }

  /** Calls `listener` after the language or a device setting has changed. */
  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  private update(): void {
    const { language, device } = this.store.getState();
    const settings = this.readSettings();
    if (!isEqual(settings, { language, device })) {
      this.store.setState(this.applySettings(settings));
    }
  }

  private readSettings(): LocaleSettings {
    const device = this.context.platform.getDeviceLocale();
    const preference = this.context.stores.preferences.getState().language;
    return { language: resolveLanguage(preference, device.languageTags), device };
  }

  private applySettings({ language, device }: LocaleSettings): LocaleState {
    // The resources are bundled, so the change completes synchronously.
    void this.i18n.changeLanguage(language);
    return { language, device, formatters: new Formatters(language, device, this.t) };
  }
}
