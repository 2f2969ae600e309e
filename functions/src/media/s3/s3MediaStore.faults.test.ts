import { randomBytes } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import type { LoopbackServer } from '../../../../dev/fakeMedia/loopbackServer';
import { openObjectDirectory } from '../../../../dev/fakeMedia/objectDirectory';
import { systemClock } from '../../core/systemClock';
import type { MediaStore } from '../mediaStore';
import { readObject } from '../readObject';
import { createS3MediaStore } from './s3MediaStore';
import { createFakeS3Config, startFakeS3Server } from './testing/fakeS3Server';
import { type Fault, startFaultProxy } from './testing/faultProxy';

const RETRY_POLICY = {
  idleTimeoutMs: 500,
  uploadTimeoutMs: 2_000,
  initialDelayMs: 5,
  retryWindowMs: 30_000,
};
const PHOTO = randomBytes(1_000);
/** Larger than one part. */
const ARCHIVE = randomBytes(9 * 1024 * 1024);

const directory = mkdtempSync(join(tmpdir(), 'fernday-s3-'));
const objects = openObjectDirectory(directory, systemClock);
const selectFault = jest.fn<Fault | undefined, [IncomingMessage]>();
let server: Awaited<ReturnType<typeof startFakeS3Server>>;
let proxy: LoopbackServer;
let store: MediaStore;

beforeEach(async () => {
  selectFault.mockReset();
  await objects.replaceObject('photo.jpg', Readable.from(PHOTO));
  server = await startFakeS3Server(objects);
  proxy = await startFaultProxy(server.baseUrl, selectFault);
  store = createS3MediaStore(createFakeS3Config(proxy.baseUrl), RETRY_POLICY);
});

afterEach(async () => {
  await Promise.all([proxy.stop(), server.stop()]);
  await rm(directory, { recursive: true });
});

/** Applies `fault` to the first `faultCount` requests whose method and URL match `pattern`. */
function injectFault(fault: Fault, pattern = /./, faultCount = 1): void {
  let matchCount = 0;
  selectFault.mockImplementation(({ method, url }) =>
    pattern.test(`${method} ${url}`) && ++matchCount <= faultCount ? fault : undefined,
  );
}

const putArchive = () => store.putStream('archive.zip', Readable.from(ARCHIVE), 'application/zip');

it.each<Fault>(['reset', 'stall', 'status-503', 'stalled-body', 'truncated-body'])(
  'reads the whole object after the fault %s',
  async fault => {
    injectFault(fault);

    expect(await readObject(store, 'photo.jpg')).toEqual(PHOTO);
  },
);

it('reads an object after six consecutive failures', async () => {
  injectFault('status-503', /^GET/, 6);

  expect(await readObject(store, 'photo.jpg')).toEqual(PHOTO);
});

it('reports a missing key after a reset', async () => {
  injectFault('reset');

  expect(await readObject(store, 'missing.jpg')).toBeNull();
});

it('removes an object after a reset', async () => {
  injectFault('reset');

  await store.remove('photo.jpg');

  expect(objects.findObject('photo.jpg')).toBeNull();
});

it.each<[Fault, RegExp]>([
  ['reset', /^POST.*uploads/],
  ['reset', /partNumber=1/],
  ['lost-response', /partNumber=1/],
  ['status-503', /partNumber=2/],
  ['stall', /partNumber=2/],
  ['lost-response', /^POST.*uploadId/],
  ['truncated-body', /^POST.*uploadId/],
])('stores the whole stream after the fault %s on %s', async (fault, pattern) => {
  injectFault(fault, pattern);

  await putArchive();

  expect(ARCHIVE.equals(await readFile(objects.getPath('archive.zip')))).toBe(true);
});

describe('after retryWindowMs', () => {
  beforeEach(() => {
    store = createS3MediaStore(createFakeS3Config(proxy.baseUrl), {
      ...RETRY_POLICY,
      retryWindowMs: 0,
    });
  });

  it.each<[Fault, string]>([
    ['status-503', 'Status 503'],
    ['stall', 'Timed out after 500 ms'],
  ])('rejects with the cause of a persistent %s', async (fault, expectedMessage) => {
    injectFault(fault, /^GET/, Infinity);

    await expect(readObject(store, 'photo.jpg')).rejects.toThrow(expectedMessage);
  });

  it('aborts an upload whose part fails', async () => {
    injectFault('status-503', /partNumber=2/, Infinity);

    await expect(putArchive()).rejects.toThrow('Status 503');
    expect(server.countOpenUploads()).toBe(0);
  });

  it('reports the failed part when the abort also fails', async () => {
    injectFault('status-503', /uploadId/, Infinity);

    await expect(putArchive()).rejects.toThrow('partNumber=1');
  });
});
