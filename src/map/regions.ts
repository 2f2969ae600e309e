import { clamp } from 'es-toolkit/math';
import type { Region } from 'react-native-maps';

import { getWorldSize, TILE_SIZE } from '@/lib/globe/mercator';
import { type MapCamera, type MapSize, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/platform/globeMap';

/** MapKit can abort while it animates to a span near 180°. */
const MAX_LONGITUDE_DELTA = 80;

/** MapKit fits the whole region, so a negligible height lets the width alone set the zoom. */
const LATITUDE_DELTA = 0.01;

export function convertToRegion({ center, zoom }: MapCamera, { width }: MapSize): Region {
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: LATITUDE_DELTA,
    longitudeDelta: Math.min((360 * width) / getWorldSize(zoom), MAX_LONGITUDE_DELTA),
  };
}

export function convertToCamera(region: Region, { width }: MapSize): MapCamera {
  const zoom = Math.log2((360 * width) / region.longitudeDelta / TILE_SIZE);
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: clamp(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM),
  };
}
