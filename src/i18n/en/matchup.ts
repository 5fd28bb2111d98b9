export const matchup = {} as const;
