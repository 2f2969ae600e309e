import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getWorldSize, getWrappedOffset, projectCoordinates } from '@/lib/globe/mercator';
import { type MapMarker, type MapSize, MARKER_SIZE } from '@/platform/worldMap';

import type { AnimatedCamera } from './useAnimatedCamera';

const styles = StyleSheet.create({ marker: { position: 'absolute' } });

interface TileMapMarkerProps {
  marker: MapMarker;
  camera: AnimatedCamera;
  size: MapSize;
}

export function TileMapMarker({
  marker,
  camera: { x, y, zoom },
  size,
}: TileMapMarkerProps): ReactNode {
  const point = projectCoordinates(marker.coordinates);
  const positionStyle = useAnimatedStyle(() => {
    const worldSize = getWorldSize(zoom.get());
    const centerX = getWrappedOffset(x.get(), point.x) * worldSize + size.width / 2;
    const bottomY = (point.y - y.get()) * worldSize + size.height / 2;
    return {
      transform: [{ translateX: centerX - MARKER_SIZE / 2 }, { translateY: bottomY - MARKER_SIZE }],
    };
  });
  return (
    <Animated.View testID="map-marker" style={[styles.marker, positionStyle]}>
      <Pressable
        role="button"
        aria-label={marker.accessibilityLabel}
        onPress={() => marker.onPress()}
        className="active:opacity-70"
      >
        {marker.content}
      </Pressable>
    </Animated.View>
  );
}
