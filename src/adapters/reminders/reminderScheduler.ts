export interface Reminder {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every pending reminder and schedules `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}
