import type { Translate } from '@/lib/i18n';
import { useTranslation } from 'react-i18next';

/** Returns a `t` that is typed for every namespace, and renders again when the language changes. */
export function useTranslate(): Translate {
  return useTranslation().t as Translate;
}
