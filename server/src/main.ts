import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { loadConfig, serverConfigSchema } from './config.js';
import { createProductionDependencies } from './productionDependencies.js';
import { startScheduler } from './scheduler/scheduler.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = loadConfig(serverConfigSchema);
const dependencies = createProductionDependencies(config);
const { logger, pool } = dependencies;
const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

// Node's own handler would print every field of the error, including any user data.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'server crashed');
  process.exit(1);
});

const server = createServer(createApp(dependencies));
await once(server.listen(config.PORT, config.HOST), 'listening');
logger.info({ address: server.address() }, 'server listening');
const stopScheduler = startScheduler(dependencies);

await shutdownSignal;
logger.info('server stopping');
setTimeout(() => {
  logger.fatal(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
// close() leaves a busy keep-alive connection open, and a proxy could go on reusing it.
server.prependListener('request', (_request, response) =>
  response.setHeader('Connection', 'close'),
);
await Promise.all([once(server.close(), 'close'), stopScheduler()]);
await pool.end();
logger.info('server stopped');
