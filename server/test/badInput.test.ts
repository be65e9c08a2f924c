import { expect, it } from 'vitest';
import { EMAIL, LIGHTS_ON, summarizeReply } from './support/createApiClient';
import { startTestServer } from './support/startTestServer';

const createFieldError = (field: string) => ({
  status: 400,
  body: { error: { code: 'invalidRequest', message: expect.stringContaining(field), field } },
});

it.each([
  ['/auth/code', 'email', {}],
  ['/auth/code', 'email', { email: 'owner@example' }],
  ['/auth/code', 'email', { email: `${EMAIL}\r\nBcc: neighbour@example.com` }],
  ['/auth/code', 'email', { email: `${'a'.repeat(20_000)}@example.com` }],
  ['/auth/code', 'language', { email: EMAIL, language: 'de' }],
  ['/auth/code', 'body', []],
  ['/auth/code', 'body', '{"email":'],
  ['/auth/verify', 'code', { email: EMAIL, code: '12345' }],
  ['/auth/verify', 'code', { email: EMAIL, code: 123456 }],
])('POST %s names the invalid field %s (case %#)', async (path, field, body) => {
  const { http, smtp } = await startTestServer();
  expect(await http.post(path).type('json').send(body)).toMatchObject(createFieldError(field));
  expect(smtp.mails).toEqual([]);
});

it.each([
  ['credentials.systemName', { credentials: { systemName: 'pool.example.com', password: '' } }],
  ['credentials.password', { credentials: { systemName: '01-23-45', password: 'x'.repeat(33) } }],
  ['settings.circuitSettings', { settings: { units: 'F', language: 'en' } }],
])('POST /watch/link names the invalid field %s', async (field, overrides) => {
  const server = await startTestServer();
  expect(await server.postLink(await server.signIn(), overrides)).toMatchObject(createFieldError(field));
});

it('DELETE /watch/link refuses an empty linkId rather than revoking any link', async () => {
  const server = await startTestServer();
  expect(await server.revokeLink(await server.signIn(), '')).toMatchObject(createFieldError('linkId'));
});

it('POST /relay/command names the invalid field', async () => {
  const server = await startTestServer();
  const { relayToken } = await server.createLink();
  expect(await server.sendCommand(relayToken, { ...LIGHTS_ON, isOn: 'yes' })).toMatchObject(
    createFieldError('isOn'),
  );
});

it.each([
  [32 * 1024, '204'],
  [32 * 1024 + 1, '413 payloadTooLarge'],
])('answers a body of %i bytes with %s', async (byteCount, expected) => {
  const { http } = await startTestServer();
  const body = JSON.stringify({ email: EMAIL }).padEnd(byteCount);
  expect(summarizeReply(await http.post('/auth/code').type('json').send(body))).toBe(expected);
});

it.each([
  ['/relay/state', '401 unauthorized'],
  ['/watch/link/1/status', '400 invalidRequest'],
  ['/watch/link/%zz/status', '400 invalidRequest'],
  ['/unknown/%zz', '404 notFound'],
])('answers GET %s without a token with %s', async (path, expected) => {
  const { http } = await startTestServer();
  expect(summarizeReply(await http.get(path))).toBe(expected);
});
