import { z } from 'zod';

export const languageSchema = z.enum(['en', 'fr', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const languagePreferenceSchema = z.enum(['system', ...languageSchema.options]);
export type LanguagePreference = z.infer<typeof languagePreferenceSchema>;

/** For 'system', returns the first supported language in `deviceLanguageTags` (BCP 47), or English. */
export function resolveLanguage(preference: LanguagePreference, deviceLanguageTags: string[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  const deviceLanguages = deviceLanguageTags.map((tag) => languageSchema.safeParse(tag.split('-')[0]).data);
  return deviceLanguages.find((language) => language !== undefined) ?? 'en';
}
