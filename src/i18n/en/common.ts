export const common = {
  appName: 'Relay Five',
  wordmark: { first: 'Relay', second: 'Five' },
  back: 'Back',
  cancel: 'Cancel',
  loading: 'Loading',
  retry: 'Try again',
  loadFailed: "Couldn't load this",
  baselineWeek: 'Baseline week {{week}} of 3',
  weekOf: 'Week of {{date}}',
  healthStore: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  tabs: { home: 'Home', runs: 'My Runs', history: 'History', you: 'You' },
} as const;
