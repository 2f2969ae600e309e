import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { HOUR_MS, MINUTE_MS, type SignedUpload } from '@fernday/domain';

import type { ListOptions, MediaStore } from '../mediaStore';
import { readObject } from '../readObject';
import { removeObjectsByPrefix } from '../removeObjects';

const MEBIBYTE = 1024 * 1024;
const CONTENT = Buffer.from('0123456789');
const CONSTRAINTS = { byteCount: CONTENT.length, contentType: 'image/jpeg', ttlMs: MINUTE_MS };

async function sendUpload({ url, headers }: SignedUpload, body = CONTENT): Promise<number> {
  const response = await fetch(url, { method: 'PUT', headers, body });
  return response.status;
}

/** Calls `signUrl` with the system time set an hour back, which yields an expired signature. */
async function createExpiredSignature<Result>(signUrl: () => Promise<Result>): Promise<Result> {
  jest.useFakeTimers({ now: Date.now() - HOUR_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  try {
    return await signUrl();
  } finally {
    jest.useRealTimers();
  }
}

/** Defines the tests that every `MediaStore` passes. They write only under `contract-test/`. */
export function testMediaStoreContract(store: MediaStore): void {
  const prefix = `contract-test/${randomUUID()}/`;
  const key = `${prefix}photo.jpg`;

  const putObject = (name: string) => store.put(prefix + name, CONTENT, 'image/jpeg');

  async function listNames(namePrefix: string, options?: ListOptions): Promise<string[][]> {
    const pages = [];
    for await (const objects of store.listPages(prefix + namePrefix, options)) {
      pages.push(objects.map(object => object.key.slice(prefix.length)));
    }
    return pages;
  }

  afterEach(() => removeObjectsByPrefix(store, prefix));

  describe('objects', () => {
    it('reads back what was put', async () => {
      await putObject('photo.jpg');

      expect(await store.getByteCount(key)).toBe(CONTENT.length);
      expect(await readObject(store, key)).toEqual(CONTENT);
    });

    it('reports a missing key', async () => {
      expect(await store.getByteCount(key)).toBeNull();
      expect(await readObject(store, key)).toBeNull();
    });

    it('removes an object', async () => {
      await putObject('photo.jpg');

      await store.remove(key);

      expect(await store.getByteCount(key)).toBeNull();
    });

    it('accepts the removal of a missing key', async () => {
      await expect(store.remove(key)).resolves.toBeUndefined();
    });
  });

  describe('putStream', () => {
    it.each([10, 8 * MEBIBYTE, 17 * MEBIBYTE])('stores a stream of %d bytes', async byteCount => {
      const content = randomBytes(byteCount);
      const stream = Readable.from([content.subarray(0, 3), content.subarray(3)]);

      const result = await store.putStream(key, stream, 'application/zip');

      expect(result).toEqual({ byteCount });
      expect((await readObject(store, key))?.equals(content)).toBe(true);
    });

    it('stores nothing when the stream fails halfway', async () => {
      async function* readFailingSource() {
        yield randomBytes(9 * MEBIBYTE);
        throw new Error('Source failed');
      }

      const upload = store.putStream(key, Readable.from(readFailingSource()), 'application/zip');

      await expect(upload).rejects.toThrow('Source failed');
      expect(await store.getByteCount(key)).toBeNull();
    });

    it('rejects when the stream fails before it is read', async () => {
      const stream = new Readable({ read() {} });

      const upload = store.putStream(key, stream, 'application/zip');
      stream.destroy(new Error('Source failed'));

      await expect(upload).rejects.toThrow('Source failed');
    });
  });

  describe('listPages', () => {
    it('yields the keys under a prefix in ordered pages', async () => {
      await Promise.all(['a/3.jpg', 'a/1.jpg', 'a/2.jpg', 'ab/1.jpg'].map(putObject));

      expect(await listNames('a/', { pageSize: 2 })).toEqual([['a/1.jpg', 'a/2.jpg'], ['a/3.jpg']]);
    });

    it('yields no page for an unused prefix', async () => {
      expect(await listNames('')).toEqual([]);
    });

    it('reports the size and upload time', async () => {
      await putObject('photo.jpg');

      const { value: objects } = await store.listPages(prefix)[Symbol.asyncIterator]().next();

      expect(objects[0].byteCount).toBe(CONTENT.length);
      expect(Math.abs(objects[0].modifiedAt - Date.now())).toBeLessThan(5 * MINUTE_MS);
    });
  });

  describe('upload URL', () => {
    it('stores the declared content', async () => {
      expect(await sendUpload(await store.createUploadUrl(key, CONSTRAINTS))).toBe(200);
      expect(await readObject(store, key)).toEqual(CONTENT);
    });

    it.each([9, 11])('refuses %d bytes when 10 were declared', async byteCount => {
      const upload = await store.createUploadUrl(key, CONSTRAINTS);

      expect(await sendUpload(upload, Buffer.alloc(byteCount))).toBe(403);
    });

    it('refuses another content type', async () => {
      const { url, headers } = await store.createUploadUrl(key, CONSTRAINTS);
      const htmlHeaders = { ...headers, 'content-type': 'text/html' };

      expect(await sendUpload({ url, headers: htmlHeaders })).toBe(403);
    });

    it('refuses another key', async () => {
      const { url, headers } = await store.createUploadUrl(key, CONSTRAINTS);

      expect(await sendUpload({ url: url.replace('photo.jpg', 'other.jpg'), headers })).toBe(403);
    });

    it('does not replace an existing object', async () => {
      await putObject('photo.jpg');
      const upload = await store.createUploadUrl(key, CONSTRAINTS);

      expect(await sendUpload(upload, Buffer.alloc(CONTENT.length))).toBe(412);
      expect(await readObject(store, key)).toEqual(CONTENT);
    });

    it('refuses a request without If-None-Match', async () => {
      const { url } = await store.createUploadUrl(key, CONSTRAINTS);

      expect(await sendUpload({ url, headers: { 'content-type': 'image/jpeg' } })).toBe(403);
    });

    it('expires', async () => {
      const upload = await createExpiredSignature(() => store.createUploadUrl(key, CONSTRAINTS));

      expect(await sendUpload(upload)).toBe(403);
    });
  });

  describe('read URL', () => {
    beforeEach(() => putObject('photo.jpg'));

    it('serves the content with its type', async () => {
      const response = await fetch(await store.getUrl(key, MINUTE_MS));

      expect(response.headers.get('content-type')).toBe('image/jpeg');
      expect(await response.text()).toBe('0123456789');
    });

    it('serves a byte range', async () => {
      const url = await store.getUrl(key, MINUTE_MS);

      const response = await fetch(url, { headers: { range: 'bytes=2-4' } });

      expect(response.status).toBe(206);
      expect(await response.text()).toBe('234');
    });

    it('responds with 404 after the object is removed', async () => {
      const url = await store.getUrl(key, MINUTE_MS);

      await store.remove(key);

      expect((await fetch(url)).status).toBe(404);
    });

    it('refuses a request without the signature', async () => {
      const url = await store.getUrl(key, MINUTE_MS);

      expect((await fetch(url.replace(/\?.*/, ''))).status).toBe(403);
    });

    it('does not allow an upload', async () => {
      expect(await sendUpload({ url: await store.getUrl(key, MINUTE_MS), headers: {} })).toBe(403);
    });

    it('expires', async () => {
      const url = await createExpiredSignature(() => store.getUrl(key, MINUTE_MS));

      expect((await fetch(url)).status).toBe(403);
    });
  });
}
