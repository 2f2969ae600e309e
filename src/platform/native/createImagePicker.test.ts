import { createFakeFileSystem } from '@/testing/fakeFileSystem';
import { flushPromises } from '@/testing/flushPromises';

import { createImagePicker } from './createImagePicker';

const COPY_PATH = '/tmp/rn_image_picker_lib_temp_1.jpg';
const SELECTION = { assets: [{ uri: `file://${COPY_PATH}`, fileName: 'IMG_0001.jpg' }] };
const { signal } = new AbortController();

function setUpPicker({ isStorageFull = false } = {}) {
  const fileSystem = createFakeFileSystem();
  // Like the library, this stores only the latest callback.
  let callback;
  const launchImageLibrary = jest.fn(() => new Promise(resolve => (callback = resolve)));
  const picker = createImagePicker({
    launchImageLibrary,
    isStorageFull: async () => isStorageFull,
    listTemporaryPaths: async () => [...fileSystem.files.keys()],
    writeTemporaryFile: async base64 => fileSystem.createTemporaryFile(base64),
    fileSystem,
  });

  async function sendResponse(response) {
    await flushPromises();
    callback(response);
  }

  return { picker, fileSystem, launchImageLibrary, sendResponse };
}

it('gives each of two overlapping picks its own response', async () => {
  const { picker, sendResponse } = setUpPicker();

  const picks = Promise.all([picker.pickMedia(signal), picker.pickPhoto()]);
  await sendResponse(SELECTION);
  await sendResponse({ didCancel: true });

  expect(await picks).toEqual([[{ path: COPY_PATH, name: 'IMG_0001.jpg' }], null]);
});

it('does not open for a pick that was aborted in the queue', async () => {
  const { picker, launchImageLibrary, sendResponse } = setUpPicker();
  const controller = new AbortController();

  const picks = Promise.all([picker.pickMedia(signal), picker.pickMedia(controller.signal)]);
  controller.abort();
  await sendResponse(SELECTION);
  await picks;

  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});

it('returns an empty file for an item that could not be loaded', async () => {
  const { picker, fileSystem, launchImageLibrary } = setUpPicker();
  launchImageLibrary.mockResolvedValue({ assets: [{ fileName: 'IMG_0001' }] });

  const [file] = await picker.pickMedia(signal);

  expect(fileSystem.files.get(file.path)).toBe('');
});

it.each([
  { reason: 'storage-full', isStorageFull: true, response: SELECTION },
  { reason: 'media-invalid', isStorageFull: false, response: { errorCode: 'others' } },
])(
  'removes the copies when it rejects with $reason',
  async ({ reason, isStorageFull, response }) => {
    const { picker, fileSystem, launchImageLibrary } = setUpPicker({ isStorageFull });
    await fileSystem.writeText(COPY_PATH, 'beach');
    launchImageLibrary.mockResolvedValue(response);

    await expect(picker.pickMedia(signal)).rejects.toMatchObject({ reason });
    expect(fileSystem.files.size).toBe(0);
  },
);

it('removes only its own files from the temporary directory', async () => {
  const { picker, fileSystem } = setUpPicker();
  await fileSystem.writeText(COPY_PATH, 'beach');
  const capturePath = fileSystem.createTemporaryFile('ferry');

  await picker.removeTemporaryFiles();

  expect([...fileSystem.files.keys()]).toEqual([capturePath]);
});
