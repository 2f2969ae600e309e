import { AppError } from '@fernday/domain';

import { buildEntries, buildEntry } from '@/lib/calendar/testing/buildEntry';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { getVideoStillKey } from '@/lib/media/mediaCache';

import {
  countFailedImages,
  countSettledImages,
  createPosterImageLoader,
} from './posterImageLoader';
import { getRecapPeriod } from './recapPeriod';

const PHOTO = buildEntry({ localDate: '2027-03-01' });
const VIDEO = buildEntry({ localDate: '2027-03-02', mediaType: 'video' });
const YEAR_ENTRIES = buildEntries(getRecapPeriod('year', '2028-01-01', 1).dates);
const OFFLINE_ERROR = new AppError('unreachable', 'The network is offline');

/** The fake cache resolves each key to a URI that equals the key. */
function setUpLoader(entries: JournalEntry[]) {
  const loadUri = jest.fn(async (key: string) => key);
  const loader = createPosterImageLoader(loadUri, entries);
  const controller = new AbortController();
  return {
    controller,
    loadUri,
    loader,
    fetchImages: () => loader.fetchImages(controller.signal),
    getImage: ({ localDate }: JournalEntry) => loader.store.getState()[localDate],
  };
}

function loadOnlyPhoto(key: string) {
  return key === PHOTO.mediaKey ? Promise.resolve(key) : Promise.reject(OFFLINE_ERROR);
}

describe('createPosterImageLoader', () => {
  it('uses the full photo for a large tile', async () => {
    const { fetchImages, getImage } = setUpLoader([PHOTO]);

    await fetchImages();

    expect(getImage(PHOTO)).toEqual({ status: 'decoding', uri: PHOTO.mediaKey });
  });

  it('uses the thumbnail when the full photo is unavailable', async () => {
    const { fetchImages, getImage, loadUri } = setUpLoader([PHOTO]);
    loadUri.mockRejectedValueOnce(OFFLINE_ERROR);

    await fetchImages();

    expect(getImage(PHOTO)).toEqual({ status: 'decoding', uri: PHOTO.thumbKey });
  });

  it('uses a full-size frame of a video for a large tile', async () => {
    const { fetchImages, getImage } = setUpLoader([VIDEO]);

    await fetchImages();

    expect(getImage(VIDEO)).toEqual({ status: 'decoding', uri: getVideoStillKey(VIDEO.mediaKey) });
  });

  it('fetches the lead photo and 365 thumbnails for a full year', async () => {
    const { fetchImages, loadUri } = setUpLoader(YEAR_ENTRIES);

    await fetchImages();

    expect(loadUri.mock.calls.flat()).toEqual(
      YEAR_ENTRIES.map((entry, index) => (index === 0 ? entry.mediaKey : entry.thumbKey)),
    );
  });

  it('requests no further batch after an abort', async () => {
    const { controller, fetchImages, loadUri } = setUpLoader(YEAR_ENTRIES);

    const pendingFetch = fetchImages();
    controller.abort();
    await pendingFetch;

    expect(loadUri).toHaveBeenCalledTimes(50);
  });

  it('counts an image as settled only after it is drawn', async () => {
    const { fetchImages, loader } = setUpLoader([PHOTO, VIDEO]);
    await fetchImages();

    loader.setImage(PHOTO.localDate, { status: 'loaded', uri: PHOTO.mediaKey });

    expect(countSettledImages(loader.store.getState())).toBe(1);
  });

  it('fails only the image whose file is unavailable', async () => {
    const { fetchImages, loadUri, loader } = setUpLoader([VIDEO, PHOTO]);
    loadUri.mockImplementation(loadOnlyPhoto);

    await fetchImages();

    expect(countFailedImages(loader.store.getState())).toBe(1);
  });

  it('fetches only the failed images on a retry', async () => {
    const { fetchImages, loadUri } = setUpLoader([VIDEO, PHOTO]);
    loadUri.mockImplementation(loadOnlyPhoto);
    await fetchImages();
    loadUri.mockClear();

    await fetchImages();

    expect(loadUri.mock.calls).toEqual([[getVideoStillKey(VIDEO.mediaKey)], [VIDEO.thumbKey]]);
  });
});
