export const welcome = {
  pitch: 'A weekly team league for the runs you already record, wherever you are.',
  team: {
    title: 'Five runners, one result',
    description: 'Run when it suits you. Your best run of the week scores for the team.',
  },
  handicap: {
    title: 'Every pace counts',
    description: 'A handicap rewards beating your own baseline, not raw speed.',
  },
  privacy: {
    title: 'Keep your watch and apps',
    description: 'Runs come from {{storeName}}. No routes, no ads, no tracking.',
  },
  signIn: { apple: 'Sign in with Apple', google: 'Sign in with Google' },
  sessionExpired: 'Your session has ended. Sign in again, and any unsent runs will sync.',
  agreement: 'By signing in, you accept the Terms of Use.',
} as const;
