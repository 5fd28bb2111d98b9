import { buildHome } from '../../../dev/inMemoryApi/seedData';
import { createTestEnvironment } from '../../../test/support/testEnvironment';
import { createHttpClient } from '../api/httpClient';
import { updatePreferences } from '../userPreferences';
import { createUserStorage } from '../userStorage';
import { refreshReminders } from './reminderService';

async function createSession(reminderChoice) {
  const environment = createTestEnvironment();
  const storage = createUserStorage(environment.api.state.user.id);
  await updatePreferences(storage, { reminderChoice });
  return { ...environment, session: { storage, http: createHttpClient(environment.adapters) } };
}

it("removes Saturday's reminder after the server has counted a run", async () => {
  const { adapters, api, device, session } = await createSession('enabled');
  api.state.home = buildHome({ bestRun: null });
  await refreshReminders(adapters, session);
  const [saturdayReminder, ...laterReminders] = device.getState().reminders;
  api.state.home = buildHome();

  await refreshReminders(adapters, session);

  expect(saturdayReminder.id).toBe('run:2027-01-04');
  expect(device.getState().reminders).toEqual(laterReminders);
});

it('sends no request while reminders are off', async () => {
  const { adapters, api, session } = await createSession('disabled');

  await refreshReminders(adapters, session);

  expect(api.requests).toEqual([]);
});

it('schedules nothing when the runner signs out during its requests', async () => {
  const { adapters, api, device, session } = await createSession('enabled');
  api.interceptors.set('GET /home', (handleRequest) =>
    session.storage.eraseItems().then(handleRequest),
  );

  await refreshReminders(adapters, session);

  expect(device.getState().reminders).toEqual([]);
});
