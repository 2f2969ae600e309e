import { clamp } from 'es-toolkit/math';

import type { CameraController, CameraFacing } from '@/platform/camera';

import type { Device } from '../phone/device';
import { createCanvasContext, encodeJpeg } from '../services/canvas';
import type { BlobFileSystem } from '../services/fileSystem';
import { drawScene, type SceneOptions } from './drawScene';
import { recordCanvas } from './recordCanvas';

const PHOTO_SIZE = { width: 1_620, height: 2_160 };
const PHOTO_JPEG_QUALITY = 92;
const VIDEO_SIZE = { width: 720, height: 960 };
const MAX_ZOOM_FACTOR = 5;
const FOCUS_DURATION_MS = 400;

export interface SimulatedCamera {
  controller: CameraController;
  viewfinder: HTMLCanvasElement;
  /** Draws the scene at `sceneIndex`. When `facing` is front, the scenes are in reverse order. */
  showScene(facing: CameraFacing): void;
  setFlashEnabled(isFlashEnabled: boolean): void;
  /** Makes the next `takePhoto` return `jpeg` unchanged, for example with an EXIF orientation. */
  enqueuePhoto(jpeg: Blob): void;
  /** Makes the next recording return `mp4` unchanged, for example with a rotation. */
  enqueueVideo(mp4: Blob): void;
}

/** Creates a camera that returns the images at `sceneUrls`, one for each capture. */
export function createSimulatedCamera(
  { settings }: Device,
  fileSystem: BlobFileSystem,
  sceneUrls: string[],
): SimulatedCamera {
  const viewfinder = Object.assign(document.createElement('canvas'), VIDEO_SIZE);
  const scene: SceneOptions = { image: new Image(), zoomFactor: 1, isFlashEnabled: false };
  const queuedPhotos: Blob[] = [];
  const queuedVideos: Blob[] = [];
  let recording = new AbortController();

  function drawViewfinder(options: SceneOptions, elapsedMs?: number): void {
    const context = viewfinder.getContext('2d');
    if (context && options.image.complete) {
      drawScene(context, options, elapsedMs);
    }
  }

  async function storeCapture(blob: Blob, extension: string): Promise<string> {
    const path = await fileSystem.writeTemporaryFile(blob, extension);
    settings.setState(({ sceneIndex }) => ({ sceneIndex: sceneIndex + 1 }));
    return path;
  }

  const drawIdleViewfinder = (): void => drawViewfinder({ ...scene, isFlashEnabled: false });
  scene.image.addEventListener('load', drawIdleViewfinder);

  const controller: CameraController = {
    async takePhoto() {
      await scene.image.decode();
      const context = createCanvasContext(PHOTO_SIZE);
      drawScene(context, scene);
      const jpeg = queuedPhotos.shift() ?? (await encodeJpeg(context, PHOTO_JPEG_QUALITY));
      return storeCapture(jpeg, 'jpg');
    },

    async startRecording({ maxDurationMs, onFinished, onError }) {
      recording = new AbortController();
      await scene.image.decode();
      recordCanvas({
        canvas: viewfinder,
        maxDurationMs,
        stopSignal: recording.signal,
        drawFrame: elapsedMs => drawViewfinder(scene, elapsedMs),
      })
        .then(mp4 => storeCapture(queuedVideos.shift() ?? mp4, 'mp4'))
        .then(onFinished, onError);
    },

    stopRecording: async () => recording.abort(),

    focusAt: () => void viewfinder.animate({ filter: ['blur(3px)', 'none'] }, FOCUS_DURATION_MS),

    setZoom(zoomFactor) {
      scene.zoomFactor = clamp(zoomFactor, 1, MAX_ZOOM_FACTOR);
      drawIdleViewfinder();
      return scene.zoomFactor;
    },
  };

  return {
    controller,
    viewfinder,

    showScene(facing) {
      const index = settings.getState().sceneIndex % sceneUrls.length;
      scene.image.src = sceneUrls.at(facing === 'back' ? index : -1 - index) ?? '';
      scene.zoomFactor = 1;
    },

    setFlashEnabled(isFlashEnabled) {
      scene.isFlashEnabled = isFlashEnabled;
    },

    enqueuePhoto: jpeg => void queuedPhotos.push(jpeg),
    enqueueVideo: mp4 => void queuedVideos.push(mp4),
  };
}
