import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchHome } from '../services/api/leagueApi';
import { queryKeys } from '../services/queryCache';
import { planReminders } from '../services/reminders/reminderPlan';
import type { UserPreferences } from '../services/userPreferences';
import { logError } from '../utils/logError';
import { useUser } from './accountHooks';
import { useAdapters, useUserSession } from './contextHooks';
import { useForegroundEffect } from './lifecycleHooks';
import { usePreferencesMutation, usePreferencesQuery } from './preferenceHooks';

interface ReminderSettings {
  /** Undefined until the stored choice has been read. */
  choice: UserPreferences['reminderChoice'] | undefined;
  /** Reminders are switched on, but the system does not allow notifications. */
  isBlocked: boolean;
  error: Error | null;
  setEnabled: (isEnabled: boolean) => void;
  openSettings: () => void;
}

const PERMISSION_QUERY_KEY = ['notificationPermission'];

function useNotificationPermissionQuery(): UseQueryResult<boolean> {
  const { reminderScheduler } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminderScheduler.hasPermission(),
    staleTime: 0,
  });
}

export function useReminderSettings(): ReminderSettings {
  const { reminderScheduler } = useAdapters();
  const { queryClient } = useUserSession();
  const choice = usePreferencesQuery().data?.reminderChoice;
  const { mutateAsync: savePreferences } = usePreferencesMutation();
  const { data: hasPermission } = useNotificationPermissionQuery();

  const choiceMutation = useMutation({
    mutationFn: async (isEnabled: boolean) => {
      if (isEnabled) {
        queryClient.setQueryData(PERMISSION_QUERY_KEY, await reminderScheduler.requestPermission());
      }
      // A refusal keeps the choice, so that allowing notifications in the settings is enough.
      await savePreferences({ reminderChoice: isEnabled ? 'enabled' : 'disabled' });
    },
  });
  const settingsMutation = useMutation({
    mutationFn: () => reminderScheduler.openSettings(),
  });

  return {
    choice,
    isBlocked: choice === 'enabled' && hasPermission === false,
    error: choiceMutation.error ?? settingsMutation.error,
    setEnabled: (isEnabled) => choiceMutation.mutate(isEnabled),
    openSettings: () => settingsMutation.mutate(),
  };
}

/** Reschedules the reminders whenever the cached user or Home data changes. */
export function useReminderScheduling(): void {
  const { clock, reminderScheduler } = useAdapters();
  const { http } = useUserSession();
  const user = useUser();
  const choice = usePreferencesQuery().data?.reminderChoice;
  const { data: hasPermission, refetch: refetchPermission } = useNotificationPermissionQuery();
  // Only reads the cache: the server refuses this request without a membership.
  const { data: home } = useQuery({
    queryKey: queryKeys.home,
    queryFn: () => fetchHome(http),
    enabled: false,
  });

  useForegroundEffect(() => void refetchPermission());

  useEffect(() => {
    if (choice === undefined || hasPermission === undefined) {
      return;
    }
    const isActive = choice === 'enabled' && hasPermission;
    // Without Home data, the reminders of the previous launch stay scheduled.
    const reminders = isActive ? home && planReminders(user, home, clock.getNow()) : [];
    if (reminders) {
      reminderScheduler
        .replaceReminders(reminders)
        .catch((error) => logError('replaceReminders', error));
    }
  }, [choice, hasPermission, user, home, clock, reminderScheduler]);
}
