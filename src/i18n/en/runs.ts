import type { Run } from '../../types/api';

/** A run's statusReason where it has one, and otherwise its status. */
type RunOutcome = 'best' | Run['status'] | NonNullable<Run['statusReason']>;

export const runs = {
  thisWeek: 'This week',
  emptyWeek: 'No runs synced for this week yet.',
  empty: {
    title: 'No runs yet',
    message:
      'Record a run with your usual app or watch. It shows up here once it reaches {{storeName}}.',
  },
  type: { outdoor: 'Outdoor', treadmill: 'Treadmill' },
  dayAndType: '{{day}} · {{type}}',
  stats: {
    distance: 'Distance',
    duration: 'Time',
    pace: 'Pace',
    score: 'Score',
    heartRate: 'Avg heart rate',
  },
  tags: {
    best: 'Best',
    counted: 'Counted',
    tooShort: 'Too short',
    flagged: 'Flagged',
    hidden: 'Hidden',
    ineligible: 'Not counted',
  },
  detail: {
    title: { unknown: 'Run', outdoor: 'Outdoor run', treadmill: 'Treadmill run' },
    dateAndTime: '{{date}} · {{time}}',
    heartRate: '{{bpm}} bpm',
    source: 'From {{sourceName}}',
  },
  score: {
    title: 'Raw score',
    excludedTitle: 'What it would have scored',
    arithmetic: 'Distance {{distance}} + pace {{pace}} =\u00a0{{rawScore}}',
  },
  visibility: {
    hide: 'Hide from league',
    unhide: 'Count this run again',
    deadline: 'You can change this until {{time}}.',
    weekClosed: "This run's week has closed, so it can no longer be changed.",
  },
  outcomes: {
    best: {
      title: 'Your best run of the week',
      message: 'Its raw score is your score for the week, before any handicap.',
    },
    counted: {
      title: 'This run qualifies',
      message: 'Only your best run sets your score for the week, and another run holds that spot.',
    },
    tooShort: {
      title: 'Shorter than a mile',
      message:
        "A run needs to be at least {{minimumDistance}} in a single workout. Go a little farther next time and it'll count.",
    },
    lowHeartRate: {
      title: 'Heart rate too low for this pace',
      message:
        "Your heart rate averaged under 80 bpm at a pace faster than {{flagPace}}, so this run doesn't count. A loose watch or strap can cause this. Check the fit before your next run.",
    },
    hidden: {
      title: 'You hid this run',
      message:
        "It doesn't count for you or your team. It's still in {{storeName}}, and a hidden run can be counted again until its week closes.",
    },
    duplicate: {
      title: 'A copy of another run',
      message:
        "This run was saved more than once, often by both a watch and a phone app. We use one copy, which you'll find in My Runs. There's nothing you need to do.",
    },
    manualEntry: {
      title: 'Typed in by hand',
      message:
        "Typed-in runs don't count. Record your next run with a watch or a running app while you run.",
    },
    noDistance: {
      title: 'No distance recorded',
      message:
        "We can't score a run without a distance. Let the app that recorded it share distance with {{storeName}}. If the distance arrives before the week closes, we'll score it.",
    },
    paceOutOfRange: {
      title: 'Pace outside the running range',
      message:
        'Runs count between {{fastestPace}} and {{slowestPace}}. If the distance or time is wrong, fix it in the app that recorded it and sync before the week closes.',
    },
    weekFinal: {
      title: 'Arrived after its week closed',
      message:
        "That week's results were already final when this run reached us. Open Relay Five after a run, and by {{closesAt}} at the latest, to get it in on time.",
    },
    // These two are for a reason that a newer server sends and this version of the catalog lacks.
    flagged: {
      title: 'This run was flagged',
      message: "It doesn't count. Update Relay Five to see why.",
    },
    ineligible: {
      title: "This run doesn't count",
      message: 'Update Relay Five to see why.',
    },
  } satisfies Record<RunOutcome, { title: string; message: string }>,
} as const;
