import { expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../dev/devEnvironment';
import { parseConfig } from '../src/config';

const ENVIRONMENT = {
  ...DEV_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/warmside',
  SMTP_URL: 'smtps://localhost',
};
const { ENCRYPTION_KEYS } = ENVIRONMENT;

it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'HASH_KEY', 'ENCRYPTION_KEYS', 'TRUSTED_PROXY_COUNT'])(
  'refuses a missing or empty %s',
  (name) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
  },
);

it.each([
  ['HASH_KEY', 'c2hvcnQ='],
  ['ENCRYPTION_KEYS', 'first:c2hvcnQ='],
  ['ENCRYPTION_KEYS', ENVIRONMENT.HASH_KEY],
  ['ENCRYPTION_KEYS', `${ENCRYPTION_KEYS},${ENCRYPTION_KEYS}`],
  ['DATABASE_URL', 'mysql://owner:secret@localhost/warmside'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['PORT', '65536'],
])('names an invalid %s without repeating its value (case %#)', (name, value) => {
  const parse = () => parseConfig({ ...ENVIRONMENT, [name]: value });
  expect(parse).toThrow(name);
  expect(parse).not.toThrow(value);
});

it('reads several encryption keys in order', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    ENCRYPTION_KEYS: `2027-01:${ENVIRONMENT.HASH_KEY}, ${ENCRYPTION_KEYS}`,
  });
  expect(config.ENCRYPTION_KEYS.map(({ keyId }) => keyId)).toEqual(['2027-01', 'dev']);
});
