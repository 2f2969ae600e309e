import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/platform/subscription';

import type { Device } from '../phone/device';
import { createPermissions } from './permissions';

/** Creates the stand-ins that need nothing but the state of `device`. */
export function createDeviceServices(
  device: Device,
): Pick<Services, 'appState' | 'locale' | 'location' | 'network' | 'permissions' | 'splashScreen'> {
  const { settings, systemUi } = device;
  const activity = observeFlag(
    systemUi,
    ({ foreground, permissionPrompts }) => foreground === 'app' && permissionPrompts.length === 0,
  );
  const connectivity = observeFlag(settings, state => !state.isAirplaneModeEnabled);

  return {
    appState: { isActive: activity.getValue, subscribe: activity.subscribe },
    locale: {
      getFirstWeekday: () => settings.getState().firstWeekday,
      getRegion: () => settings.getState().region,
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
    network: {
      isOnline: connectivity.getValue,
      refreshStatus: async () => {},
      subscribe: connectivity.subscribe,
    },
    permissions: createPermissions(device),
    splashScreen: { hide: async () => systemUi.setState({ isSplashVisible: false }) },
  };
}

function observeFlag<State>(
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
