import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ACTIVITY_NAME = 'com.relayfive.privacy.PrivacyPolicyActivity';

const withActivitySource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/PrivacyPolicyActivity.kt'),
        path.join(
          platformProjectRoot,
          'app/src/main/java',
          `${ACTIVITY_NAME.replaceAll('.', '/')}.kt`,
        ),
      );
      return modConfig;
    },
  ]);

/**
 * Health Connect's permission dialog links to the app's privacy policy. This replaces the plugin
 * of react-native-health-connect, which sends that link to the main activity and shows no policy.
 */
const withPrivacyPolicyActivity: ConfigPlugin<string> = (config, privacyPolicyUrl) =>
  withAndroidManifest(withActivitySource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const metaData = [
      { $: { 'android:name': 'privacyPolicyUrl', 'android:value': privacyPolicyUrl } },
    ];

    // Android 13 and earlier start the activity. Later versions start the guarded alias.
    const activity = {
      $: { 'android:name': ACTIVITY_NAME, 'android:exported': 'true' as const },
      'meta-data': metaData,
      'intent-filter': [
        {
          action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }],
        },
      ],
    };
    const activityAlias = {
      $: {
        'android:name': 'ViewPermissionUsageActivity',
        'android:exported': 'true' as const,
        'android:targetActivity': ACTIVITY_NAME,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'meta-data': metaData,
      'intent-filter': [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
          category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
        },
      ],
    };

    // A repeated prebuild starts from the manifest that the previous one wrote.
    const otherActivities = application.activity?.filter(
      ({ $ }) => $['android:name'] !== ACTIVITY_NAME,
    );
    application.activity = [...(otherActivities ?? []), activity];
    application['activity-alias'] = [activityAlias];
    return modConfig;
  });

export default withPrivacyPolicyActivity;
