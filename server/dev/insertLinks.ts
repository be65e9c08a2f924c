import { TEST_LOGIN } from '../../dev/simulator/testLogin';
import { AccountRepository } from '../src/auth/AccountRepository';
import { parseConfig } from '../src/config';
import { Cipher } from '../src/crypto/Cipher';
import { openDatabase } from '../src/db/database';
import { createLogger } from '../src/logger';
import { LinkRepository } from '../src/watch-link/LinkRepository';
import { DEV_ENVIRONMENT } from './devEnvironment';
import { DEFAULT_WATCH_SETTINGS } from './spawnDevServer';

/** Writes the links directly, because the rate limits refuse this many sign-ins. Returns their relay tokens. */
export async function insertLinks(DATABASE_URL: string, linkCount: number): Promise<string[]> {
  const config = parseConfig({ ...DEV_ENVIRONMENT, DATABASE_URL, SMTP_URL: 'smtp://127.0.0.1' });
  const db = openDatabase(DATABASE_URL, createLogger(config.LOG_LEVEL));
  const accounts = new AccountRepository(db);
  const links = new LinkRepository(db, new Cipher(config.ENCRYPTION_KEYS));
  const { systemName, password, macAddress: adapterId } = TEST_LOGIN;
  const relayTokens: string[] = [];
  for (let index = 0; index < linkCount; index += 1) {
    const session = await accounts.authenticate(await accounts.createSession(`owner${index}@example.com`));
    const link = await links.replaceLink(
      session,
      { systemName, password, adapterId },
      DEFAULT_WATCH_SETTINGS,
    );
    relayTokens.push(String(link?.relayToken));
  }
  await db.$client.end();
  return relayTokens;
}
