import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getWorldSize, TILE_SIZE } from '@/lib/globe/mercator';
import type { MapSize } from '@/platform/worldMap';

import { getTileId, getTilePath, listVisibleTiles, type Tile } from './tiles';
import type { AnimatedCamera } from './useAnimatedCamera';

/** Without an overlap, rounding leaves hairline gaps between scaled tiles. */
const TILE_OVERLAP = 0.5;

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE },
});

interface TileLayerProps {
  directoryUri: string;
  camera: AnimatedCamera;
  size: MapSize;
}

/** Re-renders only when a tile enters or leaves the screen. */
export function TileLayer(props: TileLayerProps): ReactNode {
  const { size } = props;
  const { x, y, zoom } = props.camera;
  const [tiles, setTiles] = useState<Tile[]>([]);

  useAnimatedReaction(
    () => listVisibleTiles({ x: x.get(), y: y.get(), zoom: zoom.get() }, size),
    (current, previous) => {
      if (current.map(getTileId).join() !== previous?.map(getTileId).join()) {
        scheduleOnRN(setTiles, current);
      }
    },
  );

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {tiles.map(tile => (
        <TileImage key={getTileId(tile)} tile={tile} {...props} />
      ))}
    </View>
  );
}

function TileImage({
  tile,
  directoryUri,
  camera: { x, y, zoom },
  size,
}: TileLayerProps & { tile: Tile }): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const worldSize = getWorldSize(zoom.get());
    const scaledSize = worldSize / 2 ** tile.zoom;
    const centerX = (tile.column + 0.5) * scaledSize - x.get() * worldSize + size.width / 2;
    const centerY = (tile.row + 0.5) * scaledSize - y.get() * worldSize + size.height / 2;
    return {
      transform: [
        { translateX: centerX - TILE_SIZE / 2 },
        { translateY: centerY - TILE_SIZE / 2 },
        { scale: (scaledSize + TILE_OVERLAP) / TILE_SIZE },
      ],
    };
  });
  return (
    <Animated.View style={[styles.tile, positionStyle]}>
      <Image
        source={{ uri: `${directoryUri}/${getTilePath(tile)}` }}
        resizeMethod="scale"
        fadeDuration={0}
        style={styles.tile}
      />
    </Animated.View>
  );
}
