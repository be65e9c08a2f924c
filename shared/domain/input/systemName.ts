import type { AdapterInfo } from '../adapter';
import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

const MAX_INPUT_LENGTH = 100;
const DIGIT_COUNT = 6;

/** Includes the dashes U+2010..U+2015 and U+2212, which smart punctuation substitutes for a hyphen. */
const SEPARATOR_PATTERN = /[\s:.,_\u2010-\u2015\u2212-]/g;

export type SystemNameErrorCode = 'systemNameEmpty' | 'systemNameCharacters' | 'systemNameLength';

/** Normalises six hexadecimal digits, in any case and with any prefix and separators, to "Pentair: 01-23-45". */
export function parseSystemName(text: string): ParseResult<string, SystemNameErrorCode> {
  if (text.length > MAX_INPUT_LENGTH) {
    return { isValid: false, error: 'systemNameLength' };
  }
  const name = normalizeTypedText(text).toUpperCase();
  if (name === '') {
    return { isValid: false, error: 'systemNameEmpty' };
  }
  const digits = name.replace(/^PENTAIR/, '').replace(SEPARATOR_PATTERN, '');
  if (/[^0-9A-F]/.test(digits)) {
    return { isValid: false, error: 'systemNameCharacters' };
  }
  if (digits.length !== DIGIT_COUNT) {
    return { isValid: false, error: 'systemNameLength' };
  }
  return { isValid: true, value: `Pentair: ${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}` };
}

/** A system name ends with the last three octets of the MAC address. Empty for an adapter that has none. */
export function getSystemName({ adapterType, adapterId }: AdapterInfo): string {
  return adapterType === 'screenlogic' ? `Pentair: ${adapterId.slice(-'01-23-45'.length).toUpperCase()}` : '';
}

export function isForeignSystemName(systemName: string, adapter: AdapterInfo | null): boolean {
  return adapter !== null && systemName !== '' && systemName !== getSystemName(adapter);
}
