import { normalizeTypedText } from '../../shared/domain/typedText';
import { UsageError } from './CliCommand';

export function parseInteger(parameter: string, text = ''): number {
  const digits = normalizeTypedText(text);
  if (!/^\d{1,9}$/.test(digits)) {
    throw new UsageError(`${parameter} must be a whole number, not "${text}"`);
  }
  return Number(digits);
}

/** Ignores case and separators, so "solar-preferred" selects 'solarPreferred'. */
export function parseChoice<T extends string>(parameter: string, choices: readonly T[], text = ''): T {
  const typedChoice = normalizeTypedText(text)
    .toLowerCase()
    .replace(/[\s_-]/g, '');
  const choice = choices.find((candidate) => candidate.toLowerCase() === typedChoice);
  if (choice === undefined) {
    throw new UsageError(`${parameter} must be one of ${choices.join(', ')}, not "${text}"`);
  }
  return choice;
}
