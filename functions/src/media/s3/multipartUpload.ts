import type { Readable } from 'node:stream';

import { XMLBuilder } from 'fast-xml-parser';
import { z } from 'zod';

import { parseXmlBody, type S3Client } from './s3Client';

/** The protocol allows 10,000 parts of at least 5 MiB, so this size allows objects up to 78 GiB. */
const PART_BYTE_COUNT = 8 * 1024 * 1024;

const initiationSchema = z.object({
  InitiateMultipartUploadResult: z.object({ UploadId: z.string() }),
});

/** A completion that fails can still have status 200, with an `Error` element instead of this one. */
const completionSchema = z.object({ CompleteMultipartUploadResult: z.object({}) });

/**
 * Splits `content` into parts of equal size, as some servers require, and a final shorter part.
 * All parts share one buffer, so each must be consumed before the next is requested.
 */
async function* readParts(content: Readable): AsyncGenerator<Buffer> {
  const part = Buffer.allocUnsafe(PART_BYTE_COUNT);
  let partOffset = 0;
  for await (const chunk of content as AsyncIterable<Buffer>) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      if (partOffset === PART_BYTE_COUNT) {
        yield part;
        partOffset = 0;
      }
      const copiedByteCount = chunk.copy(part, partOffset, chunkOffset);
      partOffset += copiedByteCount;
      chunkOffset += copiedByteCount;
    }
  }
  yield part.subarray(0, partOffset);
}

async function uploadParts(
  client: S3Client,
  { key, uploadId }: { key: string; uploadId: string },
  content: Readable,
): Promise<{ byteCount: number }> {
  const parts = [];
  let byteCount = 0;
  for await (const part of readParts(content)) {
    const partNumber: string = String(parts.length + 1);
    const query = { partNumber, uploadId };
    const { headers } = await client.send({ method: 'PUT', key, query, body: part });
    parts.push({ PartNumber: partNumber, ETag: headers.get('etag') });
    byteCount += part.length;
  }

  const body = new XMLBuilder().build({ CompleteMultipartUpload: { Part: parts } });
  const completion = await client.sendIfExists({ method: 'POST', key, query: { uploadId }, body });
  if (completion) {
    parseXmlBody(completionSchema, completion);
  } else {
    // `uploadId` no longer exists when an attempt whose response was lost has completed the upload.
    await client.send({ method: 'HEAD', key });
  }
  return { byteCount };
}

export async function uploadStream(
  client: S3Client,
  key: string,
  content: Readable,
  contentType: string,
): Promise<{ byteCount: number }> {
  // Without a listener, an error that `content` emits before it is read is an uncaught exception.
  // `readParts` throws the same error.
  content.on('error', () => {});

  const initiation = await client.send({
    method: 'POST',
    key,
    query: { uploads: '' },
    headers: { 'content-type': contentType },
  });
  const { InitiateMultipartUploadResult } = parseXmlBody(initiationSchema, initiation);
  const uploadId = InitiateMultipartUploadResult.UploadId;
  try {
    return await uploadParts(client, { key, uploadId }, content);
  } catch (error) {
    await client.sendIfExists({ method: 'DELETE', key, query: { uploadId } }).catch(abortError => {
      throw new AggregateError([error, abortError], `${error}. Upload ${uploadId} was not aborted`);
    });
    throw error;
  }
}
