export const membership = {
  new: {
    title: 'Join the league',
    paragraph: 'You need a membership to run for a team.',
  },
  expired: {
    title: 'Your membership has ended',
    paragraph: 'Your runs, history and baseline are saved. Subscribe to run for a team again.',
  },
  storeNames: { apple: 'the App Store', google: 'Google Play' },
  offer: {
    name: 'Membership',
    perMonth: 'per month',
    trialLength: {
      day_one: '{{count}} day',
      day_other: '{{count}} days',
      week_one: '{{count}} week',
      week_other: '{{count}} weeks',
      month_one: '{{count}} month',
      month_other: '{{count}} months',
      year_one: '{{count}} year',
      year_other: '{{count}} years',
    },
    trialBadge: '{{trialLength}} free',
    trialTerms: 'Free for {{trialLength}}, then {{price}} a month. Renews automatically.',
    paidTerms: '{{price}} today, then every month. Renews automatically.',
    cancellation: {
      apple: 'Cancel in your App Store subscriptions at least 24 hours before the next charge.',
      google: 'Cancel in your Google Play subscriptions any time before the next charge.',
    },
    loadFailed: "Couldn't get the price from {{storeName}}.",
    offline: "The price appears when you're back online.",
  },
  recording: {
    title: "Relay Five doesn't record runs",
    message:
      "Use a watch or running app that saves them to {{healthStoreName}}. Typed-in runs don't count.",
  },
  benefits: {
    team: {
      title: 'A team of five, a weekly matchup',
      description: 'New runners are placed on Mondays.',
    },
    handicap: {
      title: 'A handicap that makes any pace count',
      description: 'Beat your own baseline to lift the team.',
    },
    targets: {
      title: 'Know which run would take the lead',
      description: 'With live standings and your full history.',
    },
  },
  actions: { startTrial: 'Start trial', subscribe: 'Subscribe', restore: 'Restore' },
  status: {
    offline: "You're offline. Connect to start or restore a membership.",
    pending:
      'Waiting for {{storeName}} to approve the payment. Your membership starts when it does.',
    cancelled: "Purchase canceled. You haven't been charged.",
    notFound: "No membership to restore. Check which account you're using in {{storeName}}.",
    inactive:
      "That subscription isn't active. Subscribe again, or check your payment details in {{storeName}}.",
    purchaseFailed: "The purchase didn't go through in {{storeName}}. Please try again.",
    restoreFailed: "Couldn't reach {{storeName}}. Please try again.",
    unconfirmed:
      "We couldn't confirm your purchase yet. Choose Restore in a moment. You won't be charged twice.",
  },
} as const;
