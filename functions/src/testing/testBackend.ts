import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { CallableName, CallableRequest, CallableResponse } from '@fernday/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest as Call } from 'firebase-functions/https';

import { type FakeMediaServer, startFakeMediaServer } from '../../../dev/fakeMedia/server';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { createFakePushSender } from '../../../dev/fakePush';
import { createFunctions } from '../createFunctions';
import { createEmulatorProject } from './emulatorProject';
import { createFakeClock, createFakeMailer, TEST_START_TIME } from './fakes';
import { createTriggerRunner } from './triggerRunner';

export type TestBackend = ReturnType<typeof setUpTestBackend>;

/**
 * Runs the real function definitions in this process, against the Firestore and Auth emulators.
 * Call it once at the top of a test file. Each test starts with no data, at `TEST_START_TIME`.
 */
export function setUpTestBackend() {
  const { projectId, loadRules, clearData } = createEmulatorProject();
  const app = initializeApp({ projectId }, projectId);
  const clock = createFakeClock();
  const directory = mkdtempSync(join(tmpdir(), 'fernday-media-'));
  let mediaServer: FakeMediaServer;

  const dependencies = {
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

  beforeAll(async () => {
    mediaServer = await startFakeMediaServer({ directory, clock });
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    resetChanges();
    clock.setTime(TEST_START_TIME);
    dependencies.mailer.sentEmails.length = 0;
    dependencies.pushSender.sentPushes.length = 0;
    await Promise.all([clearData(), rm(directory, { recursive: true, force: true })]);
  });
  afterAll(async () => {
    await Promise.all([mediaServer.stop(), dependencies.firestore.terminate()]);
    await deleteApp(app);
  });

  /** Invokes a callable as `userId`, or signed out when it is null. */
  async function call<Name extends CallableName>(
    name: Name,
    userId: string | null,
    data: CallableRequest<Name>,
    { ipAddress = '203.0.113.1' } = {},
  ): Promise<CallableResponse<Name>> {
    const definition = definitions[name];
    if (definition?.kind !== 'callable') {
      throw new Error(`createFunctions defines no callable named "${name}"`);
    }
    const auth = userId === null ? undefined : { uid: userId };
    const rawRequest = { headers: { 'x-forwarded-for': ipAddress } };
    const response = await definition.run({ data, auth, rawRequest } as unknown as Call);
    return response as CallableResponse<Name>;
  }

  async function runJob(name: string): Promise<void> {
    const definition = definitions[name];
    if (definition?.kind !== 'job') {
      throw new Error(`createFunctions defines no job named "${name}"`);
    }
    await definition.run({ scheduleTime: clock.now().toISOString() });
  }

  return { ...dependencies, ...triggerRunner, projectId, definitions, loadRules, call, runJob };
}
