export interface DemoRunner {
  displayName: string;
  /** The raw score of one run in each earlier week, oldest first. 0 is a missed week. */
  earlierRawScores: number[];
  /** The adjusted score that this week's run is sized to produce. 0 is no run yet. */
  adjustedScore: number;
}

export const EARLIER_WEEK_COUNT = 6;

/** The runner that the dev app's Apple button signs in as. */
export const SEEDED_RUNNER: DemoRunner = {
  displayName: 'Sam',
  earlierRawScores: [134, 139, 137, 142, 143, 145],
  adjustedScore: 190.1,
};

// The first five have the five lowest baselines in every week, so any reshuffle makes them one
// team. This week it trails 761.1 to 763.8.
export const DEMO_RUNNERS: DemoRunner[] = [
  SEEDED_RUNNER,
  { displayName: 'Maya', earlierRawScores: [141, 143, 142, 149, 146, 153], adjustedScore: 198.4 },
  { displayName: 'Priya', earlierRawScores: [136, 138, 135, 143, 137, 146], adjustedScore: 189 },
  { displayName: 'Tom', earlierRawScores: [131, 0, 133, 136, 132, 141], adjustedScore: 183.6 },
  { displayName: 'Jo', earlierRawScores: [128, 130, 129, 137, 0, 134], adjustedScore: 0 },
  { displayName: 'Ines', earlierRawScores: [156, 154, 157, 153, 159, 155], adjustedScore: 195.2 },
  { displayName: 'Kofi', earlierRawScores: [149, 151, 148, 147, 153, 148], adjustedScore: 191.8 },
  { displayName: 'Lena', earlierRawScores: [158, 157, 159, 154, 160, 0], adjustedScore: 189.3 },
  { displayName: 'Noor', earlierRawScores: [150, 148, 151, 0, 152, 147], adjustedScore: 187.5 },
  { displayName: 'Ari', earlierRawScores: [152, 150, 149, 146, 151, 149], adjustedScore: 178 },
];
