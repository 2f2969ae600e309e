import type { Readable } from 'node:stream';

import type { SignedUpload } from '@fernday/domain';

export interface StoredObject {
  key: string;
  byteCount: number;
  /** The time of the upload, in epoch milliseconds. */
  modifiedAt: number;
}

interface UploadConstraints {
  byteCount: number;
  contentType: string;
  ttlMs: number;
}

export interface ListOptions {
  pageSize?: number;
}

/** Object storage. It authorizes nothing: callers decide who receives a signed URL. */
export interface MediaStore {
  /** Signs a PUT request that must match `constraints` and that cannot replace an existing object. */
  createUploadUrl(key: string, constraints: UploadConstraints): Promise<SignedUpload>;
  /** Signs a GET request. It does not check that `key` exists. */
  getUrl(key: string, ttlMs: number): Promise<string>;
  /** Creates or replaces an object. */
  put(key: string, content: Buffer, contentType: string): Promise<void>;
  /** Stores content of any size in constant memory. If `content` fails, nothing is stored. */
  putStream(key: string, content: Readable, contentType: string): Promise<{ byteCount: number }>;
  /** Resolves with null when `key` does not exist. It may hold the whole object in memory. */
  getStream(key: string): Promise<Readable | null>;
  /** Resolves with null when `key` does not exist. */
  getByteCount(key: string): Promise<number | null>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
  /** Yields non-empty pages in key order. Objects may be removed during the iteration. */
  listPages(prefix: string, options?: ListOptions): AsyncIterable<StoredObject[]>;
}
