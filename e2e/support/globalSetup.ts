import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

/** Exports the dev entry point for the web and serves it on a free loopback port. */
export default async function serveDevBuild() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'relay-five-web-'));
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(__dirname, '../../dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const fileServer = createServer(sirv(outputDirectory, { dotfiles: true }));
  await once(fileServer.listen(0, '127.0.0.1'), 'listening');
  // Workers load playwright.config.ts again and inherit this variable.
  process.env.E2E_APP_URL = `http://127.0.0.1:${fileServer.address().port}`;

  return () => {
    fileServer.close();
    rmSync(outputDirectory, { recursive: true });
  };
}
