import { DEFAULT_REMINDER_TIME } from '@fernday/domain';

import { useServices } from '@/hooks/app/useServices';
import { useUser } from '@/hooks/app/useSession';
import { usePermission } from '@/hooks/device/usePermission';
import { useUpdateUser } from '@/hooks/settings/useUpdateUser';
import { useToast } from '@/hooks/ui/useToast';

interface ReminderSetting {
  /** The `HH:MM` at which a reminder is delivered. Null when it is off or not permitted. */
  activeTime: string | null;
  isPermissionDenied: boolean;
  setEnabled(isEnabled: boolean): void;
  setTime(time: string): void;
  openSystemSettings(): void;
}

export function useReminderSetting(): ReminderSetting {
  const { permissions } = useServices();
  const { reminderTime, previousReminderTime = DEFAULT_REMINDER_TIME } = useUser();
  const latestTime = reminderTime ?? previousReminderTime;
  const { showErrorToast } = useToast();
  const updateUser = useUpdateUser();
  // Assumed to be granted until checked, so that the switch does not move when the screen opens.
  const { status = 'granted', requestPermission } = usePermission('notifications');

  function setTime(time: string): void {
    updateUser({ kind: 'settings', settings: { reminderTime: time } });
  }

  /** Stores the time first, so that reminders start as soon as the permission is granted. */
  async function enableReminder(): Promise<void> {
    setTime(latestTime);
    await requestPermission();
  }

  function disableReminder(): void {
    updateUser({
      kind: 'settings',
      settings: { reminderTime: null, previousReminderTime: latestTime },
    });
  }

  return {
    activeTime: status === 'granted' ? reminderTime : null,
    isPermissionDenied: status === 'denied',
    setEnabled: isEnabled =>
      isEnabled ? enableReminder().catch(showErrorToast) : disableReminder(),
    setTime,
    openSystemSettings: () => permissions.openSystemSettings().catch(showErrorToast),
  };
}
