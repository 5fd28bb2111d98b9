export interface Reminder {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Resolves false without a prompt when the runner has refused before. */
  requestPermission(): Promise<boolean>;
  /** Opens the system page on which the runner can allow notifications. */
  openSettings(): Promise<void>;
  /** Cancels every pending reminder and schedules `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}
