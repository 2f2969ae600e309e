import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { LoopbackServer } from '../../../dev/fakeMedia/loopbackServer';
import { startFakeMediaServer } from '../../../dev/fakeMedia/server';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { createFakePushSender } from '../../../dev/fakePush';
import { createFunctions } from '../createFunctions';
import { createEmulatorProject } from './emulatorProject';
import { createFakeClock, createFakeMailer, TEST_START_TIME } from './fakes';
import { createFunctionInvoker } from './functionInvoker';
import { createTriggerRunner } from './triggerRunner';

export type TestBackend = ReturnType<typeof setUpTestBackend>;

/**
 * Runs the real function definitions in this process, against the Firestore and Auth emulators.
 * Call it once at the top of a test file. Each test starts with no data, at `TEST_START_TIME`.
 */
export function setUpTestBackend() {
  const { projectId, loadRules, clearDocuments, clearAuthUsers } = createEmulatorProject();
  const app = initializeApp({ projectId }, projectId);
  const clock = createFakeClock();
  const directory = mkdtempSync(join(tmpdir(), 'fernday-media-'));
  let mediaServer: LoopbackServer;

  const dependencies = {
    appListing: {},
    auth: getAuth(app),
    clock,
    firestore: getFirestore(app),
    logger: { warn: jest.fn(), error: jest.fn() },
    mailer: createFakeMailer(),
    mediaStore: createFakeMediaStore({ directory, clock, getBaseUrl: () => mediaServer.baseUrl }),
    pushSender: createFakePushSender(),
    secret: 'test-secret',
  };
  const definitions = createFunctions(() => dependencies);
  const { resetChanges, ...triggerRunner } = createTriggerRunner(
    dependencies.firestore,
    definitions,
  );

  async function resetState(): Promise<void> {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    resetChanges();
    clock.setTime(TEST_START_TIME);
    dependencies.mailer.sentEmails.length = 0;
    dependencies.pushSender.sentPushes.length = 0;
    await Promise.all([
      clearDocuments(),
      clearAuthUsers(),
      rm(directory, { recursive: true, force: true }),
    ]);
  }

  beforeAll(async () => {
    mediaServer = await startFakeMediaServer({ directory, clock });
  });
  afterEach(resetState);
  afterAll(async () => {
    await Promise.all([mediaServer.stop(), dependencies.firestore.terminate()]);
    await deleteApp(app);
  });

  return {
    ...dependencies,
    ...triggerRunner,
    ...createFunctionInvoker(definitions),
    projectId,
    definitions,
    loadRules,
    resetState,
  };
}
