import { type ComponentType, type ReactNode, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getWrappedOffset, projectCoordinates } from '@/lib/globe/mercator';
import { MOVE_DURATION_MS, type WorldMapProps } from '@/platform/worldMap';

import { TileLayer } from './TileLayer';
import { TileMapMarker } from './TileMapMarker';
import { useAnimatedCamera } from './useAnimatedCamera';
import { useMapGesture } from './useMapGesture';

/** Creates a map that needs no map SDK. `tilesUri` is the location of assets/map-tiles. */
export function createTileMap(tilesUri: string): ComponentType<WorldMapProps> {
  return function WorldMap(props) {
    return <TileMap tilesUri={tilesUri} {...props} />;
  };
}

function TileMap({
  ref,
  tilesUri,
  colorScheme,
  size,
  initialCamera,
  markers,
  onCameraChange,
}: WorldMapProps & { tilesUri: string }): ReactNode {
  const camera = useAnimatedCamera({ initialCamera, size, onCameraChange });
  const gesture = useMapGesture(camera, size);

  useImperativeHandle(ref, () => ({
    animateCamera({ center, zoom }) {
      const { x, y } = projectCoordinates(center);
      const nearestX = camera.x.get() + getWrappedOffset(camera.x.get(), x);
      camera.animateTo({ x: nearestX, y, zoom }, MOVE_DURATION_MS);
    },
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <TileLayer directoryUri={`${tilesUri}/${colorScheme}`} camera={camera} size={size} />
        {markers.map(marker => (
          <TileMapMarker key={marker.id} marker={marker} camera={camera} size={size} />
        ))}
      </View>
    </GestureDetector>
  );
}
