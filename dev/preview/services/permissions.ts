import type { PermissionName, Permissions, PermissionStatus } from '@/platform/permissions';

import { type Device, setPermissionStatus } from '../phone/device';

export function createPermissions(device: Device): Permissions {
  const { settings, systemUi } = device;

  async function showPrompt(name: PermissionName): Promise<PermissionStatus> {
    const status = await new Promise<PermissionStatus>(resolve =>
      systemUi.setState(state => ({
        permissionPrompts: [...state.permissionPrompts, { name, resolve }],
      })),
    );
    setPermissionStatus(device, name, status);
    systemUi.setState(state => ({ permissionPrompts: state.permissionPrompts.slice(1) }));
    return status;
  }

  return {
    getStatus: async name => settings.getState().permissions[name],

    async requestPermission(name) {
      const status = settings.getState().permissions[name];
      return status === 'undetermined' ? showPrompt(name) : status;
    },

    openSystemSettings: async () => systemUi.setState({ foreground: 'system-settings' }),
  };
}
