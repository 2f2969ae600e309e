import { SECOND_MS } from '@fernday/domain';

import type { createFakeJournalServices } from '@/testing/fakeJournalServices';

export const TICK_MS = 20;

const THUMBNAIL_BYTE_COUNT = 25_000;
/** JPEGs of 1,536 × 2,048 px, from a plain to a highly detailed scene. */
const PHOTO_BYTE_COUNTS = [650_000, 400_000, 1_300_000, 800_000, 1_000_000];

/** Delays each request by `latencyMs`, and divides `bitsPerSecond` among the active downloads. */
export function throttleDownloads(
  { clock, fileTransfer, repositories }: ReturnType<typeof createFakeJournalServices>,
  { bitsPerSecond, latencyMs }: { bitsPerSecond: number; latencyMs: number },
): void {
  const bytesPerTick = (bitsPerSecond / 8) * (TICK_MS / SECOND_MS);
  const { getUrl } = repositories.media;
  const { downloadFile } = fileTransfer;
  let activeCount = 0;
  let photoCount = 0;

  const waitForDelay = (delayMs: number) =>
    new Promise<void>(resolve => clock.setTimer(resolve, delayMs));

  async function transferBytes(byteCount: number): Promise<void> {
    activeCount += 1;
    for (let sentCount = 0; sentCount < byteCount; sentCount += bytesPerTick / activeCount) {
      await waitForDelay(TICK_MS);
    }
    activeCount -= 1;
  }

  jest.spyOn(repositories.media, 'getUrl').mockImplementation(async (key, ttlMs) => {
    await waitForDelay(latencyMs);
    return getUrl(key, ttlMs);
  });
  jest.spyOn(fileTransfer, 'downloadFile').mockImplementation(async request => {
    await waitForDelay(latencyMs);
    await transferBytes(
      request.url.endsWith('.thumb.jpg')
        ? THUMBNAIL_BYTE_COUNT
        : PHOTO_BYTE_COUNTS[photoCount++ % PHOTO_BYTE_COUNTS.length]!,
    );
    return downloadFile(request);
  });
}
