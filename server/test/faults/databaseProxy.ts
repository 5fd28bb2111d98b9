import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { createPool, DEFAULT_TIMEOUTS } from '../../src/db/pool.js';
import { configureApp, databaseUrl, dependencies } from '../support/testServer.js';

/** Routes the app's connections to the test database through a TCP proxy that can fail. */
export async function startDatabaseProxy(timeouts = {}) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isAvailable = true;
  const proxyServer = createServer((appSocket) => {
    if (!isAvailable) {
      appSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect(Number(port || 5432), hostname);
    sockets.push(appSocket, databaseSocket);
    pipeline(appSocket, databaseSocket, appSocket, () => appSocket.destroy());
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyServer.address().port}`;
  const pool = createPool(proxyUrl.href, dependencies.logger, { ...DEFAULT_TIMEOUTS, ...timeouts });
  configureApp({ pool });
  onTestFinished(async () => {
    sockets.forEach((socket) => socket.destroy());
    await pool.end();
    proxyServer.close();
  });

  return {
    pool,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    /** The existing connections stay open and carry no more data. */
    stallConnections() {
      sockets.forEach((socket) => socket.unpipe());
    },
  };
}
