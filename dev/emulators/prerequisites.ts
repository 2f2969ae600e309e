import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { EMULATOR_HOST } from './ports';

async function requireCommand(command: string, message: string): Promise<void> {
  await promisify(exec)(command).catch(cause => {
    throw new Error(message, { cause });
  });
}

export async function requireEmulatorTools(): Promise<void> {
  await requireCommand(
    'command -v firebase',
    'The Firebase CLI was not found. Install it with "npm install --global firebase-tools".',
  );
  await requireCommand(
    'java -version',
    'Java was not found. The Firestore emulator needs a JDK; version 21 or later is recommended.',
  );
}

export async function requireFreePort(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, EMULATOR_HOST);
  await once(server, 'listening').catch(cause => {
    throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`, {
      cause,
    });
  });
  await once(server.close(), 'close');
}
