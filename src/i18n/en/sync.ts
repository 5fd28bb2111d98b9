import type { RejectionCode } from '../../services/sync/syncState';

export const sync = {
  syncNow: 'Sync now',
  dayAndTime: '{{day}}, {{time}}',
  unsentRuns_one: '{{count}} run waiting to be sent',
  unsentRuns_other: '{{count}} runs waiting to be sent',
  offline: { neverSynced: 'Offline, not synced yet', lastSynced: 'Offline, last synced {{time}}' },
  button: {
    label: 'Sync now. {{status}}',
    syncing: 'Syncing…',
    synced: 'Synced {{time}}',
    notSynced: 'Not synced',
    offline: 'Retry sync',
  },
  reconnect: {
    actionFailed: "That didn't open. You can change this in your phone's settings.",
    noConsent: {
      title: "Runs can't be counted",
      message: 'Relay Five needs your permission to read your runs from {{storeName}}.',
      action: 'Connect {{storeName}}',
    },
    notRequested: {
      title: "Runs can't be counted",
      message: "This phone hasn't been connected to {{storeName}} yet.",
      action: 'Connect {{storeName}}',
    },
    denied: {
      title: "Runs can't be counted",
      message:
        'Access to {{storeName}} is off. Allow Relay Five to read your workouts and distance, and your runs will catch up.',
      action: 'Open settings',
    },
    partlyGranted: {
      title: "Runs can't be counted",
      message:
        'Scoring needs both Exercise and Distance. Allow both for Relay Five in {{storeName}}.',
      action: 'Open settings',
    },
    noWorkoutsVisible: {
      title: "We can't see any workouts",
      message:
        'If you have recorded one, open Health, tap your picture, then Apps, then Relay Five, and turn on every category.',
      action: 'Open {{storeName}}',
    },
    updateRequired: {
      title: '{{storeName}} needs an update',
      message: "Runs can't be counted until you install the latest version from Google Play.",
      action: 'Update {{storeName}}',
    },
    unavailable: {
      title: "{{storeName}} isn't on this phone",
      message:
        "Relay Five reads your runs from {{storeName}}, so they can't be counted without it.",
      action: 'Get {{storeName}}',
    },
  },
  rejected: {
    title_one: "{{count}} run couldn't be added",
    title_other: "{{count}} runs couldn't be added",
    line: '{{day}}: {{reason}}',
    more: 'And {{count}} more.',
    dismiss: 'Got it',
    reasons: {
      invalidDuration: 'Its duration is missing or impossible. Fix it in the app that recorded it.',
      invalidDistance: 'Its distance is impossible. Fix it in the app that recorded it.',
      endBeforeStart: 'It ends before it starts. Fix it in the app that recorded it.',
      endInFuture:
        "It ends in the future. Check the date and time on your phone and watch. We'll keep trying.",
      startTooEarly: 'Its date is too far in the past. Check the date on your phone and watch.',
      tooManyRuns:
        "Its week already has too many runs. Delete the extra copies in your health app. We'll keep trying.",
      invalidRequest: "We couldn't accept its details. Check for an app update. We'll keep trying.",
      unknown: "We couldn't accept its details.",
    } satisfies Record<RejectionCode | 'unknown', string>,
  },
  help: {
    title: "Where's my run?",
    status: {
      title: 'Sync status',
      lastSync: 'Last sync',
      neverSynced: 'Not yet',
      unsentRuns: 'Runs waiting to be sent',
      readFailed: "We couldn't read {{storeName}} just now. We'll keep trying.",
      unreadable_one: "We couldn't read {{count}} workout. We'll keep trying.",
      unreadable_other: "We couldn't read {{count}} workouts. We'll keep trying.",
    },
    access: {
      unknown: 'Not checked yet',
      granted: 'Connected',
      grantedWithoutHeartRate: 'Connected, no heart rate',
      partlyGranted: 'Partly allowed',
      noConsent: 'Not connected',
      notRequested: 'Not connected',
      denied: 'Access is off',
      noWorkoutsVisible: 'No workouts visible',
      updateRequired: 'Needs an update',
      unavailable: 'Not installed',
    },
    guides: {
      title: 'Turn on sharing in your app',
      intro:
        'We only see runs that are in {{storeName}}, saved as a run rather than a walk. Menus can differ between app versions.',
      appleHealth: [
        {
          appName: 'Apple Watch',
          steps:
            'Runs from the Workout app reach Apple Health by themselves. Keep the watch near your unlocked iPhone for a few minutes, then sync.',
        },
        {
          appName: 'Strava',
          steps:
            'In Strava, open Settings, then Manage Apps and Devices, then Health. Connect it and turn on Send to Health.',
        },
        {
          appName: 'Garmin Connect',
          steps:
            'In Garmin Connect, open More, then Settings, then Connected Apps, then Apple Health. Allow workouts, distance and heart rate. Open Garmin Connect after each run.',
        },
        {
          appName: 'Nike Run Club',
          steps:
            'In Nike Run Club, open your profile, then Settings, then Health, and allow workouts, distance and heart rate.',
        },
        {
          appName: 'Another app',
          steps:
            'Look for Apple Health in its settings. Then open Health, tap your picture, then Apps, choose the app, and let it write workouts and distance.',
        },
      ],
      healthConnect: [
        {
          appName: 'Samsung Health',
          steps:
            'In Samsung Health, open Settings, then Health Connect, and let it write exercise, distance and heart rate.',
        },
        {
          appName: 'Strava',
          steps:
            'In Strava, open Settings, then Manage Apps and Devices, then Health Connect, and allow exercise and distance.',
        },
        {
          appName: 'Garmin Connect',
          steps:
            'In Garmin Connect, open More, then Settings, then Health Connect, and allow exercise, distance and heart rate. Open Garmin Connect after each run.',
        },
        {
          appName: 'Fitbit',
          steps:
            'In the Fitbit app, open its settings, then Health Connect. Turn on syncing and allow exercise, distance and heart rate.',
        },
        {
          appName: 'Another app',
          steps:
            'Look for Health Connect in its settings. Then open Health Connect, tap App permissions, choose the app, and let it write exercise and distance.',
        },
      ],
    },
    deadline:
      "Most apps share only the runs that you record after turning this on. A run counts if it's synced by the deadline shown on Home.",
  },
} as const;
