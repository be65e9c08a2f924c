import { parseAlias } from '@shared/domain/circuits/alias';

describe('parseAlias', () => {
  it.each([
    ['a letter', 'a'],
    ['a decomposed accent', 'e\u0300'],
    ['an emoji', '🌊'],
    ['an emoji with a variation selector', '☀️'],
    ['an emoji with a skin tone', '🏊🏽'],
    ['a joined emoji', '👨‍👩‍👧‍👦'],
    ['a joined emoji with skin tones', '👩🏽‍❤️‍💋‍👨🏿'],
    ['a country flag', '🇫🇷'],
    ['a subdivision flag', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
    ['a keycap', '3️⃣'],
  ])('counts %s as one character, and accepts 24 of them', (_description, character) => {
    expect(parseAlias(character.repeat(24))).toMatchObject({ characterCount: 24, isTooLong: false });
    expect(parseAlias(character.repeat(25))).toMatchObject({ characterCount: 25, isTooLong: true });
  });

  it.each([
    ['  Waterfall  ', 'Waterfall'],
    ['Deck\r\njets', 'Deck jets'],
    ['Deck\t\u0000 \u2028jets', 'Deck jets'],
    ['\u202eBa\u200bño\ufeff', 'Baño'],
    ['Lumie\u0300re', 'Lumière'],
    ['<b>{{name}}</b>', '<b>{{name}}</b>'],
  ])('parses %j as %j', (text, expectedAlias) => {
    expect(parseAlias(text).alias).toBe(expectedAlias);
  });

  it('does not count surrounding spaces', () => {
    expect(parseAlias(` ${'a'.repeat(24)} `).isTooLong).toBe(false);
  });

  it.each(['', '   ', '\n', '\u200d\ufe0f'])('returns no alias for the blank text %j', (text) => {
    expect(parseAlias(text)).toEqual({ alias: null, characterCount: 0, isTooLong: false });
  });

  it('rejects one letter with thousands of combining marks', () => {
    expect(parseAlias(`a${'\u0301'.repeat(5_000)}`).isTooLong).toBe(true);
  });
});
