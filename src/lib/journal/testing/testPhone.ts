import { AppError, getLocalDate, type LocalDate, type Visibility } from '@fernday/domain';

import { createMediaCache } from '@/lib/media/mediaCache';
import { createFakeJournalServices, type FakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';

import type { Capture, MomentDetails } from '../journalTypes';
import { openJournal } from '../openJournal';

/** Midnight at the end of `TEST_DATE`. */
export const SEAL_TIME = Date.parse('2027-03-05T23:00:00Z');

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

/** Writes `content` to a camera file. By default the capture is a photo taken now. */
export function createCapture(
  { clock, fileSystem }: Pick<FakeJournalServices, 'clock' | 'fileSystem'>,
  content: string,
  overrides: Partial<Capture> = {},
): Capture {
  const { capturedAt = clock.now().getTime(), mediaType = 'photo' } = overrides;
  return {
    path: fileSystem.createTemporaryFile(content),
    mediaType,
    durationMs: mediaType === 'video' ? 5_000 : null,
    capturedAt,
    localDate: getLocalDate(new Date(capturedAt), clock.getTimeZone()),
    timeZone: clock.getTimeZone(),
    ...overrides,
  };
}

/** Opens the real journal over in-memory services. Each action resolves when syncing is idle. */
export async function startPhone(
  services: FakeJournalServices = createFakeJournalServices(),
  userId = TEST_USER_ID,
) {
  const { clock, fileSystem, network, server } = services;
  const mediaCache = createMediaCache(services, userId);
  const journal = await openJournal(services, { userId, mediaCache });
  journal.startListening();
  await flushPromises();

  async function runAction(action: Promise<void> | void): Promise<void> {
    await action;
    await flushPromises();
  }

  async function readMedia(key = ''): Promise<string> {
    return fileSystem.readText(await mediaCache.getPath(key));
  }

  return {
    ...services,
    services,
    journal,
    mediaCache,
    createCapture: (content: string, overrides?: Partial<Capture>) =>
      createCapture(services, content, overrides),
    saveCapture: (
      content: string,
      visibility: Visibility = 'private',
      overrides?: Partial<Capture>,
    ) => runAction(journal.saveCapture(createCapture(services, content, overrides), visibility)),
    updateDetails: (details: Partial<MomentDetails>) =>
      runAction(journal.updateDetails(TEST_DATE, details)),
    deleteMoment: () => runAction(journal.deleteMoment(TEST_DATE)),
    discardChanges: () => runAction(journal.discardChanges(TEST_DATE)),
    retrySync: () => runAction(journal.retrySync(TEST_DATE)),
    setOnline: (isOnline: boolean) => runAction(network.setOnline(isOnline)),
    setActive: (isActive: boolean) => runAction(services.appState.setActive(isActive)),
    setTime: (time: string | number) => runAction(clock.setTime(time)),
    advanceTime: (durationMs: number) => runAction(clock.advanceTime(durationMs)),
    getState: journal.store.getState,
    getEntry: (localDate: LocalDate = TEST_DATE) => journal.getEntry(localDate),
    getStatus: (localDate: LocalDate = TEST_DATE) => journal.getEntry(localDate)?.syncStatus,
    getServerMoment: (localDate: LocalDate = TEST_DATE) => server.getMoment(userId, localDate),
    /** Returns the content of the media that the server's moment refers to. */
    getServerMedia: (localDate: LocalDate = TEST_DATE) =>
      server.media.get(server.getMoment(userId, localDate)?.mediaKey ?? ''),
    readMedia,
    readUnsavedMedia: () =>
      Promise.all(
        journal.store
          .getState()
          .unsavedContents.filter(({ media }) => media !== null)
          .map(({ media }) => readMedia(media?.mediaKey)),
      ),
    listOutboxPaths: () =>
      [...fileSystem.files.keys()].filter(path => path.startsWith(fileSystem.documentDirectory)),
  };
}

/** Starts a phone whose photo "beach" is today's moment on the server. */
export async function startPhoneWithDraft(visibility: Visibility = 'private'): Promise<TestPhone> {
  const phone = await startPhone();
  await phone.saveCapture('beach', visibility);
  return phone;
}

/** Starts an offline phone whose photo "beach" is in the outbox. */
export async function startOfflinePhoneWithCapture(): Promise<TestPhone> {
  const phone = await startPhone();
  await phone.setOnline(false);
  await phone.saveCapture('beach');
  return phone;
}

export async function restartPhone(phone: TestPhone): Promise<TestPhone> {
  await phone.journal.close();
  return startPhone(phone.services);
}

/** Starts another phone of the same account, with the same clock and server. */
export function startSecondPhone({ clock, server }: TestPhone): Promise<TestPhone> {
  return startPhone(createFakeJournalServices({ clock, server }));
}

/** The next write reaches the server, but the phone goes offline before the response arrives. */
export function dropNextResponse({ network, repositories }: TestPhone): void {
  const { writeMoment } = repositories.moments;
  jest.spyOn(repositories.moments, 'writeMoment').mockImplementationOnce(async (...args) => {
    const write = writeMoment(...args);
    network.setOnline(false);
    await write;
    throw new AppError('unreachable', 'The response was lost');
  });
}
