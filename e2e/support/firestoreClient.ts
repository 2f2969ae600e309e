import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';

import { EMULATOR_HOST, getEmulatorPorts, PROJECT_ID } from '../../dev/emulators/ports';
import type { Account } from '../../dev/seed/accounts';
import { PORT_OFFSET } from './baseConfig';

/** Connects as `account` without the app, so that only the security rules limit its requests. */
export function createFirestoreClient(account: Account): Firestore {
  // The SDK logs each refusal in addition to rejecting with it.
  setLogLevel('error');
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, account.id));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, getEmulatorPorts(PORT_OFFSET).firestore, {
    mockUserToken: { sub: account.id },
  });
  return firestore;
}
