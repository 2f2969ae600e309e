import { clamp } from 'es-toolkit/math/clamp';
import type { Region } from 'react-native-maps';

import { getWorldSize, TILE_SIZE } from '@/lib/globe/mercator';
import { type MapCamera, type MapSize, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/platform/worldMap';

/** MapKit can abort on a span near 180°. `MIN_MAP_ZOOM` spans 155° on the widest iPhone. */
const MAX_LONGITUDE_DELTA = 155;

/** react-native-maps counts zoom levels in tiles of this many points. */
const LIBRARY_TILE_SIZE = 512;

export const MAX_LIBRARY_ZOOM = MAX_MAP_ZOOM + Math.log2(TILE_SIZE / LIBRARY_TILE_SIZE);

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
