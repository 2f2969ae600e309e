import type { FileSystem } from '@/platform/fileSystem';

/** On iOS, blob-util ignores a failed write, so a download to a full disk succeeds in part. */
export async function assertDownloadComplete(
  fileSystem: FileSystem,
  path: string,
  responseHeaders: Record<string, string> = {},
): Promise<void> {
  const expectedByteCount = Number(responseHeaders['Content-Length'] ?? 0);
  const byteCount = (await fileSystem.getByteCount(path)) ?? 0;
  if (byteCount < expectedByteCount) {
    throw new Error(`Expected ${expectedByteCount} bytes at "${path}", found ${byteCount}`);
  }
}
