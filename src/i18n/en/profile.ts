export const profile = {
  setupTitle: 'Set up your profile',
  setupParagraph: 'You can change any of this later on the You tab.',
  editTitle: 'Edit profile',
  save: 'Save',
  displayName: {
    label: 'Display name',
    hint: 'Teammates and opponents see this name.',
    counter: '{{length}}/{{maxLength}}',
  },
  units: {
    label: 'Units',
    hint: 'Units never affect a score.',
    mi: 'Miles',
    km: 'Kilometers',
  },
  timeZone: {
    label: 'Time zone',
    hint: 'Your week runs from Monday to Sunday in this time zone.',
    search: 'Search by city or country',
    noMatchTitle: 'No matching time zone',
    noMatchMessage: 'Try your country or the nearest large city.',
    unsupported: "This phone doesn't know that time zone. Pick a city with the same time.",
  },
  discard: {
    title: 'Discard your changes?',
    message: "Your profile hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
