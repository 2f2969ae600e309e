import { DAY_MS } from '@fernday/domain';
import { mapValues, omit } from 'es-toolkit/object';
import { WriteBatch } from 'firebase-admin/firestore';

import type { DocumentChange } from './core/defineTrigger';
import { createActiveAccount, createOtherAccounts } from './deletion/testing/activeAccount';
import { SWEEP_LEASE_MS } from './imports/importSweeps';
import { storePushMessages } from './push/testing/storePushMessages';
import { listMediaKeys, readAllDocuments, readCollection } from './testing/inspection';
import { setUpSharedFixture } from './testing/sharedFixture';
import { setUpTestBackend } from './testing/testBackend';

const backend = setUpTestBackend();

const TEMPORARY_PATH_PATTERN =
  /^(exports|globe|globePosts|importSweeps|invites|mediaSweeps|notificationLogs|pushMessages|rateLimits)\//;

let changes: DocumentChange[];

async function readBackendState() {
  return { documents: await readAllDocuments(backend), mediaKeys: await listMediaKeys(backend) };
}

async function readMomentValues(fieldName: string): Promise<Set<unknown>> {
  const moments = await readCollection(backend, 'moments');
  return new Set(moments.map(moment => moment[fieldName]));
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

const { restoreFixture } = setUpSharedFixture(backend, async () => {
  await createOtherAccounts(backend);
  await createActiveAccount(backend);
  changes = backend.getChangeLog();
});
beforeEach(() => storePushMessages(backend));

describe('all triggers', () => {
  it('have events in the fixture', () => {
    const expectedNames = Object.values(backend.definitions)
      .filter(definition => definition.kind === 'trigger')
      .map(trigger => trigger.collectionName);

    expect(new Set(changes.map(({ after }) => after.ref.parent.id))).toEqual(
      new Set(expectedNames),
    );
  });

  it.each(['original', 'reverse'])('change nothing when redelivered in %s order', async order => {
    const expectedState = await readBackendState();

    await backend.deliverChanges(order === 'reverse' ? [...changes].reverse() : changes);

    expect(await readBackendState()).toEqual(expectedState);
  });
});

describe('all jobs, ten days later', () => {
  beforeEach(() => backend.clock.advanceTime(10 * DAY_MS));

  it('seal every moment', async () => {
    await runAllJobs();

    expect(await readMomentValues('state')).toEqual(new Set(['sealed']));
  });

  it('leave no moment with globe visibility', async () => {
    await runAllJobs();

    expect(await readMomentValues('visibility')).toEqual(new Set(['friends', 'private']));
  });

  it('delete every temporary document and media object once reports have expired', async () => {
    await runAllJobs();
    backend.clock.advanceTime(30 * DAY_MS);

    await runAllJobs();

    const { documents, mediaKeys } = await readBackendState();
    const paths = [...Object.keys(documents), ...mediaKeys];
    expect(paths.filter(path => TEMPORARY_PATH_PATTERN.test(path))).toEqual([]);
  });

  it('keep the media of every moment', async () => {
    const moments = await readCollection(backend, 'moments');
    const expectedKeys = moments.flatMap(moment => [moment.mediaKey, moment.thumbKey]);

    await runAllJobs();

    expect(await listMediaKeys(backend, 'moments/')).toEqual(expectedKeys);
  });

  it('change nothing when they run again', async () => {
    await runAllJobs();
    const expectedState = await readBackendState();

    await runAllJobs();

    expect(await readBackendState()).toEqual(expectedState);
  });

  describe('after an interruption', () => {
    let expectedState: unknown;

    /** Omits `updatedAt`, a server timestamp that differs between runs. */
    async function readComparableState() {
      const { documents, mediaKeys } = await readBackendState();
      return { documents: mapValues(documents, data => omit(data, ['updatedAt'])), mediaKeys };
    }

    beforeAll(async () => {
      await restoreFixture();
      backend.clock.advanceTime(10 * DAY_MS);
      await runAllJobs();
      backend.clock.advanceTime(SWEEP_LEASE_MS);
      await runAllJobs();
      expectedState = await readComparableState();
      await backend.resetState();
    });

    it.each([0, 4, 8, 12])(
      'at write %d reach the state of an uninterrupted run',
      async writeCount => {
        await runInterruptedJobs(writeCount);
        backend.clock.advanceTime(SWEEP_LEASE_MS);

        await runAllJobs();

        expect(await readComparableState()).toEqual(expectedState);
      },
    );
  });
});
