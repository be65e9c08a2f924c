import { config as loadEnvFile } from 'dotenv';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/warmside';
const CONNECTION_TIMEOUT_MS = 5_000;
const MISSING_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Reads DATABASE_URL from the environment or server/.env. */
export function getDatabaseUrl(): string {
  loadEnvFile({ path: new URL('../.env', import.meta.url), quiet: true });
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_SQLSTATE)) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runAdminStatement(`create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database with a random name on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `warmside_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name}`);
  return { url: buildDatabaseUrl(name), drop: () => runAdminStatement(`drop database ${name} with (force)`) };
}

export function runAdminStatement(statement: string): Promise<void> {
  return runStatement(buildDatabaseUrl('postgres'), statement);
}

function buildDatabaseUrl(name: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
