import { DAY_MS } from '@fernday/domain';
import { WriteBatch } from 'firebase-admin/firestore';

import type { DocumentChange } from './core/defineTrigger';
import { createActiveAccount, createOtherAccounts } from './deletion/testing/activeAccount';
import { storePushMessages } from './push/testing/storePushMessages';
import { listMediaKeys, readAllDocuments, readCollection } from './testing/inspection';
import { setUpSharedFixture } from './testing/sharedFixture';
import { setUpTestBackend } from './testing/testBackend';

const backend = setUpTestBackend();
let changes: DocumentChange[];

async function readState(): Promise<unknown[]> {
  return [await readAllDocuments(backend), await listMediaKeys(backend)];
}

async function runAllJobs(): Promise<void> {
  for (const [name, { kind }] of Object.entries(backend.definitions)) {
    if (kind === 'job') {
      await backend.runJob(name);
    }
  }
}

/** Runs the jobs with every Firestore write after the first `writeCount` failing. */
async function runInterruptedJobs(writeCount: number): Promise<void> {
  const { commit } = WriteBatch.prototype;
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementation(function (this: WriteBatch) {
    const isInterrupted = commitSpy.mock.calls.length > writeCount;
    return isInterrupted ? Promise.reject(new Error('Interrupted')) : commit.call(this);
  });
  await Promise.allSettled([runAllJobs()]);
  commitSpy.mockRestore();
}

setUpSharedFixture(backend, async () => {
  await createOtherAccounts(backend);
  await createActiveAccount(backend);
  changes = backend.getChangeLog();
});
beforeEach(() => storePushMessages(backend));

describe('all triggers', () => {
  it.each(['original', 'reverse'])('change nothing when redelivered in %s order', async order => {
    const expectedState = await readState();

    await backend.deliverChanges(order === 'reverse' ? [...changes].reverse() : changes);

    expect(changes.length).toBeGreaterThan(20);
    expect(await readState()).toEqual(expectedState);
  });
});

describe('all jobs', () => {
  beforeEach(() => backend.clock.advanceTime(10 * DAY_MS));

  it('change nothing when they run again', async () => {
    await runAllJobs();
    const expectedState = await readState();

    await runAllJobs();

    expect(await readState()).toEqual(expectedState);
  });

  it.each([0, 4, 8, 12])('finish after an interruption at write %d', async writeCount => {
    await runInterruptedJobs(writeCount);

    await runAllJobs();

    const moments = await readCollection(backend, 'moments');
    const paths = [
      ...Object.keys(await readAllDocuments(backend)),
      ...(await listMediaKeys(backend)),
    ];
    const temporaryPath =
      /^(exports|globe|globePosts|invites|mediaSweeps|pushMessages|rateLimits)\//;
    expect(new Set(moments.map(({ state, visibility }) => `${state} ${visibility}`))).toEqual(
      new Set(['sealed friends', 'sealed private']),
    );
    expect(paths.filter(path => temporaryPath.test(path))).toEqual([]);
    expect(paths).toEqual(expect.arrayContaining(moments.map(moment => moment.mediaKey)));
  });
});
