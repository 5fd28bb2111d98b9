import {
  addWeeks,
  getClosesAt,
  getClosingStartsAt,
  getNextClosingWeekId,
  getOpensAt,
  type WeekId,
  type WeekState,
} from './weeks.js';

export interface Week {
  id: WeekId;
  state: WeekState;
}

interface WeekStep {
  name: 'openWeek' | 'markWeekClosing' | 'closeWeek';
  weekId: WeekId;
  dueAt: Date;
}

function getNextStepOfWeek({ id: weekId, state }: Week): WeekStep {
  return state === 'open'
    ? { name: 'markWeekClosing', weekId, dueAt: getClosingStartsAt(weekId) }
    : { name: 'closeWeek', weekId, dueAt: getClosesAt(weekId) };
}

/**
 * The earliest step that is due at `now` and has not run. `weeks` must be in ascending order.
 * A league without weeks starts at the earliest week that still accepts runs.
 */
export function findNextDueStep(weeks: readonly Week[], now: Date): WeekStep | undefined {
  const latestWeek = weeks.at(-1);
  const weekId = latestWeek ? addWeeks(latestWeek.id, 1) : getNextClosingWeekId(now);
  const pendingSteps: WeekStep[] = [
    { name: 'openWeek', weekId, dueAt: getOpensAt(weekId) },
    ...weeks.filter((week) => week.state !== 'final').map(getNextStepOfWeek),
  ];
  return pendingSteps
    .sort((left, right) => left.dueAt.getTime() - right.dueAt.getTime())
    .find((step) => step.dueAt <= now);
}
