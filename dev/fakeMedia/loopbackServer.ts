import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { EMULATOR_HOST } from '../emulators/ports';

export interface LoopbackServer {
  baseUrl: string;
  stop(): Promise<void>;
}

/** `port` defaults to a free port. A rejection of `handleRequest` closes that connection. */
export async function startLoopbackServer(
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, EMULATOR_HOST), 'listening');
  return {
    baseUrl: `http://${EMULATOR_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
