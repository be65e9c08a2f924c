export const MAX_ALIAS_LENGTH = 24;

/** The longest emoji sequence has 15 UTF-16 code units. The bound rejects unlimited runs of combining marks. */
const MAX_ALIAS_CODE_UNIT_COUNT = MAX_ALIAS_LENGTH * 16;

/**
 * Matches one user-perceived character: a flag, or a code point with its combining marks, skin tone, emoji tags
 * and joined pictographs. Hermes has no Intl.Segmenter.
 */
const CHARACTER_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\u200d\p{Extended_Pictographic}|\p{Mark}|\p{Emoji_Modifier}|[\u200c\u200d]|[\u{e0020}-\u{e007f}])*/gu;

/** Zero-width spaces and text direction controls, which pasted text carries and which can reorder adjacent text. */
const FORMATTING_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const BLANK_PATTERN = /^[\s\p{Mark}\p{Format}]*$/u;

export interface ParsedAlias {
  /** Null restores the default name. */
  alias: string | null;
  characterCount: number;
  isTooLong: boolean;
}

/** Trims `text` and replaces each run of white space, line breaks and control characters with one space. */
export function parseAlias(text: string): ParsedAlias {
  const alias = text
    .replace(FORMATTING_PATTERN, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  if (BLANK_PATTERN.test(alias)) {
    return { alias: null, characterCount: 0, isTooLong: false };
  }
  const characterCount = alias.match(CHARACTER_PATTERN)?.length ?? 0;
  const isTooLong = characterCount > MAX_ALIAS_LENGTH || alias.length > MAX_ALIAS_CODE_UNIT_COUNT;
  return { alias, characterCount, isTooLong };
}

export function isSameName(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}
