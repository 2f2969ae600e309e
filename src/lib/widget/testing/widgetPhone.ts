import type { Moment, Profile } from '@fernday/domain';

import type { LockSettings } from '@/lib/lock/lockSettings';
import { startSession } from '@/lib/session/testing/startSession';
import { createTestServices } from '@/testing/createTestServices';
import { buildProfiles } from '@/testing/fakeFriendServer';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';

const FRIEND_IDS = ['ben', 'cleo', 'dev', 'eve'];

/** Runs a real session over in-memory services. Each action resolves when the app is idle. */
export async function startWidgetPhone(profiles: Record<string, Profile> = {}) {
  const testServices = createTestServices({ user: { friendIds: FRIEND_IDS } });
  const { appState, clock, fileSystem, friendServer, network, server, widget } = testServices;
  let isProcessRunning = true;
  friendServer.setState({ profiles: { ...buildProfiles(FRIEND_IDS), ...profiles } });
  const { appLock, getSession, manager, saveCapture, stop } = await startSession(testServices);
  const { journal } = getSession();

  async function runAction(action: unknown): Promise<void> {
    await action;
    await flushPromises();
  }

  const getSnapshot = () => widget.publishSnapshot.mock.lastCall?.[0];

  return {
    ...testServices,
    getSnapshot,
    readOwnImage: () => fileSystem.files.get(getSnapshot()?.ownTile?.imagePath ?? ''),
    listFriendUrls: () => getSnapshot()?.friendTiles.map(({ url }) => url),
    saveCapture,
    updateNote: (note: string) => runAction(journal.updateDetails(TEST_DATE, { note })),
    deleteMoment: () => runAction(journal.deleteMoment(TEST_DATE)),
    postFriendMoment: (ownerId: string, overrides?: Partial<Moment>) =>
      runAction(server.seedMoment({ ownerId, visibility: 'friends', ...overrides })),
    setOnline: (isOnline: boolean) => runAction(network.setOnline(isOnline)),
    setActive: (isActive: boolean) => runAction(appState.setActive(isActive)),
    setTime: (isoTime: string) => runAction(clock.setTime(isoTime)),
    updateLockSettings: (changes: Partial<LockSettings>) =>
      runAction(appLock.updateSettings(changes)),
    signOut: () => runAction(manager.signOut()),

    async refreshInBackground() {
      if (!isProcessRunning) {
        await startSession(testServices);
        isProcessRunning = true;
      }
      await testServices.backgroundScheduler.runTask();
    },

    /** Holds every download until the returned function is called. */
    pauseDownloads() {
      const { downloadFile } = testServices.fileTransfer;
      let resumeDownloads = () => {};
      const resumed = new Promise<void>(resolve => (resumeDownloads = resolve));
      testServices.fileTransfer.downloadFile = request => resumed.then(() => downloadFile(request));
      return resumeDownloads;
    },

    closeApp() {
      appState.setActive(false);
      isProcessRunning = false;
      return stop();
    },
  };
}
