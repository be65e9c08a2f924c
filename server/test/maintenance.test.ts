import { describe, expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../dev/devEnvironment';
import { summarizeReply } from './support/createApiClient';
import { startTestServer, type TestServer } from './support/startTestServer';

const NEW_KEY = `new:${Buffer.alloc(32, 'new').toString('base64')}`;
const OVER_A_YEAR_AGO = "now() - interval '367 days'";

/** An instance runs its maintenance at start, and `close` waits for it. */
async function runMaintenance(server: TestServer, environment?: Record<string, string>) {
  await (await server.startInstance(environment)).close();
}

describe('the purge', () => {
  it.each([
    ['sign_in_codes', 'expires_at = now()', 0],
    ['sign_in_codes', "expires_at = now() + interval '5 minutes'", 1],
    ['rate_limits', 'expire = 1', 0],
    ['sessions', `last_used_at = ${OVER_A_YEAR_AGO}`, 0],
    ['watch_links', `linked_at = ${OVER_A_YEAR_AGO}`, 0],
    ['watch_links', `last_contact_at = ${OVER_A_YEAR_AGO}`, 0],
    ['watch_links', `linked_at = ${OVER_A_YEAR_AGO}, last_contact_at = now()`, 1],
    ['accounts', `last_sign_in_at = ${OVER_A_YEAR_AGO}`, 1],
  ])('of %s with %s leaves %i rows', async (table, assignment, expectedRowCount) => {
    const server = await startTestServer();
    await server.createLink();
    await server.requestCode();
    await server.query(`update ${table} set ${assignment}`);
    await runMaintenance(server);
    expect(await server.query(`select * from ${table}`)).toHaveLength(expectedRowCount);
  });

  it('deletes an old account that has neither a session nor a link', async () => {
    const server = await startTestServer();
    await server.signOut(await server.signIn());
    await server.query(`update accounts set last_sign_in_at = ${OVER_A_YEAR_AGO}`);
    await runMaintenance(server);
    expect(await server.query('select * from accounts')).toEqual([]);
  });
});

describe('key rotation', () => {
  it('keeps a link working after the previous key is removed', async () => {
    const server = await startTestServer();
    const { relayToken } = await server.createLink();
    await runMaintenance(server, { ENCRYPTION_KEYS: `${NEW_KEY},${DEV_ENVIRONMENT.ENCRYPTION_KEYS}` });
    const { readState } = await server.startInstance({ ENCRYPTION_KEYS: NEW_KEY });
    expect(summarizeReply(await readState(relayToken))).toBe('200');
  });

  it('reports and preserves a link whose key is missing', async () => {
    const server = await startTestServer();
    const { relayToken } = await server.createLink();
    await runMaintenance(server, { ENCRYPTION_KEYS: NEW_KEY });
    expect(server.logLines.join('')).toContain('keyId dev is not in ENCRYPTION_KEYS');
    expect(summarizeReply(await server.readState(relayToken))).toBe('200');
  });

  it('keeps tokens valid after HASH_KEY changes', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    const { getLink } = await server.startInstance({ HASH_KEY: Buffer.alloc(32, 'new').toString('base64') });
    expect(summarizeReply(await getLink(accountToken))).toBe('200');
  });
});
