import type { Language } from '@shared/domain/language';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const RESOURCES = { en, fr, es } satisfies Record<Language, Record<keyof typeof en, object>>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
