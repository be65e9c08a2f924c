import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { DEFAULT_WATCH_SETTINGS } from '../dev/spawnDevServer';
import { findControl, summarizeReply } from './support/createApiClient';
import { startTestServer } from './support/startTestServer';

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

  it("replaces the account's previous link", async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    await server.readState(relayToken).expect(200);
    await server.postLink(accountToken).expect(201);
    expect(summarizeReply(await server.readState(relayToken))).toBe('401 unauthorized');
    expect(server.simulator.network.openSocketCount).toBe(0);
  });

  it('keeps the previous link when the login fails', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    await server.postLink(accountToken, { credentials: { ...server.getCredentials(), password: 'wrong' } });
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

  it('reports the last contact, which is not written for each poll', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    const getLastContact = async () => (await server.getLink(accountToken)).body.link.lastContactAt;
    await server.readState(relayToken);
    await expect.poll(getLastContact).not.toBeNull();
    const firstContact = await getLastContact();

    await server.readState(relayToken);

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

describe('DELETE /watch/link', () => {
  it('deletes the row, closes the connection and invalidates the token', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    await server.readState(relayToken).expect(200);

    await server.revokeLink(accountToken).expect(204);

    expect(summarizeReply(await server.sendCommand(relayToken))).toBe('401 unauthorized');
    expect(await server.query('select * from watch_links')).toEqual([]);
    expect(server.simulator.network.openSocketCount).toBe(0);
  });

  it('takes effect at once on another instance', async () => {
    const server = await startTestServer();
    const otherInstance = await server.startInstance();
    const { accountToken, relayToken } = await server.createLink();
    await otherInstance.readState(relayToken).expect(200);
    await server.revokeLink(accountToken);
    expect(summarizeReply(await otherInstance.readState(relayToken))).toBe('401 unauthorized');
  });

  it.each(['the same', 'another'])(
    'stops a command that %s instance has accepted but not written',
    async (instance) => {
      const server = await startTestServer();
      const relay = instance === 'another' ? await server.startInstance() : server;
      const { accountToken, relayToken } = await server.createLink();
      server.simulator.setFault('latency');
      const reply = relay.sendCommand(relayToken).then(summarizeReply);
      await expect.poll(() => server.simulator.network.openSocketCount).toBe(1);

      await server.revokeLink(accountToken);

      expect(await reply).toBe('401 unauthorized');
      expect(server.simulator.log.writes).toEqual([]);
    },
  );

  it('leaves a link with another linkId', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    await server.revokeLink(accountToken, randomUUID()).expect(204);
    expect(summarizeReply(await server.readState(relayToken))).toBe('200');
  });
});

it('DELETE /account deletes the account with its sessions and link', async () => {
  const server = await startTestServer();
  const { accountToken, relayToken } = await server.createLink();
  await server.readState(relayToken);

  await server.deleteAccount(accountToken).expect(204);

  const statement =
    'select 1 from accounts union all select 1 from sessions union all select 1 from watch_links';
  expect(await server.query(statement)).toEqual([]);
  expect(server.simulator.network.openSocketCount).toBe(0);
});
