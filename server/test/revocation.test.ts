import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { summarizeReply } from './support/createApiClient';
import { startLinkedServer, startTestServer, type TestServer } from './support/startTestServer';

/** Resolves when the adapter connection of `request` is open, with its pending reply. */
async function startSlowRequest({ simulator }: TestServer, request: ReturnType<TestServer['postLink']>) {
  simulator.setFault('latency');
  const reply = request.then(summarizeReply);
  await expect.poll(() => simulator.network.openSocketCount).toBe(1);
  return { reply };
}

describe.each([
  ['DELETE /watch/link', 'revokeLink'],
  ['DELETE /account', 'deleteAccount'],
] as const)('%s', (_route, call) => {
  it('deletes the link with its credentials', async () => {
    const server = await startLinkedServer();
    await server[call](server.accountToken).expect(204);
    expect(await server.query('select * from watch_links')).toEqual([]);
  });

  it('is reported to a phone without a session', async () => {
    const server = await startLinkedServer();
    const getStatus = async () =>
      (await server.http.get(`/watch/link/${server.linkId}/status`)).body.isActive;
    const statusBefore = await getStatus();
    await server[call](server.accountToken);
    expect([statusBefore, await getStatus()]).toEqual([true, false]);
  });

  it('closes the connection', async () => {
    const server = await startLinkedServer();
    await server.readState(server.relayToken).expect(200);
    await server[call](server.accountToken);
    expect(server.simulator.network.openSocketCount).toBe(0);
  });

  it.each(['the same', 'another'])('invalidates the token at once on %s instance', async (instance) => {
    const server = await startLinkedServer();
    const relay = instance === 'another' ? await server.startInstance() : server;
    await relay.readState(server.relayToken).expect(200);
    await server[call](server.accountToken);
    expect(summarizeReply(await relay.readState(server.relayToken))).toBe('401 unauthorized');
  });
});

it('DELETE /account deletes the account with its sessions', async () => {
  const { deleteAccount, query, accountToken } = await startLinkedServer();
  await deleteAccount(accountToken);
  expect(await query('select 1 from accounts union all select 1 from sessions')).toEqual([]);
});

describe('a revocation', () => {
  it.each(['the same', 'another'])(
    'stops a command that %s instance has accepted but not written',
    async (instance) => {
      const server = await startLinkedServer();
      const relay = instance === 'another' ? await server.startInstance() : server;
      const { reply } = await startSlowRequest(server, relay.sendCommand(server.relayToken));

      await server.revokeLink(server.accountToken);

      expect(await reply).toBe('401 unauthorized');
      expect(server.simulator.log.writes).toEqual([]);
    },
  );

  it('leaves a link with another linkId', async () => {
    const { revokeLink, readState, accountToken, relayToken } = await startLinkedServer();
    await revokeLink(accountToken, randomUUID()).expect(204);
    expect(summarizeReply(await readState(relayToken))).toBe('200');
  });

  it('does not prevent a later link', async () => {
    const { revokeLink, postLink, accountToken } = await startLinkedServer();
    await revokeLink(accountToken);
    expect(summarizeReply(await postLink(accountToken))).toBe('201');
  });
});

describe('a link whose login is in progress', () => {
  it.each(['revokeLink', 'signOut', 'deleteAccount'] as const)('is cancelled by %s', async (call) => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    const { reply } = await startSlowRequest(server, server.postLink(accountToken));

    await server[call](accountToken).expect(204);

    expect(await reply).toBe('409 linkCancelled');
    expect(await server.query('select * from watch_links')).toEqual([]);
  });

  it('is cancelled when another phone revokes the previous link on another instance', async () => {
    const server = await startLinkedServer();
    const otherInstance = await server.startInstance();
    const otherToken = await otherInstance.signIn();
    const { reply } = await startSlowRequest(server, server.postLink(server.accountToken));

    await otherInstance.revokeLink(otherToken, server.linkId);

    expect(await reply).toBe('409 linkCancelled');
  });

  it('is not cancelled by a delayed revocation of a link that no longer exists', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    const { reply } = await startSlowRequest(server, server.postLink(accountToken));

    await server.revokeLink(accountToken, randomUUID());

    expect(await reply).toBe('201');
  });
});
