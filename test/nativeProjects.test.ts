import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

describe('expo prebuild', () => {
  // A temporary copy, because prebuild would overwrite a developer's own ios/ and android/.
  let projectDirectory;

  function readGeneratedFile(filePath) {
    return readFileSync(path.join(projectDirectory, filePath), 'utf8');
  }

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'relay-five-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { ...process.env, API_BASE_URL: 'https://relay-five.example', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });
  }, 120_000);

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  it('writes the privacy manifest into the iOS project', () => {
    const manifest = readGeneratedFile('ios/RelayFive/PrivacyInfo.xcprivacy');

    expect(manifest).toContain('NSPrivacyCollectedDataTypeHealth');
  });

  it('writes the privacy activity into the Android project', () => {
    const source = readGeneratedFile(
      'android/app/src/main/java/com/relayfive/privacy/PrivacyPolicyActivity.kt',
    );

    expect(source).toContain('package com.relayfive.privacy');
  });
});

describe('autolinking', () => {
  it.each([
    ['ios', 'StoreKitBillingModule'],
    ['android', 'com.relayfive.storebilling.PlayBillingModule'],
  ])('resolves the billing module for %s', (platform, expectedClassName) => {
    const modulesJson = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform],
      { encoding: 'utf8' },
    );

    expect(modulesJson).toContain(`"${expectedClassName}"`);
  });
});
