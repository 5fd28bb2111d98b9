import { z } from 'zod';
import { databaseConfigSchema, loadConfig } from '../config.js';
import { createPool } from '../db/pool.js';
import { updateDisplayName } from '../league/nameReportQueries.js';
import { createLogger } from '../logger.js';
import { findDisplayNameViolation, normalizeDisplayName } from '../rules/displayName.js';

const argumentsSchema = z.tuple([z.uuid(), z.string().transform(normalizeDisplayName)]);

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error('Usage: npm run rename-user -- <userId from list-reports> "<displayName>"');
  process.exit(1);
}
const [userId, displayName] = parsedArguments.data;
const violation = findDisplayNameViolation(displayName);
if (violation) {
  console.error(violation.message);
  process.exit(1);
}

const pool = createPool(loadConfig(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
const isRenamed = await updateDisplayName(pool, userId, displayName);
await pool.end();
if (!isRenamed) {
  console.error(`No user with a saved profile has the id ${userId}`);
  process.exit(1);
}
console.log(`Renamed user ${userId} to ${displayName}`);
