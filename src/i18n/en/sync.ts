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
      message: 'Relay Five needs your permission to read your runs from {{store}}.',
      action: 'Connect {{store}}',
    },
    notRequested: {
      title: "Runs can't be counted",
      message: "This phone hasn't been connected to {{store}} yet.",
      action: 'Connect {{store}}',
    },
    denied: {
      title: "Runs can't be counted",
      message:
        'Access to {{store}} is off. Allow Relay Five to read your workouts and distance, and your runs will catch up.',
      action: 'Open settings',
    },
    partlyGranted: {
      title: "Runs can't be counted",
      message: 'Scoring needs both Exercise and Distance. Allow both for Relay Five in {{store}}.',
      action: 'Open settings',
    },
    noWorkoutsVisible: {
      title: "We can't see any workouts",
      message:
        'If you have recorded one, open Health, tap your picture, then Apps, then Relay Five, and turn on every category.',
      action: 'Open {{store}}',
    },
    updateRequired: {
      title: '{{store}} needs an update',
      message: "Runs can't be counted until you install the latest version from Google Play.",
      action: 'Update {{store}}',
    },
    unavailable: {
      title: "{{store}} isn't on this phone",
      message: "Relay Five reads your runs from {{store}}, so they can't be counted without it.",
      action: 'Get {{store}}',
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
      invalidRequest: "We couldn't accept its details. Check for an app update. We'll keep trying.",
      unknown: "We couldn't accept its details.",
    } satisfies Record<RejectionCode | 'unknown', string>,
  },
  help: { title: "Where's my run?" },
} as const;
