import { resolveLanguage } from '@shared/domain/language';

it('follows the first supported device language', () => {
  expect(resolveLanguage('system', ['de-DE', 'fr-CA', 'en-US'])).toBe('fr');
});

it('falls back to English', () => {
  expect(resolveLanguage('system', ['de-DE'])).toBe('en');
});

it('prefers the chosen language to the device language', () => {
  expect(resolveLanguage('es', ['fr-FR'])).toBe('es');
});
