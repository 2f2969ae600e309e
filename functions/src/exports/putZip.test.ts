import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { putZip } from './putZip';

const ENTRY_BYTE_COUNT = 1_000_000;
const ENTRY_COUNT = 30;

it('reads entries no faster than the store accepts them', async () => {
  let generatedByteCount = 0;
  let maxBufferedByteCount = 0;

  async function* generateEntries() {
    for (let index = 0; index < ENTRY_COUNT; index++) {
      generatedByteCount += ENTRY_BYTE_COUNT;
      yield {
        path: `${index}.jpg`,
        content: Buffer.alloc(ENTRY_BYTE_COUNT),
        wallClockTime: new Date(0),
      };
    }
  }

  async function putStream(_key: string, content: Readable) {
    let byteCount = 0;
    for await (const chunk of content) {
      await setImmediate();
      maxBufferedByteCount = Math.max(maxBufferedByteCount, generatedByteCount - byteCount);
      byteCount += chunk.length;
    }
    return { byteCount };
  }

  const { byteCount } = await putZip({ putStream }, 'archive.zip', generateEntries());

  expect(byteCount).toBeGreaterThan(ENTRY_COUNT * ENTRY_BYTE_COUNT);
  expect(maxBufferedByteCount).toBeLessThanOrEqual(5 * ENTRY_BYTE_COUNT);
});
