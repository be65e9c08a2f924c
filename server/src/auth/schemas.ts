import { z } from 'zod';
import { emailSchema, signInCodeSchema } from '../../../shared/domain/input/signIn';
import { languageSchema } from '../../../shared/domain/language';

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: signInCodeSchema })
  .meta({ id: 'VerifyRequest' });

export const sessionSchema = z
  .object({ accountToken: z.string(), email: z.string() })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
