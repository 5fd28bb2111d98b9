import { pino } from 'pino';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  generateTestDatabaseUrl,
} from '../../dev/databaseAdmin.js';
import { migrateDatabase } from '../../src/db/migrations.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = generateTestDatabaseUrl();
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl, pino({ level: 'silent' }));
  project.provide('templateDatabaseName', getDatabaseName(templateUrl));
  return () => dropDatabase(templateUrl);
}
