import { randomBytes } from 'node:crypto';
import { config as loadDotenv } from 'dotenv';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/relay_five_dev';

/** DATABASE_URL from the process environment, then from server/.env, then the default. */
export function getDevDatabaseUrl(): string {
  loadDotenv({ path: new URL('../.env', import.meta.url), quiet: true });
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** The address of the database `databaseName` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function generateTestDatabaseUrl(): string {
  const databaseName = `relay_five_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevDatabaseUrl(), databaseName);
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function executeOnMaintenanceDatabase(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeOnMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeOnMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}
