export const health = {
  consentTitle: 'Count your runs\nfrom {{storeName}}',
  consentParagraph:
    "Relay Five records nothing itself. It scores the runs that your watch or running app saves to {{storeName}}. Typed-in runs don't count.",
  consentStatement:
    'By continuing, you agree to upload your runs and share your scores with your matchup.',
  continue: 'Continue',
  decline: 'Not now',
  continueWithoutRuns: 'Continue without runs',
  disclosure: {
    read: {
      title: 'Read-only access',
      description:
        'Running workouts, distance, duration and heart rate. No routes, and nothing is ever written.',
    },
    upload: {
      title: 'Uploaded for scoring',
      description:
        "Each run's time, type, distance, duration, average heart rate and source app go to our server, also in the background.",
    },
    share: {
      title: 'What other runners see',
      description:
        'Teammates and opponents see your name and scores. Never your heart rate or when you ran.',
    },
  },
  blockedTitle: "Runs can't be counted",
  blockedParagraph: "Relay Five can't see any runs in {{storeName}} yet.",
  canStillBrowse: 'You can still look around, and connect at any time on the You tab.',
  status: {
    connected: 'Connected',
    disconnected: 'Not connected',
    noWorkoutsVisible: 'No workouts visible',
  },
  noConsentMessage: 'Nothing is read or uploaded until you agree.',
  connectedMessage: 'You agreed to share your runs on {{date}}.',
  withoutHeartRate: "Heart rate isn't shared. Your runs count all the same.",
  withdraw: {
    action: 'Stop sharing runs',
    title: 'Stop sharing runs?',
    message:
      "New runs won't be uploaded or count for your team. Runs that are already uploaded stay until you delete your account.",
    confirm: 'Stop sharing',
  },
} as const;
