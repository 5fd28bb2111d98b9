import { getDevDatabaseUrl } from './databaseAdmin.js';
import { startDevServer } from './devServer.js';

const databaseUrl = getDevDatabaseUrl();
// The default host is every interface, so that a phone on the same network can connect.
const { HOST = '0.0.0.0', PORT = '3000' } = process.env;

try {
  const { port } = await startDevServer(databaseUrl, HOST, Number(PORT));
  console.log(`The dev server is listening on ${HOST}:${port}`);
} catch (error) {
  console.error(`The dev server did not start. ${(error as Error).message}`);
  process.exit(1);
}
