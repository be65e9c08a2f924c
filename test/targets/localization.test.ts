import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const WATCH_DIRECTORY = path.join(__dirname, '../../targets/watch');

const { strings } = JSON.parse(readFileSync(path.join(WATCH_DIRECTORY, 'Localizable.xcstrings'), 'utf8'));

/** Each capitalized string literal of the views is a key. They interpolate only strings, which Xcode writes as %@. */
function listUsedKeys() {
  const viewsDirectory = path.join(WATCH_DIRECTORY, 'Views');
  const literals = readdirSync(viewsDirectory)
    .map((file) => readFileSync(path.join(viewsDirectory, file), 'utf8').replace(/^\s*\/\/.*$/gm, ''))
    .flatMap((source) => [...source.matchAll(/"([^"\n]*)"/g)].map((match) => match[1]));
  const keys = literals.filter((text) => /^[A-Z]/.test(text)).map((text) => text.replace(/\\\(\w+\)/g, '%@'));
  return [...new Set(keys)];
}

describe('the string catalog of the watch', () => {
  it('has exactly the keys that the views use', () => {
    expect(Object.keys(strings).sort()).toEqual(listUsedKeys().sort());
  });

  it.each(['en', 'fr', 'es'])('has every key in %s, with the placeholders of the key', (language) => {
    const invalidKeys = Object.keys(strings).filter((key) => {
      const text = strings[key].localizations[language]?.stringUnit.value;
      return !text || text.split('%@').length !== key.split('%@').length;
    });

    expect(invalidKeys).toEqual([]);
  });
});
