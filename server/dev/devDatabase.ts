import pg from 'pg';
import type { Dependencies } from '../src/dependencies.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { ApiError } from '../src/http/apiError.js';
import { createDatabase } from './databaseAdmin.js';
import { DEV_SUBJECT_PREFIX } from './fakeIdentityVerifier.js';

const MISSING_DATABASE_ERROR_CODE = '3D000';

async function createDatabaseIfMissing(pool: pg.Pool, databaseUrl: string): Promise<void> {
  await pool.query('SELECT 1').catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== MISSING_DATABASE_ERROR_CODE) {
      throw new Error(
        `Cannot connect to the PostgreSQL server in DATABASE_URL (${error.message || error.code}). ` +
          'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
      );
    }
    await createDatabase(databaseUrl);
  });
}

async function listTableNames(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ tablename: string }>(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map((row) => row.tablename);
}

/** The dev clock and the fake verifiers would corrupt real accounts. */
async function assertOnlyDevUsers(pool: pg.Pool): Promise<void> {
  const { rowCount } = await pool.query(
    'SELECT FROM users WHERE NOT starts_with(provider_subject, $1) LIMIT 1',
    [DEV_SUBJECT_PREFIX],
  );
  if (rowCount) {
    throw new ApiError(
      'invalidRequest',
      'The database in DATABASE_URL holds users that the dev server did not create. Use another database.',
    );
  }
}

export async function prepareDevDatabase(
  { pool, logger }: Pick<Dependencies, 'pool' | 'logger'>,
  databaseUrl: string,
): Promise<void> {
  await createDatabaseIfMissing(pool, databaseUrl);
  if ((await listTableNames(pool)).includes('users')) {
    await assertOnlyDevUsers(pool);
  }
  await migrateDatabase(databaseUrl, logger);
}

export async function truncateTables(pool: pg.Pool): Promise<void> {
  const tableNames = await listTableNames(pool);
  await pool.query(`TRUNCATE ${tableNames.map(pg.escapeIdentifier).join(', ')}`);
}

export async function eraseDevData(pool: pg.Pool): Promise<void> {
  await assertOnlyDevUsers(pool);
  await truncateTables(pool);
}
