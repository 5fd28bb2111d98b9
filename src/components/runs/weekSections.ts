import { millisecondsInWeek } from 'date-fns/constants';
import type { Run, RunPage } from '../../types/api';

export interface WeekSection {
  /** The weekId. */
  key: string;
  /** 0 for the week that was current when the list was fetched. */
  ageInWeeks: number;
  data: Run[];
}

/** Groups the runs by week, newest first. A list with any run has the current week, even if empty. */
export function buildWeekSections(pages: readonly RunPage[]): WeekSection[] {
  const firstPage = pages[0];
  if (!firstPage?.runs.length) {
    return [];
  }
  const runsByWeekId = new Map<string, Run[]>([[firstPage.currentWeekId, []]]);
  for (const run of pages.flatMap((page) => page.runs)) {
    runsByWeekId.set(run.weekId, [...(runsByWeekId.get(run.weekId) ?? []), run]);
  }
  return [...runsByWeekId]
    .map(([weekId, runs]) => ({
      key: weekId,
      ageInWeeks: (Date.parse(firstPage.currentWeekId) - Date.parse(weekId)) / millisecondsInWeek,
      data: runs,
    }))
    .sort((left, right) => left.ageInWeeks - right.ageInWeeks);
}
