import type { TestBackend } from '../../testing/testBackend';

/** Uploads `key` through a signed URL, as a phone does. */
export async function uploadMedia(
  backend: TestBackend,
  userId: string,
  key: string,
): Promise<void> {
  const body = Buffer.from(key);
  const files = [{ key, byteCount: body.length }];
  const { uploads } = await backend.invokeCallable('createUploadUrls', userId, { files });
  for (const { url, headers } of uploads) {
    expect((await fetch(url, { method: 'PUT', headers, body })).status).toBe(200);
  }
}
