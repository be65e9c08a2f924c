import { RESOURCES } from '@/locales';
import { CONTROLLER_ERROR_CODES } from '@shared/controller/ControllerError';
import { readdirSync } from 'node:fs';

function flattenTexts(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Maps each key, with its namespace, to the sorted placeholders of its text. */
function getPlaceholdersByKey(language) {
  const listPlaceholders = (text) => [...new Set(text.match(/\{\{.+?\}\}/g))].sort();
  // French and Spanish have a plural form for millions, which English lacks.
  const texts = flattenTexts(RESOURCES[language]).filter(([key]) => !key.endsWith('_many'));
  return Object.fromEntries(texts.map(([key, text]) => [key, listPlaceholders(text)]));
}

it.each(['fr', 'es'])('has every English key in %s, with the same placeholders', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it.each(['en', 'fr', 'es'])('has no empty text in %s', (language) => {
  expect(flattenTexts(RESOURCES[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each(['en', 'fr', 'es'])('registers every namespace file of %s', (language) => {
  const fileNames = readdirSync(`${__dirname}/../../../client/locales/${language}`).filter((name) =>
    name.endsWith('.json'),
  );

  expect(
    Object.keys(RESOURCES[language])
      .map((namespace) => `${namespace}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

it('has a text for every controller error code', () => {
  expect(Object.keys(RESOURCES.en.errors).sort()).toEqual([...CONTROLLER_ERROR_CODES].sort());
});
