import type { Logger } from 'pino';
import { AccountRepository } from './auth/AccountRepository';
import { CodeMailer } from './auth/CodeMailer';
import { SignInCodeRepository } from './auth/SignInCodeRepository';
import { SignInCodes } from './auth/SignInCodes';
import type { Config } from './config';
import { Cipher } from './crypto/Cipher';
import { createKeyedHash } from './crypto/keyedHash';
import { openDatabase, type Database } from './db/database';
import { createDatabaseCounters } from './http/RateLimit';
import { createAdapterOpener, type AdapterNetwork } from './relay/adapterAccess';
import { ConnectionPool } from './relay/ConnectionPool';
import { RelayService } from './relay/RelayService';
import { LinkRepository } from './watch-link/LinkRepository';
import { LinkService } from './watch-link/LinkService';
import { LoginLimits } from './watch-link/LoginLimits';
import { LoginVerifier } from './watch-link/LoginVerifier';

export interface Services {
  logger: Logger;
  db: Database;
  signInCodes: SignInCodes;
  accounts: AccountRepository;
  links: LinkRepository;
  linkService: LinkService;
  connections: ConnectionPool;
  relay: RelayService;
}

export function createServices(config: Config, adapterNetwork: AdapterNetwork, logger: Logger): Services {
  const db = openDatabase(config.DATABASE_URL, logger);
  const hash = createKeyedHash(config.HASH_KEY);
  const getCounter = createDatabaseCounters(db, hash);
  const openAdapter = createAdapterOpener(adapterNetwork);
  const links = new LinkRepository(db, new Cipher(config.ENCRYPTION_KEYS));
  const connections = new ConnectionPool({ links, openAdapter, logger }, config.RELAY_IDLE_SECONDS * 1_000);
  return {
    logger,
    db,
    links,
    connections,
    signInCodes: new SignInCodes(
      new SignInCodeRepository(db, hash),
      new CodeMailer(config.SMTP_URL, config.MAIL_FROM),
      getCounter,
    ),
    accounts: new AccountRepository(db),
    linkService: new LinkService(
      links,
      new LoginVerifier(openAdapter, new LoginLimits(getCounter)),
      connections,
    ),
    relay: new RelayService(links, connections, logger),
  };
}
