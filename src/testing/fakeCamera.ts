import type { CameraController, RecordingOptions } from '@/platform/camera';

import type { FakeJournalServices } from './fakeJournalServices';

const MAX_ZOOM_FACTOR = 10;

/** Every method is a Jest mock. The files contain "capture 1", "capture 2" and so on. */
export function createFakeCamera({ fileSystem }: Pick<FakeJournalServices, 'fileSystem'>) {
  let captureCount = 0;
  let recordingOptions: RecordingOptions | undefined;

  function createCaptureFile(extension: string): string {
    captureCount += 1;
    return fileSystem.createTemporaryFile(`capture ${captureCount}`, extension);
  }

  return {
    takePhoto: jest.fn(async () => createCaptureFile('jpg')),
    startRecording: jest.fn(async (options: RecordingOptions) => {
      recordingOptions = options;
    }),
    stopRecording: jest.fn(async () => recordingOptions?.onFinished(createCaptureFile('mp4'))),
    focusAt: jest.fn(),
    setZoom: jest.fn((zoomFactor: number) => Math.min(zoomFactor, MAX_ZOOM_FACTOR)),
  } satisfies CameraController;
}
