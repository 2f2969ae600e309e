import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';

import { createCameraController } from './cameraController';
import { createCameraSession, SESSION_START_TIMEOUT_MS } from './cameraSession';

const RECORDING_OPTIONS = { maxDurationMs: 10_000, onFinished() {}, onError() {} };

jest.useFakeTimers();

/** Its outputs reject a capture unless the session is running. */
function setUpCamera() {
  const session = createCameraSession();
  let isRunning = false;

  async function runOnOutput<Result>(result: Result): Promise<Result> {
    if (!isRunning) {
      throw new Error('The output is not connected to the session');
    }
    return result;
  }

  const photoOutput = { capturePhotoToFile: () => runOnOutput({ filePath: '/tmp/1.jpg' }) };
  const videoOutput = { createRecorder: () => runOnOutput({ startRecording: async () => {} }) };

  return {
    camera: createCameraController({
      cameraRef: { current: null },
      recorderRef: { current: null },
      session,
      photoOutput: photoOutput as unknown as CameraPhotoOutput,
      videoOutput: videoOutput as unknown as CameraVideoOutput,
      isFlashEnabled: false,
      logger: { warn() {}, error() {} },
      classifyWriteError: async error => error,
    }),
    startSession() {
      isRunning = true;
      session.handleStart();
    },
    stopSession() {
      isRunning = false;
      session.handleStop();
    },
  };
}

it('takes a photo while the session is running', async () => {
  const { camera, startSession } = setUpCamera();
  startSession();

  await expect(camera.takePhoto()).resolves.toBe('/tmp/1.jpg');
});

it('takes a photo that is requested before the session starts', async () => {
  const { camera, startSession } = setUpCamera();

  const photo = camera.takePhoto();
  await jest.advanceTimersByTimeAsync(SESSION_START_TIMEOUT_MS - 1);
  startSession();

  await expect(photo).resolves.toBe('/tmp/1.jpg');
});

it('starts a recording that is requested before the session restarts', async () => {
  const { camera, startSession, stopSession } = setUpCamera();
  startSession();
  stopSession();

  const recording = camera.startRecording(RECORDING_OPTIONS);
  await jest.advanceTimersByTimeAsync(SESSION_START_TIMEOUT_MS - 1);
  startSession();

  await expect(recording).resolves.toBeUndefined();
});

it('rejects a photo when the session never starts', async () => {
  const photo = setUpCamera().camera.takePhoto();

  jest.advanceTimersByTime(SESSION_START_TIMEOUT_MS);

  await expect(photo).rejects.toThrow('did not start');
});
