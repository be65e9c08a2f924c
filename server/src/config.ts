import { z } from 'zod';

const KEY_BYTE_COUNT = 32;

const keySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === KEY_BYTE_COUNT, `Expected ${KEY_BYTE_COUNT} bytes in base64`);

const encryptionKeySchema = z
  .string()
  .trim()
  .regex(/^[a-z0-9-]+:[^:]+$/i, 'Expected keyId:key, with letters, digits and hyphens in keyId')
  .transform((entry) => entry.split(':'))
  .pipe(z.tuple([z.string(), keySchema]))
  .transform(([keyId, key]) => ({ keyId, key }));

const wholeNumberSchema = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  HASH_KEY: keySchema,
  /** The first key encrypts; every key decrypts. */
  ENCRYPTION_KEYS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.tuple([encryptionKeySchema], encryptionKeySchema))
    .refine(
      (keys) => new Set(keys.map(({ keyId }) => keyId)).size === keys.length,
      'Expected a distinct keyId for each key',
    ),
  /** No default: too low a value makes all clients share one rate limit, too high a value lets them forge addresses. */
  TRUSTED_PROXY_COUNT: wholeNumberSchema,
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: wholeNumberSchema.pipe(z.number().max(65_535)).default(3000),
  RELAY_IDLE_SECONDS: wholeNumberSchema.pipe(z.number().max(3_600)).default(60),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
});
export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid variable, and none of their values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const { data, error } = configSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return data;
}
