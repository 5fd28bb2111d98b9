import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

let androidManifest, infoPlist, entitlements, privacyManifest;

beforeAll(() => {
  const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, API_BASE_URL: 'https://relay-five.example', EXPO_OFFLINE: '1' },
  });
  const config = JSON.parse(configJson);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  androidManifest = config._internal.modResults.android.manifest.manifest;
  privacyManifest = config.ios.privacyManifests;
}, 120_000);

describe('Android manifest', () => {
  it('requests only network access, vibration and four health read permissions', () => {
    const permissionNames = androidManifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_HEART_RATE',
    ]);
  });

  it('disables cloud backup', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("sends Health Connect's privacy link to the policy page", () => {
    const rationaleActivities = androidManifest.application[0].activity.filter((activity) =>
      JSON.stringify(activity).includes('ACTION_SHOW_PERMISSIONS_RATIONALE'),
    );

    expect(rationaleActivities).toMatchObject([
      { 'meta-data': [{ $: { 'android:value': 'https://relay-five.example/privacy' } }] },
    ]);
  });
});

describe('iOS configuration', () => {
  it('has only the HealthKit entitlements', () => {
    expect(Object.keys(entitlements).sort()).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.background-delivery',
    ]);
  });

  it('has usage descriptions only for health data and for the dev launcher', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('declares every API reason that an installed package declares', () => {
    const manifestPaths = execFileSync('find', ['node_modules', '-name', 'PrivacyInfo.xcprivacy'], {
      encoding: 'utf8',
    });
    const installedReasons = manifestPaths
      .trim()
      .split('\n')
      .flatMap(
        (manifestPath) => readFileSync(manifestPath, 'utf8').match(/(?<=>)[0-9A-F]{4}\.\d/g) ?? [],
      );

    const declaredReasons = privacyManifest.NSPrivacyAccessedAPITypes.flatMap(
      (api) => api.NSPrivacyAccessedAPITypeReasons,
    );

    expect(new Set(declaredReasons)).toEqual(new Set(installedReasons));
  });
});
