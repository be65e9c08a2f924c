import { describe, expect, it } from 'vitest';
import { CIRCUIT, createSimulator } from '../../dev/simulator/createSimulator';
import { DEFAULT_WATCH_SETTINGS } from '../dev/spawnDevServer';
import { EMAIL, OTHER_EMAIL, summarizeReply } from './support/createApiClient';
import { startTestServer } from './support/startTestServer';

describe('another account', () => {
  async function startWithTwoAccounts() {
    const server = await startTestServer();
    return { ...server, link: await server.createLink(), otherToken: await server.signIn(OTHER_EMAIL) };
  }

  it('does not see the link', async () => {
    const { getLink, otherToken } = await startWithTwoAccounts();
    expect((await getLink(otherToken)).body.link).toBeNull();
  });

  it('cannot update the link by its id', async () => {
    const { putLink, link, otherToken } = await startWithTwoAccounts();
    const reply = await putLink(otherToken, { linkId: link.linkId, settings: DEFAULT_WATCH_SETTINGS });
    expect(summarizeReply(reply)).toBe('404 linkNotFound');
  });

  it('cannot revoke the link or close its connection by its id', async () => {
    const { revokeLink, readState, simulator, link, otherToken } = await startWithTwoAccounts();
    await readState(link.relayToken);
    await revokeLink(otherToken, link.linkId);
    expect(simulator.network.openSocketCount).toBe(1);
    expect(summarizeReply(await readState(link.relayToken))).toBe('200');
  });

  it('cannot use the open connection instead of the password', async () => {
    const { postLink, readState, getCredentials, link, otherToken } = await startWithTwoAccounts();
    await readState(link.relayToken);
    const reply = await postLink(otherToken, { credentials: { ...getCredentials(), password: '' } });
    expect(summarizeReply(reply)).toBe('502 passwordRejected');
  });

  it('gets its own connection to the same controller', async () => {
    const { postLink, readState, simulator, link, otherToken } = await startWithTwoAccounts();
    await readState(link.relayToken);
    await readState((await postLink(otherToken)).body.relayToken);
    expect(simulator.network.openSocketCount).toBe(2);
  });

  it('switches only its own controller', async () => {
    const { postLink, readState, sendCommand, simulator, link, otherToken } = await startWithTwoAccounts();
    const otherSimulator = createSimulator({
      network: simulator.network,
      macAddress: '00-C0-33-AA-BB-CC',
      password: 'other',
      remoteEndpoint: { host: '203.0.113.11', port: 80 },
    });
    await readState(link.relayToken);
    const { body } = await postLink(otherToken, {
      credentials: { systemName: otherSimulator.systemName, password: 'other' },
    }).expect(201);

    await sendCommand(body.relayToken);

    expect(otherSimulator.panel.getCircuit(CIRCUIT.poolLight).isOn).toBe(true);
    expect(simulator.log.writes).toEqual([]);
    otherSimulator.dispose();
  });

  it('cannot use encrypted credentials that were copied into its row', async () => {
    const { postLink, readState, query, simulator, link, otherToken } = await startWithTwoAccounts();
    const { body } = await postLink(otherToken);
    simulator.log.logins.length = 0;
    await query(`update watch_links set encrypted_credentials =
      (select encrypted_credentials from watch_links where id = '${link.linkId}')`);

    expect(summarizeReply(await readState(body.relayToken))).toBe('500 internalError');
    expect(simulator.log.logins).toEqual([]);
  });
});

describe('tokens', () => {
  it('are not interchangeable', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    const replies = await Promise.all([
      server.readState(accountToken),
      server.sendCommand(accountToken),
      server.getLink(relayToken),
      server.postLink(relayToken),
      server.revokeLink(relayToken),
      server.deleteAccount(relayToken),
    ]);
    expect(replies.map(summarizeReply)).toEqual(Array(6).fill('401 unauthorized'));
  });
});

describe('secrets', () => {
  async function runEveryFlow() {
    const password = 'correct horse';
    const server = await startTestServer({ simulator: { password } });
    const controls = { [CIRCUIT.aux3]: { alias: 'Secret grotto' } };
    const circuitSettings = { ...DEFAULT_WATCH_SETTINGS.circuitSettings, controls };
    const link = await server.createLink(EMAIL, { settings: { ...DEFAULT_WATCH_SETTINGS, circuitSettings } });
    await server.sendCommand(link.relayToken);
    await server.postLink(link.accountToken, {
      credentials: { ...server.getCredentials(), password: 'mistyped one' },
    });
    await server.http.post('/watch/link').type('json').send(`{"password":"${password}"`);
    const code = await server.requestCode(OTHER_EMAIL);
    server.smtp.isRefusing = true;
    await server.http.post('/auth/code').send({ email: OTHER_EMAIL });
    const texts = [password, 'mistyped one', 'Secret grotto', '01-23-45', '127.0.0.1', OTHER_EMAIL];
    const secrets = [...texts, link.accountToken, link.relayToken].flatMap((secret) => [
      secret,
      Buffer.from(secret).toString('base64url'),
      Buffer.from(secret).toString('hex'),
    ]);
    // The digits of a timestamp or a duration can equal the code.
    const findSecrets = (text: string) => [
      ...secrets.filter((secret) => text.includes(secret)),
      ...(text.match(new RegExp(`(?<![\\w.])${code}(?!\\w)`)) ?? []),
    ];
    return { ...server, findSecrets };
  }

  it('are absent from a dump of every table', async () => {
    const { query, findSecrets } = await runEveryFlow();
    const tables = await query("select tablename from pg_tables where schemaname = 'public'");
    const rows = await Promise.all(
      tables.map(({ tablename }) => query(`select t::text from ${tablename} t`)),
    );
    expect(rows.map(({ length }) => length > 0)).toEqual(Array(5).fill(true));
    expect(findSecrets(JSON.stringify(rows))).toEqual([]);
  });

  it('are absent from the logs', async () => {
    const { logLines, findSecrets } = await runEveryFlow();
    expect(logLines.join('')).toContain('/relay/command');
    expect(findSecrets(logLines.join(''))).toEqual([]);
  });
});
