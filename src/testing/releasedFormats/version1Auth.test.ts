/**
 * These conditions select the React Native build of Firebase Auth, as Metro does.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { loadPhoneSnapshot } from './loadPhoneSnapshot';

it('restores the Firebase user of release 1 while offline', async () => {
  // The SDK does not cancel the timeout of a failed request, which would keep the worker alive.
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const services = createFakeJournalServices();
  loadPhoneSnapshot(services, 'version1/phone/firebaseAuth.json');

  const auth = initializeAuth(initializeApp({ apiKey: 'test' }), {
    persistence: getReactNativePersistence(services.storage),
  });
  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe(TEST_USER_ID);
});
