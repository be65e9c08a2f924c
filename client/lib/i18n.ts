// Hermes has no Intl.PluralRules, without which i18next applies the English rule to every language.
import 'intl-pluralrules';
import { RESOURCES } from '@/locales';
import { createInstance, type i18n } from 'i18next';

/** Translates a key of the `common` namespace, or any key with its `namespace:` prefix. */
export type Translate = i18n['t'];

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Translations go to Text components and notifications, which do not interpret HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
