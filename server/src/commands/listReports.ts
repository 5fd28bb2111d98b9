import { databaseConfigSchema, loadConfig } from '../config.js';
import { createPool } from '../db/pool.js';
import { listReportedNames } from '../league/nameReportQueries.js';
import { createLogger } from '../logger.js';

const pool = createPool(loadConfig(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
const reportedNames = await listReportedNames(pool);
await pool.end();
if (reportedNames.length === 0) {
  console.log('No reported name is in use');
} else {
  console.table(reportedNames);
}
