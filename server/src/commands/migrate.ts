import { databaseConfigSchema, loadConfig } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { createLogger } from '../logger.js';

await migrateDatabase(loadConfig(databaseConfigSchema).DATABASE_URL, createLogger('info'));
