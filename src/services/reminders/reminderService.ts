import type { Adapters } from '../../adapters/adapters';
import { fetchUser } from '../api/accountApi';
import { fetchHome } from '../api/leagueApi';
import { readPreferences } from '../userPreferences';
import type { UserSession } from '../userSession';
import type { UserStorage } from '../userStorage';
import { planReminders } from './reminderPlan';

async function areRemindersEnabled(storage: UserStorage): Promise<boolean> {
  return (await readPreferences(storage)).reminderChoice === 'enabled';
}

/** Reschedules from the server's state, for background sync, during which no screen is mounted. */
export async function refreshReminders(
  { clock, reminderScheduler }: Pick<Adapters, 'clock' | 'reminderScheduler'>,
  { http, storage }: Pick<UserSession, 'http' | 'storage'>,
): Promise<void> {
  if (!(await areRemindersEnabled(storage))) {
    return;
  }
  const [user, home] = await Promise.all([fetchUser(http), fetchHome(http)]);
  // The runner can switch reminders off or sign out while the requests are in flight.
  if (await areRemindersEnabled(storage)) {
    await reminderScheduler.replaceReminders(planReminders(user, home, clock.getNow()));
  }
}
