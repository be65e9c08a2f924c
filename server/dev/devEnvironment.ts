/** Public values, for development and tests only. */
export const DEV_ENVIRONMENT = {
  MAIL_FROM: 'sign-in@warmside.test',
  HASH_KEY: Buffer.alloc(32, 'hash').toString('base64'),
  ENCRYPTION_KEYS: `dev:${Buffer.alloc(32, 'encryption').toString('base64')}`,
  TRUSTED_PROXY_COUNT: '0',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
};
