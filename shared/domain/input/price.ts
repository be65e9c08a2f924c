import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

export const MAX_PRICE = 100_000;

export type PriceErrorCode = 'priceInvalid' | 'priceNegative' | 'priceTooHigh';

const PER_HOUR = /(?:\/|per|an?|par|por|la|de l['’]|l['’])\s*(?:hour|heure|hora|hr|h)\.?$/;
const CURRENCY =
  /(?:us|ca?|au?|mx|nz|r)?\$(?:\s*(?:us|ca)\b)?|(?!¢)\p{Currency_Symbol}|usd|cad|aud|mxn|gbp|chf|euros?|eur|dollars?|d[oó]lares|pesos?/gu;

/**
 * Accepts "4.5", "4,50", "$4.50", "4,50 €", "4€50", "1 200,50" and "4.50/h". Empty text gives null.
 * `decimalSeparator`, the locale's, decides whether "1,200" is a thousand or a fraction. `currencySymbol` is the
 * device's, which can be a word such as "kr".
 */
export function parsePrice(
  text: string,
  decimalSeparator: string,
  currencySymbol = '',
): ParseResult<number | null, PriceErrorCode> {
  const normalizedText = normalizeTypedText(text).toLowerCase();
  if (normalizedText === '') {
    return { isValid: true, value: null };
  }
  const amountText = normalizedText
    .replace(PER_HOUR, '')
    .replace(/(\d)[€$](\d\d)$/, '$1.$2')
    .replace(CURRENCY, '')
    .replace(normalizeTypedText(currencySymbol).toLowerCase(), '')
    .trim()
    .replace(/\s*([.,])\s*/g, '$1')
    .replace(/(\d)[\s'’](?=\d{3}\b)/g, '$1');
  if (/^[-−–]/.test(amountText)) {
    return { isValid: false, error: 'priceNegative' };
  }
  const price = parseAmount(amountText, decimalSeparator);
  if (Number.isNaN(price)) {
    return { isValid: false, error: 'priceInvalid' };
  }
  return price > MAX_PRICE ? { isValid: false, error: 'priceTooHigh' } : { isValid: true, value: price };
}

/** Returns NaN unless `text` is digits with at most a decimal separator and groups of three. */
function parseAmount(text: string, decimalSeparator: string): number {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const readings = [
    { decimal: decimalSeparator, group: groupSeparator },
    { decimal: groupSeparator, group: decimalSeparator },
  ];
  const reading = readings.find(({ decimal, group }) =>
    new RegExp(`^(\\d*|[1-9]\\d{0,2}([${group}]\\d{3})+)([${decimal}]\\d*)?$`).test(text),
  );
  return reading ? parseFloat(text.replaceAll(reading.group, '').replace(reading.decimal, '.')) : NaN;
}
