import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationReminderScheduler as scheduler } from './notificationReminderScheduler';

const mockPendingRequests = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(async () => null),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => mockPendingRequests.clear()),
  scheduleNotificationAsync: async (request) =>
    mockPendingRequests.set(request.identifier, request),
}));

function buildReminder(id) {
  return { id, title: 'Title', body: 'Body', triggerAt: new Date('2027-01-09T13:00:00Z') };
}

beforeEach(() => {
  mockPendingRequests.clear();
  jest.clearAllMocks();
});

it('replaces the pending notifications with date-triggered ones', async () => {
  const reminder = buildReminder('current');
  await scheduler.replaceReminders([buildReminder('obsolete')]);

  await scheduler.replaceReminders([reminder]);

  expect([...mockPendingRequests.values()]).toMatchObject([
    {
      identifier: 'current',
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'date', date: reminder.triggerAt },
    },
  ]);
});

it('leaves nothing pending when a cancellation overlaps an earlier replacement', async () => {
  await Promise.all([
    scheduler.replaceReminders([buildReminder('first'), buildReminder('second')]),
    scheduler.replaceReminders([]),
  ]);

  expect(mockPendingRequests.size).toBe(0);
});

it('schedules again after a replacement has failed', async () => {
  jest
    .mocked(Notifications.cancelAllScheduledNotificationsAsync)
    .mockRejectedValueOnce(new Error('Native failure'));
  await expect(scheduler.replaceReminders([])).rejects.toThrow('Native failure');

  await scheduler.replaceReminders([buildReminder('current')]);

  expect([...mockPendingRequests.keys()]).toEqual(['current']);
});

it('resolves false when the permission is refused', async () => {
  expect(await scheduler.requestPermission()).toBe(false);
});

it('creates a channel for the permission prompt on Android only', async () => {
  await scheduler.requestPermission();

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
});
