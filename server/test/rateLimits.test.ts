import { describe, expect, it } from 'vitest';
import { EMAIL, OTHER_EMAIL, repeatRequest, summarizeReply } from './support/createApiClient';
import { startTestServer, type TestServer } from './support/startTestServer';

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
      await repeatRequest(5, () => server.verifyCode(code === '000000' ? '000001' : '000000'));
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

describe('the client address', () => {
  const attemptFrom = ({ http }: TestServer, forwardedFor: string) =>
    http.post('/auth/verify').set('X-Forwarded-For', forwardedFor).send({ email: EMAIL, code: '000000' });

  it.each([
    ['ignores X-Forwarded-For without a proxy', '0', '192.0.2.1', '192.0.2.2', RATE_LIMITED],
    ['is the one that the proxy reports', '1', '192.0.2.1', '192.0.2.2', '400 codeExpired'],
    ['ignores entries before the proxy’s', '1', '192.0.2.1', '192.0.2.2, 192.0.2.1', RATE_LIMITED],
    ['is the same in IPv4-mapped form', '1', '192.0.2.1', '::ffff:192.0.2.1', RATE_LIMITED],
    ['is the same within an IPv6 /56', '1', '2001:db8:0:1::1', '2001:db8:0:ff::2', RATE_LIMITED],
    ['differs between IPv6 prefixes', '1', '2001:db8:0:1::1', '2001:db8:0:100::1', '400 codeExpired'],
  ])('%s', async (_name, TRUSTED_PROXY_COUNT, firstAddress, secondAddress, expected) => {
    const server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT } });
    await repeatRequest(60, () => attemptFrom(server, firstAddress));
    expect(summarizeReply(await attemptFrom(server, secondAddress))).toBe(expected);
  });
});

describe('remote login limits', () => {
  it('stops trying passwords for a system after five rejections, whichever account asks', async () => {
    const server = await startTestServer();
    const [firstToken, secondToken] = [await server.signIn(), await server.signIn(OTHER_EMAIL)];
    const credentials = { systemName: '012345', password: 'wrong' };
    await repeatRequest(5, () => server.postLink(firstToken, { credentials }));

    expect(summarizeReply(await server.postLink(secondToken))).toBe(RATE_LIMITED);
    expect(server.simulator.log.logins).toHaveLength(5);
  });

  it('counts PUT against the same limit', async () => {
    const server = await startTestServer();
    const { accountToken, linkId } = await server.createLink();
    const credentials = { ...server.getCredentials(), password: 'wrong' };
    await repeatRequest(5, () => server.putLink(accountToken, { linkId, credentials }));
    expect(summarizeReply(await server.postLink(accountToken))).toBe(RATE_LIMITED);
  });

  it('allows one account 15 logins in an hour', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    expect(await repeatRequest(16, () => server.postLink(accountToken))).toEqual([
      ...Array(15).fill('201'),
      RATE_LIMITED,
    ]);
  });
});

it('allows one link 120 relay requests in a minute', async () => {
  const server = await startTestServer();
  const { relayToken } = await server.createLink();
  expect((await repeatRequest(121, () => server.readState(relayToken))).slice(-2)).toEqual([
    '200',
    RATE_LIMITED,
  ]);
});
