import { resolveInTask, scheduleTask } from '../eventLoop';
import { defineGlobals } from '../globals';
import { createAsyncMethod, createModule, createStub } from './createStub';
import { createFile } from './storageModules';

const PHOTO_ASPECT_RATIO = 3 / 4;
const BYTES_PER_PIXEL = 4;

let temporaryFileCount = 0;
/** The app loads each image just after compressing it, so this is the size of the next one. */
let compressedHeightPx = 0;

function createTemporaryPhoto(): string {
  temporaryFileCount += 1;
  return createFile(`/cache/photo-${temporaryFileCount}.jpg`);
}

/** An unlisted method returns another such object, which also serves as a listener's subscription. */
function createHybridObject(members: object = {}): object {
  return createStub(members, () => createHybridObject());
}

function createCameraSession(): object {
  let onStarted: (() => void) | undefined;
  return createHybridObject({
    configure: createAsyncMethod([createHybridObject({ device: { hasFlash: true } })]),
    addOnStartedListener(listener: () => void) {
      onStarted = listener;
      return createHybridObject();
    },
    start: () => scheduleTask(() => onStarted?.()),
  });
}

function createImage(height: number): object {
  const width = Math.round(height * PHOTO_ASPECT_RATIO);
  return createHybridObject({
    saveToTemporaryFileAsync: () => resolveInTask(createTemporaryPhoto()),
    toRawPixelDataAsync() {
      const { buffer } = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(128);
      return resolveInTask({ width, height, buffer, pixelFormat: 'BGRA' });
    },
  });
}

const HYBRID_OBJECT_MEMBERS: Record<string, object> = {
  CameraFactory: {
    createCameraSession: () => resolveInTask(createCameraSession()),
    createDeviceFactory: () => resolveInTask(createHybridObject({ cameraDevices: [] })),
    createPhotoOutput: () =>
      createHybridObject({
        capturePhotoToFile: () => resolveInTask({ filePath: createTemporaryPhoto() }),
      }),
  },
  ImageFactory: { loadFromFileAsync: () => resolveInTask(createImage(compressedHeightPx)) },
};

const nitroProxy = createHybridObject({
  createHybridObject: (name: string) => createHybridObject(HYBRID_OBJECT_MEMBERS[name]),
  box: (value: unknown) => ({ unbox: () => value }),
  // Worklets asks this of each value that it serializes.
  isHybridObject: () => false,
});

/** The camera and the image libraries. */
export const mediaModules = {
  Compressor: createModule({
    image_compress(_uri: string, { maxHeight }: { maxHeight: number }) {
      compressedHeightPx = maxHeight;
      return resolveInTask(btoa('photo'));
    },
  }),
  NitroModules: createModule({ install: () => defineGlobals({ NitroModulesProxy: nitroProxy }) }),
};
