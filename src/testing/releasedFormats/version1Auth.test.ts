/**
 * These conditions select the React Native build of Firebase Auth, as Metro does.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { deleteApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createAuthStorage } from '@/lib/session/authStorage';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { createFakeStorage } from '@/testing/fakeStorage';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { loadPhoneSnapshot } from './loadPhoneSnapshot';

it('restores the Firebase user of release 1 while offline, before and after its move', async () => {
  // The SDK does not cancel the timeout of a failed request, which would keep the worker alive.
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const services = createFakeJournalServices();
  loadPhoneSnapshot(services, 'version1/phone/firebaseAuth.json');

  const databases = { authDatabase: services.storage, secureStorage: createFakeStorage() };

  async function restoreUserId() {
    const app = initializeApp({ apiKey: 'test' });
    const persistence = getReactNativePersistence(createAuthStorage({ ...services, ...databases }));
    const auth = initializeAuth(app, { persistence });
    await auth.authStateReady();
    await deleteApp(app);
    return auth.currentUser?.uid;
  }

  expect([await restoreUserId(), await restoreUserId()]).toEqual([TEST_USER_ID, TEST_USER_ID]);
});
