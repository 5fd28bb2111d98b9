import { deleteAccount } from '../account/accountDeletion.js';
import { listUserIdsByEmail } from '../account/userQueries.js';
import { loadConfig, serverConfigSchema } from '../config.js';
import { createProductionDependencies } from '../productionDependencies.js';

const email = process.argv[2]?.trim();
if (!email) {
  console.error('Usage: npm run delete-user -- <email>');
  process.exit(1);
}

const dependencies = createProductionDependencies(loadConfig(serverConfigSchema));
const userIds = await listUserIdsByEmail(dependencies.pool, email);
for (const userId of userIds) {
  await deleteAccount(dependencies, userId);
  console.log(`Deleted user ${userId}`);
}
await dependencies.pool.end();
if (userIds.length === 0) {
  console.error(`No user has the email address ${email}`);
  process.exit(1);
}
