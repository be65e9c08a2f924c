import { describe, expect, it } from 'vitest';
import { OTHER_EMAIL, repeatRequest, summarizeReply } from './support/createApiClient';
import {
  startLinkedServer,
  startProxiedServer,
  startTestServer,
  type TestServer,
} from './support/startTestServer';

const RATE_LIMITED = '429 rateLimited';

const getUnknownSystem = (index: number) => ({
  credentials: { systemName: String(900_000 + index), password: '' },
});

/** Each of `clientCount` clients signs in to an account of its own, and tries `guessCount` passwords. */
async function guessFromClients(server: TestServer, clientCount: number, guessCount: number) {
  for (let clientIndex = 1; clientIndex <= clientCount; clientIndex += 1) {
    const client = server.createProxiedClient(clientIndex);
    const accountToken = await client.signIn(`stranger${clientIndex}@example.com`);
    await repeatRequest(guessCount, (index) => client.tryPassword(accountToken, `guess ${index}`));
  }
}

describe('passwords', () => {
  it('are not tried after five rejections for one client, whichever account asks', async () => {
    const server = await startTestServer();
    const [firstToken, secondToken] = [await server.signIn(), await server.signIn(OTHER_EMAIL)];
    await repeatRequest(5, (index) => server.tryPassword(firstToken, `guess ${index}`));

    expect(summarizeReply(await server.postLink(secondToken))).toBe(RATE_LIMITED);
    expect(server.simulator.log.logins).toHaveLength(5);
  });

  it('are not tried after five rejections for one account, from whichever client', async () => {
    const server = await startProxiedServer();
    const accountToken = await server.signIn();
    await repeatRequest(6, (index) =>
      server.createProxiedClient(index).tryPassword(accountToken, `guess ${index}`),
    );
    expect(server.simulator.log.logins).toHaveLength(5);
  });

  it('are tried five times at most under concurrent requests', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    await Promise.all(
      Array.from({ length: 12 }, (_, index) => server.tryPassword(accountToken, `guess ${index}`)),
    );
    expect(server.simulator.log.logins.length).toBeLessThanOrEqual(5);
  });

  it('count against the same limit in PUT', async () => {
    const { putLink, postLink, getCredentials, accountToken, linkId } = await startLinkedServer();
    await repeatRequest(5, (index) =>
      putLink(accountToken, { linkId, credentials: { ...getCredentials(), password: `guess ${index}` } }),
    );
    expect(summarizeReply(await postLink(accountToken))).toBe(RATE_LIMITED);
  });

  it('count once when the owner retries a mistyped one', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    await repeatRequest(8, () => server.tryPassword(accountToken, 'mistyped'));
    expect(summarizeReply(await server.postLink(accountToken))).toBe('201');
  });

  it('work after a rejection once the adapter has been given that password', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    await server.tryPassword(accountToken, 'new').expect(502);
    server.simulator.settings.password = 'new';
    expect(summarizeReply(await server.tryPassword(accountToken, 'new'))).toBe('201');
  });

  it('do not count when correct, under concurrent requests too', async () => {
    const server = await startTestServer({ simulator: { roundTripMs: 50 } });
    const accountToken = await server.signIn();
    const replies = await Promise.all(Array.from({ length: 10 }, () => server.postLink(accountToken)));
    replies.push(await server.postLink(accountToken));
    expect(replies.map(summarizeReply)).toEqual(Array(11).fill('201'));
  });
});

describe('guesses by strangers', () => {
  it("leave the owner's first link possible", async () => {
    const server = await startProxiedServer();
    await guessFromClients(server, 3, 10);
    expect(summarizeReply(await server.postLink(await server.signIn()))).toBe('201');
  });

  it('end after 100 rejections for one system', async () => {
    const server = await startProxiedServer();
    await guessFromClients(server, 21, 5);
    expect(server.simulator.log.logins).toHaveLength(100);
  });

  it('never block a linked account, even from the address of a stranger', async () => {
    const server = await startProxiedServer();
    const { accountToken } = await server.createLink();
    await guessFromClients(server, 20, 5);
    expect(summarizeReply(await server.createProxiedClient(1).postLink(accountToken))).toBe('201');
  });
});

describe('system names', () => {
  it('are limited to ten failures for one client, whichever account asks', async () => {
    const server = await startTestServer();
    const replies = await repeatRequest(11, async (index) =>
      server.postLink(await server.signIn(`stranger${index}@example.com`), getUnknownSystem(index)),
    );
    expect(replies.slice(-2)).toEqual(['502 remoteNotConfigured', RATE_LIMITED]);
  });

  it.each([
    ['+ aliases', (index: number) => `stranger+${index}@example.com`],
    ['the dots of Gmail', (index: number) => `${'a'.repeat(index + 1)}.${'a'.repeat(12 - index)}@gmail.com`],
  ])('are limited to ten failures for one mailbox across %s', async (_name, getEmail) => {
    const server = await startProxiedServer();
    const replies = await repeatRequest(11, async (index) => {
      const client = server.createProxiedClient(index);
      return client.postLink(await client.signIn(getEmail(index)), getUnknownSystem(index));
    });
    expect(replies.slice(-2)).toEqual(['502 remoteNotConfigured', RATE_LIMITED]);
  });

  it('count once while the owner retries an adapter that is offline', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    server.simulator.setFault('resetAfterLookup');
    await repeatRequest(12, () => server.postLink(accountToken));
    server.simulator.clearFault('resetAfterLookup');
    expect(summarizeReply(await server.postLink(accountToken))).toBe('201');
  });
});

it('allows one account 15 logins in an hour', async () => {
  const server = await startTestServer();
  const accountToken = await server.signIn();
  expect((await repeatRequest(16, () => server.postLink(accountToken))).slice(-2)).toEqual([
    '201',
    RATE_LIMITED,
  ]);
});
