import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

const { privacyFilePath, privacyFileText, billingClassName } = Platform.select({
  ios: {
    privacyFilePath: 'ios/RelayFive/PrivacyInfo.xcprivacy',
    privacyFileText: 'NSPrivacyCollectedDataTypeHealth',
    billingClassName: 'StoreKitBillingModule',
  },
  android: {
    privacyFilePath: 'android/app/src/main/java/com/relayfive/privacy/PrivacyPolicyActivity.kt',
    privacyFileText: 'class PrivacyPolicyActivity',
    billingClassName: 'com.relayfive.storebilling.PlayBillingModule',
  },
});

describe('expo prebuild', () => {
  // A temporary copy, because prebuild would overwrite a developer's own ios/ and android/.
  let projectDirectory;

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'relay-five-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  it(`generates a project that has ${path.basename(privacyFilePath)}`, () => {
    execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', Platform.OS], {
      cwd: projectDirectory,
      env: { ...process.env, API_BASE_URL: 'https://relay-five.example', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });

    const privacyFile = readFileSync(path.join(projectDirectory, privacyFilePath), 'utf8');
    expect(privacyFile).toContain(privacyFileText);
  }, 120_000);
});

describe('autolinking', () => {
  it('resolves the billing module', () => {
    const resolvedModules = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--json', '--platform', Platform.OS],
      { encoding: 'utf8' },
    );

    expect(resolvedModules).toContain(`"${billingClassName}"`);
  });
});
