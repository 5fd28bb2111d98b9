export const history = {
  pastWeeks: 'Past weeks',
  empty: {
    title: 'No past weeks yet',
    message: 'Your results and your baseline trend appear here after your first week closes.',
  },
  baseline: {
    title: 'Your baseline',
    change_one: '{{points}} in {{count}} week',
    change_other: '{{points}} in {{count}} weeks',
    noPoints: 'Your baseline starts with your first week that has a qualifying run.',
    onePoint: 'Set in the week of {{date}}. Your trend appears after one more week.',
    chartSummary:
      'Baseline trend from {{firstBaseline}} on {{firstDate}} to {{lastBaseline}} on {{lastDate}}',
  },
  week: {
    opponent: 'vs {{name}}',
    noOpponent: 'No opponent',
    noTeam: 'No team',
    ownScore: 'Your score',
    ownScoreLabel: 'Your score {{adjusted}}',
    noRun: 'Week off',
    resultLetter: { win: 'W', loss: 'L', tie: 'T' },
    result: { win: 'Won', loss: 'Lost', tie: 'Tied' },
  },
} as const;
