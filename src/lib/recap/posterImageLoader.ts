import type { LocalDate } from '@fernday/domain';
import { chunk } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JournalEntry } from '@/lib/journal/journalTypes';
import type { MediaCache } from '@/lib/media/mediaCache';

import { isCollage } from './posterLayout';

/** Keys requested together share one call for URLs, and an abandoned poster stops after a batch. */
const BATCH_SIZE = 50;

type PosterImage =
  /** The file is on the phone, and its `Image` has not drawn it yet. */
  { status: 'decoding'; uri: string } | { status: 'loaded'; uri: string } | { status: 'failed' };

/** A date has no value while its file is being fetched. */
type PosterImages = Record<LocalDate, PosterImage | undefined>;

export interface PosterImageLoader {
  imageCount: number;
  /** Each tile subscribes to its own date, so one image does not re-render the other 365. */
  store: StoreApi<PosterImages>;
  /** Fetches the files that are missing or have failed. Never rejects. */
  fetchImages(signal: AbortSignal): Promise<void>;
  setImage(localDate: LocalDate, image: PosterImage): void;
}

export function createPosterImageLoader(
  mediaCache: Pick<MediaCache, 'getUri'>,
  entries: readonly JournalEntry[],
): PosterImageLoader {
  const store = createStore<PosterImages>(() => ({}));

  function setImage(localDate: LocalDate, image: PosterImage | undefined): void {
    store.setState({ [localDate]: image });
  }

  /** A collage tile is larger than a thumbnail, so it uses the full photo when it is available. */
  function getUri({ mediaType, mediaKey, thumbKey }: JournalEntry): Promise<string> {
    return mediaType === 'photo' && isCollage(entries.length)
      ? mediaCache.getUri(mediaKey).catch(() => mediaCache.getUri(thumbKey))
      : mediaCache.getUri(thumbKey);
  }

  async function fetchImage(entry: JournalEntry, signal: AbortSignal): Promise<void> {
    const uri = await getUri(entry).catch(() => null);
    if (!signal.aborted) {
      setImage(entry.localDate, uri === null ? { status: 'failed' } : { status: 'decoding', uri });
    }
  }

  async function fetchImages(signal: AbortSignal): Promise<void> {
    const missingEntries = entries.filter(({ localDate }) => {
      const image = store.getState()[localDate];
      return image === undefined || image.status === 'failed';
    });
    store.setState(Object.fromEntries(missingEntries.map(entry => [entry.localDate, undefined])));
    for (const batch of chunk(missingEntries, BATCH_SIZE)) {
      if (signal.aborted) {
        return;
      }
      await Promise.all(batch.map(entry => fetchImage(entry, signal)));
    }
  }

  return { imageCount: entries.length, store, fetchImages, setImage };
}

export function countFailedImages(images: PosterImages): number {
  return Object.values(images).filter(image => image?.status === 'failed').length;
}

/** Counts the images that have been drawn or have failed. */
export function countSettledImages(images: PosterImages): number {
  return Object.values(images).filter(image => image && image.status !== 'decoding').length;
}
