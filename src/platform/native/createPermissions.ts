import type { PermissionStatus as SystemStatus } from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '@/platform/permissions';
import type { KeyValueStorage } from '@/platform/storage';

export interface SystemPermissions {
  checkPermission(name: PermissionName): Promise<SystemStatus>;
  requestPermission(name: PermissionName): Promise<SystemStatus>;
  openSystemSettings(): Promise<void>;
}

/** The library's "denied" means that a request is still possible. */
const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

function getStorageKey(name: PermissionName): string {
  return `permissions/${name}`;
}

/** Stores each answer, because Android reports a refusal and "never asked" as the same status. */
export function createPermissions(
  system: SystemPermissions,
  storage: KeyValueStorage,
): Permissions {
  return {
    async getStatus(name) {
      const status = STATUSES[await system.checkPermission(name)];
      const storedStatus = await storage.getItem(getStorageKey(name));
      const isRefused = storedStatus === 'denied' || storedStatus === 'dismissed';
      return status === 'undetermined' && isRefused ? storedStatus : status;
    },

    async requestPermission(name) {
      const status = STATUSES[await system.requestPermission(name)];
      const answer = status === 'undetermined' ? 'dismissed' : status;
      await storage.setItem(getStorageKey(name), answer);
      return answer;
    },

    openSystemSettings: system.openSystemSettings,
  };
}
