import { SECOND_MS } from '@fernday/domain';
import { clamp } from 'es-toolkit/math/clamp';
import type { RefObject } from 'react';
import type {
  CameraPhotoOutput,
  CameraRef,
  CameraVideoOutput,
  Recorder,
  TorchMode,
} from 'react-native-vision-camera';

import type { CameraController } from '@/platform/camera';
import type { Logger } from '@/platform/logger';

import type { CameraSession } from './cameraSession';

/** iPhones allow a digital zoom of over 100, which shows nothing useful. */
const MAX_ZOOM_FACTOR = 10;

interface CameraControllerOptions {
  cameraRef: RefObject<CameraRef | null>;
  /** Outlives the controller, which is recreated when the flash setting changes. */
  recorderRef: RefObject<Recorder | null>;
  session: CameraSession;
  photoOutput: CameraPhotoOutput;
  videoOutput: CameraVideoOutput;
  isFlashEnabled: boolean;
  logger: Logger;
  classifyWriteError(error: unknown): Promise<unknown>;
}

/** A capture waits for `session`, because the library rejects one whose output is not connected. */
export function createCameraController({
  cameraRef,
  recorderRef,
  session,
  photoOutput,
  videoOutput,
  isFlashEnabled,
  logger,
  classifyWriteError,
}: CameraControllerOptions): CameraController {
  function setTorchMode(mode: TorchMode): void {
    const controller = cameraRef.current?.controller;
    if (isFlashEnabled && controller?.device.hasTorch) {
      controller
        .setTorchMode(mode)
        .catch(error => logger.warn(`Cannot set the torch mode to "${mode}"`, error));
    }
  }

  return {
    async takePhoto() {
      await session.waitUntilRunning();
      const hasFlash = cameraRef.current?.controller?.device.hasFlash;
      const flashMode = isFlashEnabled && hasFlash ? 'on' : 'off';
      try {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return filePath;
      } catch (error) {
        throw await classifyWriteError(error);
      }
    },

    async startRecording({ maxDurationMs, onFinished, onError }) {
      await session.waitUntilRunning();
      const recorder = await videoOutput.createRecorder({ maxDuration: maxDurationMs / SECOND_MS });
      recorderRef.current = recorder;
      await recorder.startRecording(
        path => {
          setTorchMode('off');
          onFinished(path);
        },
        error => {
          setTorchMode('off');
          classifyWriteError(error).then(onError, onError);
        },
      );
      if (recorder.isRecording) {
        setTorchMode('on');
      }
    },

    stopRecording: async () => recorderRef.current?.stopRecording(),

    focusAt(point) {
      cameraRef.current?.focusTo(point).catch(ignoreSupersededRequest);
    },

    setZoom(zoomFactor) {
      const controller = cameraRef.current?.controller;
      if (!controller) {
        return 1;
      }
      const maxZoom = Math.min(controller.maxZoom, MAX_ZOOM_FACTOR);
      const clampedZoom = clamp(zoomFactor, controller.minZoom, maxZoom);
      controller.setZoom(clampedZoom).catch(ignoreSupersededRequest);
      return clampedZoom;
    },
  };
}

/** Android rejects a focus or zoom request whenever the next one replaces it. */
function ignoreSupersededRequest(): void {}
