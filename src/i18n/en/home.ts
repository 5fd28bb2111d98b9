export const home = {
  countdown: {
    days: '{{days}}d {{hours}}h to Monday close',
    hours: '{{hours}}h {{minutes}}m to Monday close',
    minutes: '{{minutes}}m to Monday close',
    ended: 'Ended',
  },
  deadlines: 'Run by {{runDeadline}} · Sync by {{syncDeadline}}',
  run: '{{distance}} at {{pace}}',
  matchupLabel: 'Matchup: {{summary}}',
  scoringRuns_one: '{{count}} of 4 scoring runs is in',
  scoringRuns_other: '{{count}} of 4 scoring runs are in',
  weekEnded: {
    title: 'This week has ended',
    message:
      'These are the last scores we saw, and they may have changed. The new week appears as soon as we can reach Relay Five.',
  },
  waiting: {
    title: 'Waiting for team',
    message:
      "Your next chance is {{date}}. If teams are full then, you'll join one by the first Monday of the following month.",
  },
  assigned: {
    title: 'Your team is ready',
    message: 'Your week together starts on {{date}}.',
  },
  break: {
    title: "You're on a break",
    message: 'Your baseline is kept. Come back whenever you feel ready.',
    manage: 'Manage your break',
    upcomingTitle: 'Your break is coming up',
    upcomingMessage: 'Until then, your runs still count.',
  },
  status: {
    teamHeading: 'What your team needs',
    soloHeading: 'Your week',
    title: {
      noQualifyingRun: 'No qualifying run yet',
      improveBestRun: 'Improve your best run: +{{points}} points would lift the team',
      closeGap: 'Close the gap: team trails by {{points}}',
      protectLead: 'Protect the lead: ahead by {{points}}',
      waitingForTeam: 'Your run is in',
    },
    hint: {
      noQualifyingRun: 'Record a run of {{distance}} or more, outdoors or on a treadmill.',
      improveBestRun: "Only your best run counts, so another one can't lower your score.",
      closeGap: 'Every point you add to your best run goes to the team.',
      protectLead: 'Your score counts. A better run would widen the lead.',
      waitingForTeam: 'It counts toward your baseline, even without a team.',
      noLeadTarget: "Your run is in, and there's no need to overdo it.",
    },
    opponentHasFewerRuns: 'The other team has {{count}} of 4 scoring runs in so far.',
  },
  targets: {
    leadIntro_one: 'This run would take the lead:',
    leadIntro_other: 'Either run would take the lead:',
    gainIntro: 'One run would add this to the total:',
    noGainIntro: 'Four scores are already in, but a run still builds your baseline:',
    label: '{{kind}}: {{run}} adds {{points}} points for the team',
    kind: {
      farther: 'A bit farther',
      faster: 'A bit faster',
      usual: 'Your usual run',
      fartherThanUsual: 'A bit farther than usual',
      fasterThanUsual: 'A bit faster than usual',
      longRunPace: 'At the pace of your longest recent run',
      firstMile: 'A short, easy run',
    },
  },
  teamNeed: {
    fourthRunner: 'Your team needs a fourth runner.',
    fourthRunnerSelf: 'Your team needs a fourth runner, and it could be you.',
    moreRunners: 'Your team needs more runners. Each of the first four adds a whole score.',
    teammateRun: 'A teammate has yet to run, and their score could make the difference.',
    sharedImprovement: 'Better runs from a few of you could take the lead.',
    outOfReach: 'This gap is too big to chase safely. Run your own week.',
  },
  bestRun: {
    title: 'Your best this week',
    onBaseline: '{{points}} on baseline',
    rawScore: 'Raw score',
    handicap: 'Handicap',
    adjusted: 'Adjusted',
  },
  baselineProgress:
    'Your first three weeks with a run set your baseline. After that, you get a handicap.',
  previousWeek: {
    title: "Last week isn't final yet",
    message: 'Sync its runs by {{syncDeadline}}.',
  },
  recap: {
    title: 'Recap: week of {{date}}',
    dismiss: 'Dismiss recap',
    openMatchup: 'See the final scores',
    result: {
      win: '{{teamName}} beat {{opponentName}}',
      loss: '{{opponentName}} took this one',
      tie: 'A tie with {{opponentName}}',
      unopposed: 'A week without an opponent',
    },
    ownWeek: {
      noRun: 'A week off never counts against your baseline.',
      firstRun: 'Your best run scored {{score}} and started your baseline.',
      aboveBaseline: 'Your best run scored {{score}}, which is {{points}} above your baseline.',
      atBaseline: 'Your best run scored {{score}}, right on your baseline.',
      belowBaseline:
        'Your best run scored {{score}}, which is {{points}} below your baseline. Easier weeks are part of running.',
    },
    mostImproved: 'Most improved: {{name}}, {{points}} on baseline.',
    mostImprovedSelf: 'You were the most improved on your team.',
    unnamedTeammate: 'a teammate',
    handicapChanged: 'Your handicap goes from {{handicap}} to {{nextHandicap}}.',
    handicapUnchanged: 'Your handicap stays at {{handicap}}.',
    monthRecord:
      'The month for {{teamName}}: {{winCount}}\u00a0won, {{lossCount}}\u00a0lost, {{tieCount}}\u00a0tied.',
  },
  scoringGuideMessage: 'Points, baselines and handicaps',
} as const;
