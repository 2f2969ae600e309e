import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import MapView, { Marker, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MARKER_SIZE, MOVE_DURATION_MS, type WorldMapProps } from '@/platform/worldMap';

import { convertToCamera, convertToRegion, MAX_LIBRARY_ZOOM } from './regions';
import { MAX_TILE_ZOOM, TILE_SIZE_PX } from './tiles';

/** MapKit centres a marker on its coordinate, and ignores the `anchor` prop. */
const MARKER_CENTER_OFFSET = { x: 0, y: -MARKER_SIZE / 2 };

/** MapKit with the bundled tiles in place of Apple's map. */
export function WorldMap({
  ref,
  colorScheme,
  size,
  initialCamera,
  markers,
  onCameraChange,
}: WorldMapProps): ReactNode {
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(initialCamera, size));
  const tilesUri = `file://${encodeURI(ReactNativeBlobUtil.fs.dirs.MainBundleDir)}/map-tiles`;

  useImperativeHandle(ref, () => ({
    animateCamera: camera =>
      mapRef.current?.animateToRegion(convertToRegion(camera, size), moveDurationMs),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={initialRegion}
      // Its replacement, cameraZoomRange, passes the wrong type to a native setter in 1.29.
      maxZoomLevel={MAX_LIBRARY_ZOOM}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={region => onCameraChange(convertToCamera(region, size))}
    >
      {/* Unlike LocalTile, UrlTile enlarges the last level. The key drops the other scheme's tiles. */}
      <UrlTile
        key={colorScheme}
        urlTemplate={`${tilesUri}/${colorScheme}/{z}/{x}/{y}.png`}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
      />
      {markers.map(({ id, coordinates, accessibilityLabel, content, onPress }) => (
        <Marker
          key={id}
          coordinate={{ latitude: coordinates.lat, longitude: coordinates.lon }}
          centerOffset={MARKER_CENTER_OFFSET}
          onPress={() => onPress()}
        >
          <View
            accessible
            role="button"
            aria-label={accessibilityLabel}
            onAccessibilityTap={onPress}
          >
            {content}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
