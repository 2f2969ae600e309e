import { MINUTE_MS, SECOND_MS } from '@fernday/domain';
import pTimeout from 'p-timeout';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';

import type { LocationProvider } from '@/platform/location';

const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

function getCurrentPosition(): Promise<GeoPosition> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      resolve,
      ({ code, message }) => reject(new Error(`Geolocation error ${code}: ${message}`)),
      {
        accuracy: { android: 'balanced', ios: 'hundredMeters' },
        timeout: TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
        // Android would otherwise interrupt the capture with a location settings dialog.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    ),
  );
}

export const location: LocationProvider = {
  async getCoordinates() {
    // The native timeout does not cover Android's calls to Play services before the request.
    const { coords } = await pTimeout(getCurrentPosition(), { milliseconds: TIMEOUT_MS });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
