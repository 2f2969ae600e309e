import type { Ref } from 'react';

export type CameraFacing = 'back' | 'front';

export interface RecordingOptions {
  maxDurationMs: number;
  /** Receives the temporary MP4 after `stopRecording` or at `maxDurationMs`. */
  onFinished(path: string): void;
  onError(error: unknown): void;
}

/** A capture that is requested while the camera is starting waits for it. */
export interface CameraController {
  /** Returns the path of a temporary JPEG, which may carry an EXIF orientation and metadata. */
  takePhoto(): Promise<string>;
  /** Resolves when recording has started. A callback of `options` may run before it resolves. */
  startRecording(options: RecordingOptions): Promise<void>;
  /** Requests the end of a started recording. May reject when it has already ended. */
  stopRecording(): Promise<void>;
  /** Focuses on a point in the view's coordinates. */
  focusAt(point: { x: number; y: number }): void;
  /** Sets the magnification, where 1 is the main lens, and returns the value after clamping. */
  setZoom(zoomFactor: number): number;
}

/** The view fills its parent. Keep it mounted and toggle `isActive`: unmounting can crash iOS. */
export interface CameraViewProps {
  ref: Ref<CameraController>;
  isActive: boolean;
  facing: CameraFacing;
  /** Fires the flash for a photo and lights the torch while recording. */
  isFlashEnabled: boolean;
  /** Requires microphone permission. Must not change during a recording. */
  isAudioEnabled: boolean;
  onError(error: unknown): void;
}
