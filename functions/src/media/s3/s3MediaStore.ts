import { Readable } from 'node:stream';

import { z } from 'zod';

import type { ListOptions, MediaStore, StoredObject } from '../mediaStore';
import { uploadStream } from './multipartUpload';
import { createS3Client, parseXmlBody, type S3Client, type S3Config } from './s3Client';
import type { RetryPolicy } from './sendWithRetries';

const MAX_PAGE_SIZE = 1_000;

const listingSchema = z.object({
  ListBucketResult: z.object({
    NextContinuationToken: z.string().optional(),
    Contents: z
      .array(z.object({ Key: z.string(), Size: z.coerce.number(), LastModified: z.coerce.date() }))
      .default([]),
  }),
});

async function* listPages(
  client: S3Client,
  prefix: string,
  { pageSize = MAX_PAGE_SIZE }: ListOptions = {},
): AsyncGenerator<StoredObject[]> {
  let cursor: Record<string, string> | null = {};
  while (cursor) {
    const query = { 'list-type': '2', 'max-keys': String(pageSize), prefix };
    const response = await client.send({ method: 'GET', key: '', query: { ...query, ...cursor } });
    const { ListBucketResult: listing } = parseXmlBody(listingSchema, response);
    if (listing.Contents.length > 0) {
      yield listing.Contents.map(object => ({
        key: object.Key,
        byteCount: object.Size,
        modifiedAt: object.LastModified.getTime(),
      }));
    }
    const token = listing.NextContinuationToken;
    cursor = token ? { 'continuation-token': token } : null;
  }
}

/** A media store on any server that implements the S3 protocol with path-style URLs. */
export function createS3MediaStore(config: S3Config, retryPolicy?: RetryPolicy): MediaStore {
  const client = createS3Client(config, retryPolicy);

  return {
    async createUploadUrl(key, { byteCount, contentType, ttlMs }) {
      const headers = { 'content-type': contentType, 'if-none-match': '*' };
      // HTTP clients set Content-Length themselves, so it is signed but not returned.
      const signedHeaders = { ...headers, 'content-length': String(byteCount) };
      const url = await client.signUrl({ method: 'PUT', key, headers: signedHeaders }, ttlMs);
      return { url, headers };
    },

    getUrl: (key, ttlMs) => client.signUrl({ method: 'GET', key }, ttlMs),

    async put(key, body, contentType) {
      await client.send({ method: 'PUT', key, headers: { 'content-type': contentType }, body });
    },

    putStream: (key, content, contentType) => uploadStream(client, key, content, contentType),

    async getStream(key) {
      const response = await client.sendIfExists({ method: 'GET', key });
      return response && Readable.from(response.body);
    },

    async getByteCount(key) {
      const response = await client.sendIfExists({ method: 'HEAD', key });
      return response && Number(response.headers.get('content-length'));
    },

    async remove(key) {
      await client.sendIfExists({ method: 'DELETE', key });
    },

    listPages: (prefix, options) => listPages(client, prefix, options),
  };
}
