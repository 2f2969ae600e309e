import type { StoreApi } from 'zustand/vanilla';

import type { PermissionName, Permissions, PermissionStatus } from '@/platform/permissions';
import type { Services } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

import { type Device, setPermissionStatus } from '../phone/device';

/** Creates the stand-ins that only report the state of `device`. */
export function createDeviceServices(
  device: Device,
): Pick<Services, 'appState' | 'locale' | 'location' | 'network' | 'permissions' | 'splashScreen'> {
  const { settings, systemUi } = device;
  const activity = selectFlag(
    systemUi,
    ({ foreground, permissionPrompts }) => foreground === 'app' && permissionPrompts.length === 0,
  );
  const connectivity = selectFlag(settings, state => !state.isAirplaneModeEnabled);

  return {
    appState: { isActive: activity.getValue, subscribe: activity.subscribe },
    locale: {
      getFirstWeekday: () => settings.getState().firstWeekday,
      uses24HourClock: () => settings.getState().uses24HourClock,
    },
    location: {
      async getCoordinates() {
        const { coordinates, permissions } = settings.getState();
        if (permissions.location !== 'granted') {
          throw new Error(`The location permission is ${permissions.location}`);
        }
        return coordinates;
      },
    },
    network: { isOnline: connectivity.getValue, subscribe: connectivity.subscribe },
    permissions: createPermissions(device),
    splashScreen: { hide: async () => systemUi.setState({ isSplashVisible: false }) },
  };
}

function selectFlag<State>(
  store: StoreApi<State>,
  selector: (state: State) => boolean,
): { getValue(): boolean; subscribe(listener: (value: boolean) => void): Unsubscribe } {
  return {
    getValue: () => selector(store.getState()),
    subscribe: listener =>
      store.subscribe((state, previousState) => {
        if (selector(state) !== selector(previousState)) {
          listener(selector(state));
        }
      }),
  };
}

function createPermissions(device: Device): Permissions {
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
