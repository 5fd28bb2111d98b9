// Exports the production app for both platforms and checks each bundle's sources and size.
// A source map omits JSON and asset files; metro.config.js makes the export fail on those.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|e2e|server|test)\/|^\/src\/.*\.test\./;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.tsx, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, no dev or test code`);
}

const exportArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn(`Hermes has no compiler for linux-${process.arch}, so the sizes are of JavaScript`);
  exportArguments.push('--no-bytecode');
}
execFileSync('npx', ['expo', 'export', ...exportArguments], {
  env: { API_BASE_URL: 'https://relay-five.example', ...process.env },
  stdio: 'inherit',
});

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, 'metadata.json'),
);
for (const platform of ['ios', 'android'] as const) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
