import { useStore } from 'zustand';

import { useSession } from '@/hooks/app/useSession';
import type { SettingsStatus } from '@/lib/settings/userReplica';

export function useSettingsStatus(): SettingsStatus {
  return useStore(useSession().settingsSync.statusStore);
}
