import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { pipeline } from 'node:stream/promises';

import {
  type LoopbackServer,
  startLoopbackServer,
} from '../../../../../dev/fakeMedia/loopbackServer';

/** The first three faults replace the request. The others apply after the target has handled it. */
export type Fault =
  'reset' | 'stall' | 'status-503' | 'lost-response' | 'stalled-body' | 'truncated-body';

async function forwardRequest(targetUrl: string, request: IncomingMessage) {
  const { method, headers, url } = request;
  const targetRequest = createRequest(targetUrl + url, { method, headers });
  const [[targetResponse]] = await Promise.all([
    once(targetRequest, 'response'),
    pipeline(request, targetRequest),
  ]);
  const body = Buffer.concat(await targetResponse.toArray());
  return { status: targetResponse.statusCode, headers: targetResponse.headers, body };
}

/** Forwards each request to `targetUrl`, with the fault that `selectFault` returns for it. */
export function startFaultProxy(
  targetUrl: string,
  selectFault: (request: IncomingMessage) => Fault | undefined,
): Promise<LoopbackServer> {
  return startLoopbackServer(async (request, response) => {
    const fault = selectFault(request);
    if (fault === 'reset') {
      request.socket.resetAndDestroy();
    } else if (fault === 'stall') {
      request.resume();
    } else if (fault === 'status-503') {
      await once(request.resume(), 'end');
      response.writeHead(503).end('SlowDown');
    } else {
      const { status, headers, body } = await forwardRequest(targetUrl, request);
      const firstHalf = body.subarray(0, body.length / 2);
      if (fault === 'lost-response') {
        response.destroy();
      } else if (fault === 'stalled-body') {
        response.writeHead(status, headers).write(firstHalf);
      } else if (fault === 'truncated-body') {
        response.writeHead(status, headers).write(firstHalf, () => response.destroy());
      } else {
        response.writeHead(status, headers).end(body);
      }
    }
  });
}
