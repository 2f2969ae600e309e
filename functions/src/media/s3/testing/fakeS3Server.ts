import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { startLoopbackServer } from '../../../../../dev/fakeMedia/loopbackServer';
import { type ObjectDirectory, STREAM_OPTIONS } from '../../../../../dev/fakeMedia/objectDirectory';
import type { S3Config } from '../s3Client';

interface S3Exchange {
  key: string;
  query: URLSearchParams;
  request: IncomingMessage;
  response: ServerResponse;
}

export function createFakeS3Config(endpoint: string): S3Config {
  return { endpoint, bucket: 'media', region: 'local', accessKeyId: 'id', secretAccessKey: 'key' };
}

/** Serves the object and multipart requests of the S3 protocol. It checks no signature. */
export async function startFakeS3Server(objects: ObjectDirectory) {
  const partKeysByUploadId = new Map<string, string[]>();
  const openObject = (key: string) => createReadStream(objects.getPath(key), STREAM_OPTIONS);
  const removeObject = (key: string) => rm(objects.getPath(key), { force: true });

  async function handleObjectRequest({ key, request, response }: S3Exchange): Promise<void> {
    const object = objects.findObject(key);
    if (request.method === 'POST') {
      const uploadId = randomUUID();
      partKeysByUploadId.set(uploadId, []);
      response.end(
        `<InitiateMultipartUploadResult><UploadId>${uploadId}</UploadId></InitiateMultipartUploadResult>`,
      );
    } else if (request.method === 'PUT') {
      await objects.replaceObject(key, request);
      response.end();
    } else if (request.method === 'DELETE') {
      await removeObject(key);
      response.writeHead(204).end();
    } else if (object) {
      await pipeline(
        openObject(key),
        response.writeHead(200, { 'content-length': object.byteCount }),
      );
    } else {
      response.writeHead(404).end();
    }
  }

  async function handleUploadRequest({ key, query, request, response }: S3Exchange): Promise<void> {
    const uploadId = String(query.get('uploadId'));
    const partKeys = partKeysByUploadId.get(uploadId);
    if (!partKeys) {
      response.writeHead(404).end();
    } else if (request.method === 'PUT') {
      const partIndex = Number(query.get('partNumber')) - 1;
      const partKey = `parts/${uploadId}/${partIndex}`;
      await objects.replaceObject(partKey, request);
      partKeys[partIndex] = partKey;
      response.writeHead(200, { etag: `"${partIndex}"` }).end();
    } else {
      if (request.method === 'POST') {
        await objects.replaceObject(key, Readable.from(partKeys).flatMap(openObject));
      }
      partKeysByUploadId.delete(uploadId);
      await Promise.all(partKeys.map(removeObject));
      response.end(
        `<CompleteMultipartUploadResult><Key>${key}</Key></CompleteMultipartUploadResult>`,
      );
    }
  }

  const server = await startLoopbackServer((request, response) => {
    const { pathname, searchParams: query } = new URL(String(request.url), 'http://localhost');
    const exchange = {
      key: decodeURIComponent(pathname.replace('/media/', '')),
      query,
      request,
      response,
    };
    return query.has('uploadId') ? handleUploadRequest(exchange) : handleObjectRequest(exchange);
  });
  return { ...server, countOpenUploads: () => partKeysByUploadId.size };
}
