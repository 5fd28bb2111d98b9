import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the dev server on a free loopback port, with its own database, which `stop` drops. */
export async function startDevServer() {
  const serverProcess = fork('dev/temporaryServer.ts', {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    // The demo runners live in the server process's time zone.
    env: { ...process.env, TZ: 'America/New_York' },
  });
  const port = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The dev server exited with code ${exitCode}`)),
    );
  });
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    async stop() {
      serverProcess.disconnect();
      await once(serverProcess, 'exit');
    },
  };
}
