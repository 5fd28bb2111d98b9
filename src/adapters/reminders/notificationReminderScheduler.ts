import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { Reminder, ReminderScheduler } from './reminderScheduler';

const CHANNEL_ID = 'reminders';

let latestReplacement = Promise.resolve();

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders.title'),
      importance: AndroidImportance.DEFAULT,
    });
  }
}

async function replaceNotifications(reminders: readonly Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await createAndroidChannel();
  for (const { id, title, body, triggerAt } of reminders) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
    });
  }
}

/** Schedules local notifications. The app never requests a push token. */
export const notificationReminderScheduler: ReminderScheduler = {
  hasPermission: async () => (await getPermissionsAsync()).granted,
  async requestPermission() {
    // Android 13 shows the prompt only after the app has created a channel.
    await createAndroidChannel();
    return (await requestPermissionsAsync()).granted;
  },
  openSettings,
  replaceReminders(reminders) {
    // Calls run in sequence. Otherwise an earlier call could schedule after sign-out has cancelled.
    const startReplacement = (): Promise<void> => replaceNotifications(reminders);
    latestReplacement = latestReplacement.then(startReplacement, startReplacement);
    return latestReplacement;
  },
};
