import type { Coordinates } from '@fernday/domain';
import type { ReactNode, Ref } from 'react';

export const MIN_MAP_ZOOM = 2;

/** Any closer, the bundled tiles look blurred. */
export const MAX_MAP_ZOOM = 5;

export const MARKER_SIZE = 76;
export const MOVE_DURATION_MS = 320;

export interface MapCamera {
  center: Coordinates;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** A square of `MARKER_SIZE` points, with the middle of its bottom edge at `coordinates`. */
  content: ReactNode;
  onPress(): void;
}

export interface WorldMapHandle {
  animateCamera(camera: MapCamera): void;
}

/** A map of the bundled tiles that fills its parent. */
export interface WorldMapProps {
  ref: Ref<WorldMapHandle>;
  colorScheme: 'light' | 'dark';
  size: MapSize;
  initialCamera: MapCamera;
  markers: readonly MapMarker[];
  /** Called with the camera at which a gesture or an animation ends, not on every frame. */
  onCameraChange(camera: MapCamera): void;
}
