import { createReadStream } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { EXPORT_CONTENT_TYPE, getMediaContentType } from '@fernday/domain';

import type { Clock } from '../../functions/src/dependencies';
import { EMULATOR_HOST } from '../emulators/ports';
import { type LoopbackServer, startLoopbackServer } from './loopbackServer';
import { type ObjectDirectory, openObjectDirectory } from './objectDirectory';
import { computeSignature } from './signatures';

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, PUT'],
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Expose-Headers', '*'],
]);

interface ObjectRequest {
  objects: ObjectDirectory;
  key: string;
  request: IncomingMessage;
  response: ServerResponse;
}

/** Returns the key of `request`, or null when its signature is incorrect or expired. */
function getAuthorizedKey(
  { url, method = '', headers }: IncomingMessage,
  now: Date,
): string | null {
  const { pathname, searchParams } = new URL(`http://${EMULATOR_HOST}${url}`);
  const key = decodeURIComponent(pathname.slice(1));
  const expiresAt = Number(searchParams.get('expiresAt'));
  const signature = computeSignature({ method, key, expiresAt, headers });
  return searchParams.get('signature') === signature && now.getTime() < expiresAt ? key : null;
}

async function receiveObject({ objects, key, request, response }: ObjectRequest): Promise<void> {
  try {
    await objects.createObject(key, request);
    response.writeHead(200).end();
  } catch (error) {
    response.writeHead((error as NodeJS.ErrnoException).code === 'EEXIST' ? 412 : 500).end();
  }
}

async function sendObject({ objects, key, request, response }: ObjectRequest): Promise<void> {
  const object = objects.findObject(key);
  if (!object) {
    response.writeHead(404).end();
    return;
  }
  const range = /^bytes=(\d+)-(\d+)?$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] ?? Infinity), object.byteCount - 1);
  if (start > end) {
    response.writeHead(range ? 416 : 200).end();
    return;
  }
  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Length': end - start + 1,
    'Content-Type': key.endsWith('.zip') ? EXPORT_CONTENT_TYPE : getMediaContentType(key),
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${object.byteCount}` }),
  });
  await pipeline(createReadStream(objects.getPath(key), { start, end }), response);
}

/** Serves the signed URLs of `createFakeMediaStore` on loopback. `port` defaults to a free port. */
export async function startFakeMediaServer(options: {
  directory: string;
  clock: Clock;
  port?: number;
}): Promise<LoopbackServer> {
  const { directory, clock, port } = options;
  const objects = openObjectDirectory(directory, clock);

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeaders(CORS_HEADERS);
    const key = getAuthorizedKey(request, clock.now());
    if (key === null) {
      response.writeHead(request.method === 'OPTIONS' ? 204 : 403).end();
    } else if (request.method === 'PUT') {
      await receiveObject({ objects, key, request, response });
    } else {
      await sendObject({ objects, key, request, response });
    }
  }

  return startLoopbackServer(handleRequest, port);
}
