export const you = {
  profileSummary: '{{units}} · {{timeZone}}',
  signedInWith: { apple: 'Signed in with Apple', google: 'Signed in with Google' },
  groups: {
    league: 'League',
    membership: 'Membership',
    appearance: 'Appearance',
    help: 'Help and legal',
    account: 'Account',
  },
  appearance: { automatic: 'Automatic', light: 'Light', dark: 'Dark' },
  membership: {
    manage: 'Manage membership',
    trial: 'Free trial until {{date}}',
    active: 'Active',
    openFailed: "Couldn't open the store. You can find your subscription in the store's app.",
  },
  version: 'Relay Five {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out with unsent runs?',
    unsentRuns_one:
      "{{count}} run hasn't been sent yet. It only counts if you sign in and sync before the week closes.",
    unsentRuns_other:
      "{{count}} runs haven't been sent yet. They only count if you sign in and sync before the week closes.",
    confirm: 'Sign out anyway',
  },
  participation: {
    title: 'Take a break',
    active: {
      summary: 'For injury or travel',
      title: 'Injured or traveling?',
      message: 'Step out for as long as you need, and a waiting runner can take your slot.',
      dateTitle: 'Starts {{date}}',
      dateDescription:
        "That's the first week whose teams aren't set yet. Until then, your runs count as usual.",
      action: 'Take a break',
      confirmation: "Welcome back! You're in line for a team from {{date}}.",
    },
    paused: {
      summary: 'On a break',
      title: 'Your break is set',
      message: "You finish any matchup you're already in, and join no new one until you're back.",
      dateTitle: 'Rejoin from {{date}}',
      dateDescription: "Come back now and you're in line for that week's teams.",
      action: "I'm back",
      confirmation: 'Your break starts {{date}}.',
    },
    baselineTitle: 'Your baseline is kept',
    baselineDescription: 'Weeks without a run never change it.',
    billingTitle: 'Billing continues',
    billingDescription: "A break doesn't pause or cancel your membership.",
  },
  deletion: {
    title: 'Delete account',
    billingTitle: 'Store billing continues',
    billingMessage:
      "Deleting your account doesn't cancel a subscription. If you have one, cancel it in the store first.",
    dataTitle: 'Everything is removed',
    dataDescription:
      "Your profile, runs, scores and baseline are erased from our server and this phone. This can't be undone.",
    teamTitle: 'Your team gets an empty slot',
    teamDescription: "Your runs stop counting for this week's matchup.",
    healthTitle: 'Your workouts stay yours',
    healthDescription: 'Nothing in {{storeName}} changes.',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
  },
} as const;
