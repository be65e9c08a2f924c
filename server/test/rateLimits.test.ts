import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { EMAIL, getWrongCode, repeatRequest, summarizeReply } from './support/createApiClient';
import { startProxiedServer, startTestServer, type TestServer } from './support/startTestServer';

const RATE_LIMITED = '429 rateLimited';

describe('sign-in limits', () => {
  it('refuses the sixth code for one email within an hour, with Retry-After', async () => {
    const { http, smtp } = await startTestServer();
    await repeatRequest(5, () => http.post('/auth/code').send({ email: EMAIL }));
    const reply = await http.post('/auth/code').send({ email: EMAIL.toUpperCase() });
    expect(summarizeReply(reply)).toBe(RATE_LIMITED);
    expect(Number(reply.get('Retry-After'))).toBeGreaterThan(3_500);
    expect(smtp.mails).toHaveLength(5);
  });

  it('shares its counters between instances', async () => {
    const server = await startTestServer();
    await repeatRequest(5, () => server.http.post('/auth/code').send({ email: EMAIL }));
    const { http } = await server.startInstance();
    expect(summarizeReply(await http.post('/auth/code').send({ email: EMAIL }))).toBe(RATE_LIMITED);
  });

  it('refuses even the right code after 15 wrong ones in a day', async () => {
    const server = await startTestServer();
    for (let round = 0; round < 3; round += 1) {
      const code = await server.requestCode();
      await repeatRequest(5, () => server.verifyCode(getWrongCode(code)));
    }
    expect(summarizeReply(await server.verifyCode(await server.requestCode()))).toBe(RATE_LIMITED);
  });

  it('refuses the 31st code for one client within an hour', async () => {
    const { http } = await startTestServer();
    const replies = await Promise.all(
      Array.from({ length: 31 }, (_, index) =>
        http.post('/auth/code').send({ email: `${index}@example.com` }),
      ),
    );
    expect(replies.map(summarizeReply).filter((summary) => summary !== '204')).toEqual([RATE_LIMITED]);
  });
});

describe('another client that knows the email', () => {
  async function startWithTwoClients() {
    const { createProxiedClient } = await startProxiedServer();
    return { owner: createProxiedClient(1), stranger: createProxiedClient(2) };
  }

  it("does not use up the owner's mailed codes", async () => {
    const { owner, stranger } = await startWithTwoClients();
    await repeatRequest(110, () => stranger.http.post('/auth/code').send({ email: EMAIL }));
    expect(summarizeReply(await owner.http.post('/auth/code').send({ email: EMAIL }))).toBe('204');
  });

  it("does not void the owner's code by requesting others", async () => {
    const { owner, stranger } = await startWithTwoClients();
    const code = await owner.requestCode();
    await repeatRequest(5, () => stranger.http.post('/auth/code').send({ email: EMAIL }));
    expect(summarizeReply(await owner.verifyCode(code))).toBe('200');
  });

  it("does not void the owner's code by guessing", async () => {
    const { owner, stranger } = await startWithTwoClients();
    const code = await owner.requestCode();
    await repeatRequest(20, () => stranger.verifyCode(getWrongCode(code)));
    expect(summarizeReply(await owner.verifyCode(code))).toBe('200');
  });
});

describe('many clients', () => {
  it('get 200 wrong codes a day for one email together', async () => {
    const server = await startProxiedServer();
    const wrongCode = getWrongCode(await server.requestCode());
    const replies = await repeatRequest(201, (index) =>
      server.createProxiedClient(index).verifyCode(wrongCode),
    );
    expect(replies.slice(-2)).toEqual(['400 wrongCode', RATE_LIMITED]);
  });

  it('have a guess compared with the three newest codes only', async () => {
    const { createProxiedClient } = await startProxiedServer();
    const oldestCode = await createProxiedClient(0).requestCode();
    await repeatRequest(3, (index) =>
      createProxiedClient(index + 1)
        .http.post('/auth/code')
        .send({ email: EMAIL }),
    );
    expect(summarizeReply(await createProxiedClient(9).verifyCode(oldestCode))).toBe('400 wrongCode');
  });

  it("do not displace the code of the owner's client", async () => {
    const { createProxiedClient } = await startProxiedServer();
    const code = await createProxiedClient(0).requestCode();
    await repeatRequest(3, (index) =>
      createProxiedClient(index + 1)
        .http.post('/auth/code')
        .send({ email: EMAIL }),
    );
    expect(summarizeReply(await createProxiedClient(0).verifyCode(code))).toBe('200');
  });
});

describe('the client address', () => {
  const attemptFrom = ({ http }: TestServer, forwardedFor: string) =>
    http.post('/auth/verify').set('X-Forwarded-For', forwardedFor).send({ email: EMAIL, code: '000000' });

  it.each([
    ['ignores X-Forwarded-For without a proxy', '0', '192.0.2.1', '192.0.2.2', RATE_LIMITED],
    ['is the one that the proxy reports', '1', '192.0.2.1', '192.0.2.2', '400 codeExpired'],
    ['ignores entries before the proxy’s', '1', '192.0.2.1', '192.0.2.2, 192.0.2.1', RATE_LIMITED],
    ['differs between addresses with a port', '1', '192.0.2.1:4711', '192.0.2.2:4711', '400 codeExpired'],
    ['is the same from another port', '1', '192.0.2.1:4711', '192.0.2.1', RATE_LIMITED],
    ['is the same for IPv6 with a port', '1', '[2001:db8::1]:4711', '2001:db8::1', RATE_LIMITED],
    ['is the same in IPv4-mapped form', '1', '192.0.2.1', '::ffff:192.0.2.1', RATE_LIMITED],
    ['is the same within an IPv6 /56', '1', '2001:db8:0:1::1', '2001:db8:0:ff::2', RATE_LIMITED],
    ['differs between IPv6 prefixes', '1', '2001:db8:0:1::1', '2001:db8:0:100::1', '400 codeExpired'],
  ])('%s', async (_name, TRUSTED_PROXY_COUNT, firstAddress, secondAddress, expected) => {
    const server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT } });
    await repeatRequest(60, () => attemptFrom(server, firstAddress));
    expect(summarizeReply(await attemptFrom(server, secondAddress))).toBe(expected);
  });
});

it('allows each client 60 reads of a link status in a minute', async () => {
  const { createProxiedClient } = await startProxiedServer();
  const readStatus = (index: number) =>
    createProxiedClient(index).http.get(`/watch/link/${randomUUID()}/status`);
  const replies = await repeatRequest(62, (index) => readStatus(index < 61 ? 1 : 2));
  expect(replies.slice(-3)).toEqual(['200', RATE_LIMITED, '200']);
});

it('allows one link 120 relay requests in a minute', async () => {
  const server = await startTestServer();
  const { relayToken } = await server.createLink();
  expect((await repeatRequest(121, () => server.readState(relayToken))).slice(-2)).toEqual([
    '200',
    RATE_LIMITED,
  ]);
});
