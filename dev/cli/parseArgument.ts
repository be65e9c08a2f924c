import { normalizeTypedText } from '../../shared/domain/input/typedText';
import { temperatureUnitSchema, type TemperatureUnit } from '../../shared/domain/temperature';
import { UsageError } from './CliCommand';

export function parseInteger(parameter: string, text = ''): number {
  const digits = normalizeTypedText(text);
  if (!/^\d{1,9}$/.test(digits)) {
    throw new UsageError(`${parameter} must be a whole number, not "${text}"`);
  }
  return Number(digits);
}

/** Accepts "2400", "2,400", "2.400", "2400.0" and "2400 rpm". `unit` is null when `text` names none of `units`. */
export function parseQuantity(
  parameter: string,
  text = '',
  units: string[],
): { value: number; unit: string | null } {
  const [, digits = '', unitText = ''] =
    /^(\d{1,3}(?:[,. ]\d{3})+|\d{1,9})(?:[.,]00?)? *(\D*)$/.exec(normalizeTypedText(text)) ?? [];
  const unit = units.find((candidate) => isSameKeyword(candidate, unitText)) ?? null;
  if (digits === '') {
    throw new UsageError(`${parameter} must be a whole number, not "${text}"`);
  }
  if (unit === null && unitText !== '') {
    throw new UsageError(`The unit of ${parameter} must be one of ${units.join(', ')}, not "${unitText}"`);
  }
  return { value: Number(digits.replace(/\D/g, '')), unit };
}

/** Accepts "102", "102.0", "102F", "39 °C" and "102 degrees". `unit` is null when `text` names none. */
export function parseTemperature(text = ''): { targetTemp: number; unit: TemperatureUnit | null } {
  // Normalization turns the ordinal indicator, which is often typed for a degree sign, into "o".
  const [, digits, unitLetter] =
    /^(\d{1,3})(?:[.,]0+)? *(?:[°o]|deg(?:rees)?)? *([fc])?$/i.exec(normalizeTypedText(text)) ?? [];
  if (digits === undefined) {
    throw new UsageError(`TEMPERATURE must be a whole number, such as 102, 102F or 39C, not "${text}"`);
  }
  const unit =
    unitLetter === undefined ? null : parseChoice('The unit', temperatureUnitSchema.options, unitLetter);
  return { targetTemp: Number(digits), unit };
}

export function parseChoice<T extends string>(parameter: string, choices: readonly T[], text = ''): T {
  const choice = choices.find((candidate) => isSameKeyword(candidate, text));
  if (choice === undefined) {
    throw new UsageError(`${parameter} must be one of ${choices.join(', ')}, not "${text}"`);
  }
  return choice;
}

/** Compares without case, spaces, hyphens and underscores. */
export function isSameKeyword(keyword: string, text: string): boolean {
  const normalizeKeyword = (value: string): string =>
    normalizeTypedText(value)
      .toLowerCase()
      .replace(/[\s_-]/g, '');
  return normalizeKeyword(keyword) === normalizeKeyword(text);
}
