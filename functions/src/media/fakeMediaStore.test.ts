import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { LoopbackServer } from '../../../dev/fakeMedia/loopbackServer';
import { startFakeMediaServer } from '../../../dev/fakeMedia/server';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { systemClock as clock } from '../core/systemClock';
import { testMediaStoreContract } from './testing/mediaStoreContract';

const directory = mkdtempSync(join(tmpdir(), 'fernday-media-'));
let server: LoopbackServer;

beforeAll(async () => {
  server = await startFakeMediaServer({ directory, clock });
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

testMediaStoreContract(
  createFakeMediaStore({ directory, clock, getBaseUrl: () => server.baseUrl }),
);
