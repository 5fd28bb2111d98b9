export const reminders = {
  title: 'Reminders',
  summary: 'Weekend nudges and results',
  offer: {
    title: 'Never miss a week',
    message:
      "Get a nudge on Saturday if you haven't run, on Sunday to sync, and when the result is final.",
    trialMessage: "We'll also tell you three days before your free trial ends.",
    accept: 'Turn on reminders',
    decline: 'No thanks',
  },
  permissionDenied:
    "Notifications are off for Relay Five. Allow them in your phone's settings to get reminders.",
  openSettings: 'Allow notifications',
  notifications: {
    run: {
      title: 'Time for a run this weekend?',
      body: 'One easy run puts you on the board. Already ran? Open Relay Five so it counts.',
    },
    sync: {
      title: 'The week ends tonight',
      body: 'Open Relay Five to sync, so your best run counts for your team.',
    },
    result: {
      title: "Last week's result is in",
      body: 'Open Relay Five to see how your team did.',
    },
    trialEnd: {
      title: 'Your free trial ends in 3 days',
      body: "Monthly billing starts then, unless you've canceled. Manage your membership on the You tab.",
    },
  },
} as const;
