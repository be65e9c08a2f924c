import cors from 'cors';
import { DEFAULT_PORTS } from '../../dev/simulator/ports';
import { parseConfig } from '../src/config';
import { createLogger } from '../src/logger';
import { connectNodeTcp } from '../src/net/connectNodeTcp';
import { waitForShutdownSignal } from '../src/shutdown';
import { startServer } from '../src/startServer';
import { createDatabaseIfMissing, createTemporaryDatabase, getDatabaseUrl } from './devDatabase';
import { DEV_ENVIRONMENT } from './devEnvironment';
import { startMailSink } from './mailSink';

// Read before getDatabaseUrl() loads server/.env, whose other values are for production.
const {
  HOST = DEV_ENVIRONMENT.HOST,
  PORT,
  RELAY_IDLE_SECONDS,
  LOG_LEVEL = DEV_ENVIRONMENT.LOG_LEVEL,
} = process.env;
const dispatcher = {
  host: process.env.DISPATCHER_HOST ?? '127.0.0.1',
  port: Number(process.env.DISPATCHER_PORT ?? DEFAULT_PORTS.dispatcher),
};

async function prepareDatabase(): Promise<{ url: string; drop?: () => Promise<void> }> {
  try {
    if (process.argv.includes('--temporary-database')) {
      return await createTemporaryDatabase();
    }
    await createDatabaseIfMissing(getDatabaseUrl());
    return { url: getDatabaseUrl() };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `The server is off: PostgreSQL failed (${message || code}). Start it, or set DATABASE_URL.`,
    );
    return process.exit(1);
  }
}

const database = await prepareDatabase();
const mailSink = await startMailSink(({ recipients, code }) =>
  console.log(`Sign-in code for ${recipients.join(', ')}: ${code}`),
);
const config = parseConfig({
  ...DEV_ENVIRONMENT,
  HOST,
  PORT,
  RELAY_IDLE_SECONDS,
  LOG_LEVEL,
  DATABASE_URL: database.url,
  SMTP_URL: mailSink.url,
});
const server = await startServer({
  config,
  logger: createLogger(config.LOG_LEVEL),
  adapterNetwork: {
    connectTcp: connectNodeTcp,
    dispatcher,
    // The simulator serves its dispatcher and its adapter on one host.
    isAddressAllowed: (host) => host === '127.0.0.1' || host === dispatcher.host,
  },
  middleware: [cors({ exposedHeaders: ['Retry-After'] })],
});
console.log(`Server listening on http://${config.HOST}:${server.port}`);

await waitForShutdownSignal();
await Promise.all([server.close(), mailSink.close()]);
await database.drop?.();
