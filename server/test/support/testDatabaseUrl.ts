import { randomBytes } from 'node:crypto';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/databaseAdmin.js';

export function generateTestDatabaseUrl() {
  return replaceDatabaseName(
    getDevDatabaseUrl(),
    `relay_five_test_${randomBytes(6).toString('hex')}`,
  );
}
