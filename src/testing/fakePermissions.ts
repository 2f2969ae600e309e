import type { PermissionName, Permissions, PermissionStatus } from '@/platform/permissions';

export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

/** A permission that `statuses` omits is granted, and so is every request. */
export function createFakePermissions(initialStatuses: PermissionStatuses = {}) {
  const statuses = { ...initialStatuses };
  const permissions = {
    getStatus: async name => statuses[name] ?? 'granted',
    requestPermission: jest.fn(async (name: PermissionName): Promise<PermissionStatus> => {
      statuses[name] = statuses[name] === 'denied' ? 'denied' : 'granted';
      return statuses[name];
    }),
    openSystemSettings: jest.fn(async () => {}),
  } satisfies Permissions;
  return { ...permissions, statuses };
}
