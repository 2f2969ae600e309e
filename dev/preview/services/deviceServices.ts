import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/platform/subscription';

import { type Device, selectAppStatus } from '../phone/device';
import { createDeviceAuth } from './deviceAuth';
import { createPermissions } from './permissions';

/** Creates the stand-ins that need nothing but the state of `device`. */
export function createDeviceServices(
  device: Device,
): Pick<
  Services,
  | 'appState'
  | 'deviceAuth'
  | 'locale'
  | 'location'
  | 'network'
  | 'permissions'
  | 'screenAwake'
  | 'screenPrivacy'
  | 'splashScreen'
> {
  const { settings, systemUi } = device;
  const appStatus = observeValue(systemUi, selectAppStatus);
  const activity = observeValue(systemUi, state => selectAppStatus(state) === 'active');
  const connectivity = observeValue(settings, state => !state.isAirplaneModeEnabled);

  return {
    appState: {
      isActive: activity.getValue,
      subscribe: activity.subscribe,
      getStatus: appStatus.getValue,
      subscribeToStatus: appStatus.subscribe,
    },
    deviceAuth: createDeviceAuth(device),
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
    // The simulated phone never sleeps.
    screenAwake: { setKeepAwakeEnabled: () => {} },
    screenPrivacy: {
      setSwitcherCoverEnabled: isEnabled =>
        systemUi.setState({ isSwitcherCoverEnabled: isEnabled }),
      dismissShareSheet: () => systemUi.setState({ sharedText: null }),
      getUptimeMs: () => performance.now() + settings.getState().clockOffsetMs,
    },
    splashScreen: { hide: async () => systemUi.setState({ isSplashVisible: false }) },
  };
}

function observeValue<State, Value>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): { getValue(): Value; subscribe(listener: (value: Value) => void): Unsubscribe } {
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
