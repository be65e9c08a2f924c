import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

/** Accepts any case, and the spaces that a phone keyboard inserts after a suggestion or a period. */
export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

/** Accepts digits in groups, such as "123 456" or "123-456". */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`);
