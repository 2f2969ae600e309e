import { type ExportJob, getLocalDate } from '@fernday/domain';
import { disableNetwork, doc, getDocFromServer } from 'firebase/firestore';

import { startPhone, type TestPhone } from '@/lib/journal/testing/testPhone';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';

import { createMoment, createUser } from '../../functions/src/testing/factories';
import { readCollection } from '../../functions/src/testing/inspection';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { type AccountRepository, createAccountRepository } from './accountRepository';
import { createMomentRepository } from './momentRepository';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);

let repository: AccountRepository;

beforeEach(async () => {
  await createUser(backend, 'ada', { friendIds: ['ben'] });
  await createUser(backend, 'ben', { friendIds: ['ada'] });
  repository = createAccountRepository(createClients('ada'));
});

/** Resolves with the first export job of ada that `isExpected` accepts. */
function waitForJob(
  source: AccountRepository,
  isExpected: (job: ExportJob | null) => boolean = () => true,
): Promise<ExportJob | null> {
  let unsubscribe = () => {};
  return new Promise<ExportJob | null>((resolve, reject) => {
    unsubscribe = source.subscribeToExportJob('ada', {
      onValue: job => isExpected(job) && resolve(job),
      onError: reject,
    });
  }).finally(() => unsubscribe());
}

describe('export', () => {
  it('reports null before the first request', async () => {
    expect(await waitForJob(repository)).toBeNull();
  });

  it('reports a requested job when it is ready to download', async () => {
    const readyJob = waitForJob(repository, job => job?.status === 'ready');

    await repository.requestExport();
    await backend.runTriggers();

    const { byteCount, fileKey } = (await readyJob)!.volumes[0]!;
    const archive = await (await fetch(await repository.getExportUrl(fileKey))).arrayBuffer();
    expect(archive.byteLength).toBe(byteCount);
  });

  it('reports an error, not an absent job, while offline', async () => {
    const clients = createClients('ada');
    await disableNetwork(clients.firestore);

    await expect(waitForJob(createAccountRepository(clients))).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  it('does not report the job to a friend', async () => {
    await expect(waitForJob(createAccountRepository(createClients('ben')))).rejects.toMatchObject({
      reason: 'permission-denied',
    });
  });
});

describe('deleteAccount', () => {
  it('succeeds again after a lost reply', async () => {
    await repository.deleteAccount('DELETE');

    await expect(repository.deleteAccount('DELETE')).resolves.toBeUndefined();
  });

  it('rejects an incorrect confirmation', async () => {
    await expect(repository.deleteAccount('yes')).rejects.toMatchObject({
      reason: 'confirmation-incorrect',
    });
  });

  it('hides a shared moment and its media from a friend before the job runs', async () => {
    const { id, mediaKey } = await createMoment(backend, { ownerId: 'ada', visibility: 'friends' });

    await repository.deleteAccount('DELETE');

    const momentRef = doc(createClients('ben').firestore, 'moments', id);
    await expect(getDocFromServer(momentRef)).rejects.toMatchObject({ code: 'permission-denied' });
    expect(
      await backend.invokeCallable('getMediaUrls', 'ben', { keys: [mediaKey], ttlMs: 1_000 }),
    ).toEqual({
      urls: [null],
    });
  });
});

describe("a capture in a second phone's outbox", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    const services = createFakeJournalServices();
    services.clock.setTime(backend.clock.now().getTime());
    services.repositories.moments = createMomentRepository(createClients('ada'));
    services.network.setOnline(false);
    phone = await startPhone(services);
    await phone.saveCapture('beach');
  });

  afterEach(() => phone.journal.close());

  /** Reconnects, and resolves when the server has accepted or refused the capture. */
  function syncCapture(): Promise<void> {
    const today = getLocalDate(phone.clock.now(), phone.clock.getTimeZone());
    return new Promise(resolve => {
      phone.journal.store.subscribe(() => {
        const kind = phone.getStatus(today)?.kind;
        if (kind === 'saved' || kind === 'failed') {
          resolve();
        }
      });
      phone.network.setOnline(true);
    });
  }

  it('is accepted while the account exists', async () => {
    await syncCapture();

    expect(await readCollection(backend, 'moments')).toHaveLength(1);
  });

  it('is refused after the account is deleted', async () => {
    await repository.deleteAccount('DELETE');

    await syncCapture();

    expect(await readCollection(backend, 'moments')).toEqual([]);
  });
});
