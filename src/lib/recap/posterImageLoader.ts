import type { LocalDate } from '@fernday/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFullImageKey } from '@/lib/media/mediaCache';

import type { PosterEntry } from './buildRecap';

/** The keys of a batch share one request for URLs. An abort takes effect between batches. */
const BATCH_SIZE = 50;

/** Up to this many entries, every tile is larger than a thumbnail. Above it, only the lead is. */
const MAX_FULL_PHOTO_COUNT = 12;

type PosterImage =
  /** The file is on the phone, and its `Image` has not drawn it yet. */
  { status: 'decoding'; uri: string } | { status: 'loaded'; uri: string } | { status: 'failed' };

/** A date has no value until the first fetch of its file ends. */
type PosterImages = Record<LocalDate, PosterImage | undefined>;

export interface PosterImageLoader {
  id: string;
  imageCount: number;
  /** Each tile subscribes to its own date, so one image does not re-render the other 365. */
  store: StoreApi<PosterImages>;
  /** Fetches the files that are missing or have failed. Resolves with the number of failed images. */
  fetchImages(signal: AbortSignal): Promise<number>;
  setImage(localDate: LocalDate, image: PosterImage): void;
}

/** The first of `entries` is the lead. */
export function createPosterImageLoader(
  loadUri: (mediaKey: string) => Promise<string>,
  entries: readonly PosterEntry[],
): PosterImageLoader {
  const store = createStore<PosterImages>(() => ({}));

  function setImage(localDate: LocalDate, image: PosterImage): void {
    store.setState({ [localDate]: image });
  }

  /** A large tile uses the full photo or video frame when it is available. */
  function loadTileUri(entry: PosterEntry): Promise<string> {
    const isLarge = entry === entries[0] || entries.length <= MAX_FULL_PHOTO_COUNT;
    return isLarge
      ? loadUri(getFullImageKey(entry)).catch(() => loadUri(entry.thumbKey))
      : loadUri(entry.thumbKey);
  }

  async function fetchImage(entry: PosterEntry, signal: AbortSignal): Promise<void> {
    const uri = await loadTileUri(entry).catch(() => null);
    if (!signal.aborted) {
      setImage(entry.localDate, uri === null ? { status: 'failed' } : { status: 'decoding', uri });
    }
  }

  async function fetchImages(signal: AbortSignal): Promise<number> {
    const missingEntries = entries.filter(({ localDate }) => {
      const image = store.getState()[localDate];
      return image === undefined || image.status === 'failed';
    });
    for (const batch of chunk(missingEntries, BATCH_SIZE)) {
      if (signal.aborted) {
        break;
      }
      await Promise.all(batch.map(entry => fetchImage(entry, signal)));
    }
    return countFailedImages(store.getState());
  }

  return { id: createUuid(), imageCount: entries.length, store, fetchImages, setImage };
}

export function countFailedImages(images: PosterImages): number {
  return Object.values(images).filter(image => image?.status === 'failed').length;
}

/** Counts the images that have been drawn or have failed. */
export function countSettledImages(images: PosterImages): number {
  return Object.values(images).filter(image => image && image.status !== 'decoding').length;
}
