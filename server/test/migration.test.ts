import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { findControl, OTHER_EMAIL, summarizeReply } from './support/createApiClient';
import { startTestServer } from './support/startTestServer';

// The secrets whose hashes are in the fixture.
const ACCOUNT_TOKEN = 'iy473Vhu5Hz5NaWU_Xz3KW_i73hIk9He0JSoou1LOy4';
const RELAY_TOKEN = 'Xtq4SAX1c82BJJ1G2qWu0HnazDJsapIG_lTkEH1yc7w';
const MAILED_CODE = '169449';

function startUpgradedServer() {
  const paths = ['migrations/0000_initial.sql', 'test/fixtures/release-1.0.0.sql'];
  return startTestServer({ initialSql: paths.map((path) => readFileSync(path, 'utf8')).join('\n') });
}

describe('a database of release 1.0.0', () => {
  it.each([
    ['accounts', 1],
    ['sessions', 1],
    ['sign_in_codes', 1],
    ['watch_links', 1],
    ['rate_limits', 8],
  ])('keeps every row of %s', async (table, rowCount) => {
    const { query, close } = await startUpgradedServer();
    await close();
    expect(await query(`select * from ${table}`)).toHaveLength(rowCount);
  });

  it('keeps the session and its link', async () => {
    const { getLink } = await startUpgradedServer();
    expect((await getLink(ACCOUNT_TOKEN)).body.link.linkId).toBe('a92d2979-73be-4d85-8209-383ef56341df');
  });

  it("serves the watch with the link's settings", async () => {
    const { body } = await (await startUpgradedServer()).readState(RELAY_TOKEN);
    expect(body).toMatchObject({ language: 'fr', readings: { displayUnit: 'C' } });
    expect(findControl(body, CIRCUIT.aux3)).toMatchObject({ name: 'Waterfall' });
    expect(findControl(body, CIRCUIT.poolLight)).toMatchObject({ name: 'Lumière' });
  });

  it("writes the watch's commands", async () => {
    const { sendCommand } = await startUpgradedServer();
    expect((await sendCommand(RELAY_TOKEN)).body.outcome).toBe('confirmed');
  });

  it('accepts a code that was mailed before the upgrade', async () => {
    const { verifyCode } = await startUpgradedServer();
    expect(summarizeReply(await verifyCode(MAILED_CODE, OTHER_EMAIL))).toBe('200');
  });
});
