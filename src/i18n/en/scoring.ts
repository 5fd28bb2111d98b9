export const scoring = {
  title: 'How scoring works',
  minimumDistance: { mi: 'one mile', km: '1.61 km (one mile)' },
  ownScore: {
    title: 'You this week',
    baseline: 'Baseline',
    handicap: 'Handicap',
    adjusted: 'Adjusted',
    arithmetic: 'Best run {{rawScore}} + handicap {{handicap}} = {{adjusted}}',
    noRun: 'Your adjusted score appears with your first qualifying run of the week.',
  },
  rawScore: {
    title: 'Every run gets a raw score',
    message: {
      mi: 'You get 10 points a mile, plus pace points: 60,000 divided by your seconds per mile.',
      km: 'You get about 6.2 points a kilometer, plus pace points: 37,282 divided by your seconds per kilometer.',
    },
    example: {
      mi: '3.1 mi at 9:00/mi scores\n31.0 + 111.1 = 142.1',
      km: '5 km at 5:50/km scores\n31.1 + 106.5 = 137.6',
    },
  },
  bestRun: {
    title: 'Your best run counts',
    message:
      'Each week, Monday to Sunday, we take your highest raw score. A run must be recorded and at least {{distance}} long, outdoors or on a treadmill. Heart rate only checks effort and never adds points.',
  },
  handicap: {
    title: 'A handicap evens it out',
    message:
      'Your baseline is the average best score of your last six weeks with a run. After three such weeks we add a handicap, so beating your own baseline matters more than being fast. It is never below 0.',
    example: 'Handicap = 80% of (200 − baseline)',
  },
  teamTotal: {
    title: 'The best four make the total',
    message:
      'Your team adds up its four highest adjusted scores, and the higher total wins the week. Opponents change every week and teams every month.',
  },
} as const;
