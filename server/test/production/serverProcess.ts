// These processes use the real verifiers. To keep them from contacting Apple or Google, send no
// well-formed JWT or purchase, and store no entitlement or refresh token.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { expect, onTestFinished, vi } from 'vitest';
import { databaseUrl } from '../support/testServer.js';
import { REQUIRED_VARIABLES } from './productionEnvironment.js';

const OUTPUT_TIMEOUT_MS = 30_000;

const DEFAULT_ENVIRONMENT = {
  ...REQUIRED_VARIABLES,
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
};

/** Runs Node in this directory, which has no .env file. */
export function spawnNode(nodeArguments, env = DEFAULT_ENVIRONMENT) {
  const child = spawn(process.execPath, nodeArguments, { cwd: import.meta.dirname, env });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  return {
    child,
    result,
    async waitForOutput(pattern) {
      await vi.waitFor(() => expect(output).toMatch(pattern), OUTPUT_TIMEOUT_MS);
      return output.match(pattern);
    },
  };
}

export async function startServerProcess(nodeArguments) {
  const serverProcess = spawnNode(nodeArguments);
  const [, port] = await serverProcess.waitForOutput(/"port":(\d+).*server listening/);
  return {
    ...serverProcess,
    createApiClient: (sessionToken = 'none') =>
      supertest.agent(`http://127.0.0.1:${port}`).auth(sessionToken, { type: 'bearer' }),
  };
}
