// The dev server as a child process of the app's tests. It reports its port to the parent, and
// drops its database when the parent disconnects or exits.
import { once } from 'node:events';
import { dropDatabase, generateTestDatabaseUrl } from './databaseAdmin.js';
import { startDevServer } from './devServer.js';

const parentDisconnection = once(process, 'disconnect');
const databaseUrl = generateTestDatabaseUrl();
const devServer = await startDevServer(databaseUrl, '127.0.0.1', 0);
process.send?.(devServer.port);

await parentDisconnection;
await devServer.stop();
await dropDatabase(databaseUrl);
