import { describe, expect, it, vi } from 'vitest';
import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { DEFAULT_WATCH_SETTINGS } from '../dev/spawnDevServer';
import { findControl, summarizeReply } from './support/createApiClient';
import { startLinkedServer, startTestServer } from './support/startTestServer';

const OTHER_ADAPTER_ID = '00-C0-33-AA-BB-CC';

describe('POST /watch/link', () => {
  it.each(['0042', '', 'sixteen chars 16', ' café '])(
    'passes the password "%s" unchanged to the relay',
    async (password) => {
      const server = await startTestServer({ simulator: { password } });
      const { relayToken } = await server.createLink();
      expect((await server.readState(relayToken)).body.status).toBe('ready');
    },
  );

  it('closes the connection that verified the login', async () => {
    const server = await startTestServer();
    await server.createLink();
    await expect.poll(() => server.simulator.network.openSocketCount).toBe(0);
  });

  it.each([
    ['passwordRejected', '502 passwordRejected'],
    ['remoteNotConfigured', '502 remoteNotConfigured'],
    ['resetAfterLookup', '502 adapterUnreachable'],
  ] as const)('creates no link with the fault %s', async (fault, expected) => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    server.simulator.setFault(fault);
    expect(summarizeReply(await server.postLink(accountToken))).toBe(expected);
    expect((await server.getLink(accountToken)).body.link).toBeNull();
  });

  it('sends no password to another adapter than the phone expects', async () => {
    const server = await startTestServer();
    const reply = await server.postLink(await server.signIn(), { adapterId: OTHER_ADAPTER_ID });
    expect(summarizeReply(reply)).toBe('502 adapterMismatch');
    expect(server.simulator.log.logins).toEqual([]);
  });

  it("invalidates the token of the account's previous link", async () => {
    const { postLink, readState, accountToken, relayToken } = await startLinkedServer();
    await postLink(accountToken).expect(201);
    expect(summarizeReply(await readState(relayToken))).toBe('401 unauthorized');
  });

  it("closes the connection of the account's previous link", async () => {
    const { postLink, readState, simulator, accountToken, relayToken } = await startLinkedServer();
    await readState(relayToken).expect(200);
    await postLink(accountToken).expect(201);
    expect(simulator.network.openSocketCount).toBe(0);
  });

  it('replaces a link whose key is lost', async () => {
    const { startInstance, accountToken } = await startLinkedServer();
    const { postLink } = await startInstance({
      ENCRYPTION_KEYS: `new:${Buffer.alloc(32).toString('base64')}`,
    });
    expect(summarizeReply(await postLink(accountToken))).toBe('201');
  });

  it('keeps the previous link when the login fails', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    await server.tryPassword(accountToken, 'wrong');
    expect(summarizeReply(await server.readState(relayToken))).toBe('200');
  });

  it('leaves one link after concurrent requests', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    const links = await Promise.all([1, 2, 3].map(() => server.postLink(accountToken)));
    const replies = await Promise.all(links.map(({ body }) => server.readState(body.relayToken)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });
});

describe('GET /watch/link', () => {
  it('returns the link without its token, settings or credentials', async () => {
    const server = await startTestServer();
    const { accountToken, linkId } = await server.createLink();
    expect((await server.getLink(accountToken)).body).toEqual({
      link: { linkId, linkedAt: expect.any(String), lastContactAt: null, isPasswordRejected: false },
    });
  });

  async function startContactedServer() {
    const server = await startLinkedServer();
    const getLastContact = async () => (await server.getLink(server.accountToken)).body.link.lastContactAt;
    await server.readState(server.relayToken);
    return { ...server, getLastContact };
  }

  it('reports the last contact', async () => {
    const { getLastContact } = await startContactedServer();
    await expect.poll(getLastContact).toEqual(expect.any(String));
  });

  it('keeps the last contact for another poll within a minute', async () => {
    const { getLastContact, readState, relayToken } = await startContactedServer();
    const firstContact = await vi.waitUntil(getLastContact);
    await readState(relayToken);
    expect(await getLastContact()).toBe(firstContact);
  });
});

describe('PUT /watch/link', () => {
  it('applies aliases, circuits, units and language to the next read', async () => {
    const server = await startTestServer();
    const { accountToken, linkId, relayToken } = await server.createLink();
    await server.readState(relayToken);
    const controls = { [CIRCUIT.aux3]: { alias: 'Lumière 🌊', showOnWatch: true } };
    const circuitSettings = { ...DEFAULT_WATCH_SETTINGS.circuitSettings, controls };

    await server
      .putLink(accountToken, { linkId, settings: { circuitSettings, units: 'C', language: 'fr' } })
      .expect(204);

    const { body } = await server.readState(relayToken);
    expect(body).toMatchObject({ language: 'fr', readings: { displayUnit: 'C' } });
    expect(findControl(body, CIRCUIT.aux3)).toMatchObject({ name: 'Lumière 🌊' });
  });

  it('never creates a link', async () => {
    const server = await startTestServer();
    const { accountToken, linkId } = await server.createLink();
    await server.revokeLink(accountToken);
    const update = { linkId, settings: DEFAULT_WATCH_SETTINGS, credentials: server.getCredentials() };
    expect(summarizeReply(await server.putLink(accountToken, update))).toBe('404 linkNotFound');
    expect(await server.query('select * from watch_links')).toEqual([]);
  });

  it('keeps the stored password when the new one is rejected', async () => {
    const server = await startTestServer();
    const { accountToken, linkId, relayToken } = await server.createLink();
    const credentials = { ...server.getCredentials(), password: 'wrong' };
    expect(summarizeReply(await server.putLink(accountToken, { linkId, credentials }))).toBe(
      '502 passwordRejected',
    );
    expect(summarizeReply(await server.readState(relayToken))).toBe('200');
  });

  it('refuses credentials of another adapter than the linked one', async () => {
    const server = await startTestServer();
    const { accountToken, linkId } = await server.createLink();
    server.simulator.settings.macAddress = OTHER_ADAPTER_ID;
    const reply = await server.putLink(accountToken, { linkId, credentials: server.getCredentials() });
    expect(summarizeReply(reply)).toBe('502 adapterMismatch');
  });
});
