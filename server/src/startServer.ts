import type { RequestHandler } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { HOUR_MS } from '../../shared/domain/time/timeUnits';
import { createApp } from './app';
import type { Config } from './config';
import { applyMigrations } from './db/database';
import { purgeExpiredRows } from './db/purge';
import type { AdapterNetwork } from './relay/adapterAccess';
import { createServices, type Services } from './services';

/** The same relative path holds from src/ and from dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

const MAINTENANCE_INTERVAL_MS = HOUR_MS;

/** A client beyond the backlog repeats its handshake seconds later, instead of being refused quickly. */
const LISTEN_BACKLOG = 4_096;

/** Longer than the 60 s after which common proxies drop an idle connection, so a proxy never reuses a closed one. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Long enough for a command's 8 s reply, or the 10 s of a remote login or a mail. */
const SHUTDOWN_TIMEOUT_MS = 12_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

export interface ServerOptions {
  config: Config;
  adapterNetwork: AdapterNetwork;
  logger: Logger;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  /** Answers the requests in progress, then closes every connection. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, adapterNetwork, logger, middleware = [] } = options;
  await applyMigrations(config.DATABASE_URL, MIGRATIONS_DIRECTORY);
  const services = createServices(config, adapterNetwork, logger);
  const app = createApp(services, config.TRUSTED_PROXY_COUNT, middleware);
  const server = app.listen(config.PORT, config.HOST, LISTEN_BACKLOG);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');

  let maintenance = runMaintenance(services);
  const maintenanceTimer = setInterval(
    () => (maintenance = runMaintenance(services)),
    MAINTENANCE_INTERVAL_MS,
  );
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      clearInterval(maintenanceTimer);
      await drainServer(server);
      services.connections.closeAll();
      await maintenance;
      await services.db.$client.end();
    },
  };
}

/** Never rejects: the next run repeats what a failed one has left. */
async function runMaintenance({ db, links, logger }: Services): Promise<void> {
  try {
    await purgeExpiredRows(db);
    await links.rotateKeys(logger);
  } catch (error) {
    logger.error({ error }, 'Maintenance failed');
  }
}

async function drainServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle when it is called.
  const pollTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}
