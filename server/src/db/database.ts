import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

// With the wait for a connection, each of these reports an outage within the watch's 8 s.
const CONNECTION_TIMEOUT_MS = 3_500;

/** PostgreSQL cancels the statement itself, so it cannot commit or hold a backend after its request has failed. */
const STATEMENT_TIMEOUT_MS = 3_000;

/** For a server that does not answer at all. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1_000;

const MIGRATION_LOCK_ID = 1;

/** SQLSTATE classes of a faulty statement: data exception, constraint violation, syntax or access error. */
const STATEMENT_ERROR_CLASSES = ['22', '23', '42'];

/** The time before which a session, a link or an account counts as unused. */
export const UNUSED_CUTOFF = sql`now() - interval '1 year'`;

export function openDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, the loss of an idle connection would end the process.
  pool.on('error', (error) => logger.warn({ error }, 'An idle database connection failed'));
  return drizzle(pool);
}

/** An advisory lock lets several instances start at once. */
export async function applyMigrations(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const sqlState = error.cause instanceof pg.DatabaseError ? (error.cause.code ?? '') : '';
  return !STATEMENT_ERROR_CLASSES.includes(sqlState.slice(0, 2));
}
