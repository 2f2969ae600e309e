import { chunk } from 'es-toolkit/array/chunk';

import type { Clock } from '@/platform/clock';
import type { FileSystem } from '@/platform/fileSystem';
import type { MediaProcessor } from '@/platform/mediaProcessor';
import type { ZipArchive } from '@/platform/zipArchive';

/** Keeps a task that validates entries, or converts their dates, short on Hermes. */
const ENTRIES_PER_TASK = 40;

export interface ReaderServices {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  fileSystem: Pick<
    FileSystem,
    'getByteCount' | 'getFreeByteCount' | 'moveFile' | 'readByteRange' | 'readText' | 'removePath'
  >;
  mediaProcessor: Pick<MediaProcessor, 'getVideoMetadata'>;
  zipArchive: Pick<ZipArchive, 'extractEntries' | 'listEntries'>;
}

export interface ReadOptions {
  /** The phone's zone, for a source that has none. */
  timeZone: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1, and never decreases. */
  onProgress(fraction: number): void;
}

export interface ReadContext extends ReadOptions {
  services: ReaderServices;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The import step was aborted through its signal');
  }
}

/** Returns a context whose progress fills one of `stepCount` equal parts of that of `context`. */
export function getStepContext(
  context: ReadContext,
  stepIndex: number,
  stepCount: number,
): ReadContext {
  return {
    ...context,
    onProgress: fraction => context.onProgress((stepIndex + fraction) / stepCount),
  };
}

/** Converts each chunk of `items` in a task of its own, and reports the progress. */
export async function flatMapChunks<Item, Result>(
  { services, signal, onProgress }: ReadContext,
  items: readonly Item[],
  chunkSize: number,
  convertChunk: (chunkItems: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const chunks = chunk(items, chunkSize);
  const results: Result[] = [];
  for (const [index, chunkItems] of chunks.entries()) {
    results.push(...(await convertChunk(chunkItems)));
    await services.clock.yieldToEventLoop();
    assertNotAborted(signal);
    onProgress((index + 1) / chunks.length);
  }
  return results;
}

/** Applies `flatMap` to the entries of a manifest, over several tasks. */
export function flatMapEntries<Entry, Result>(
  context: ReadContext,
  entries: readonly Entry[],
  convertEntry: (entry: Entry) => Result | Result[],
): Promise<Result[]> {
  return flatMapChunks(context, entries, ENTRIES_PER_TASK, chunkEntries =>
    chunkEntries.flatMap(convertEntry),
  );
}

/** Converts `items` in turn, giving each an equal part of the progress. */
export async function flatMapSteps<Item, Result>(
  context: ReadContext,
  items: readonly Item[],
  convertItem: (stepContext: ReadContext, item: Item) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (const [index, item] of items.entries()) {
    results.push(await convertItem(getStepContext(context, index, items.length), item));
  }
  return results.flat();
}
