import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  getFirestore,
  query,
  type QueryConstraint,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore/lite';

import { getEmulatorUrl } from './emulatorProject';

/** Uses the lite SDK, whose requests are independent: it has no cache, stream or retry. */
export function createRulesClient(
  projectId: string,
  mockUserToken?: 'owner' | { sub: string; auth_time?: number },
) {
  // The SDK logs every denied request, including those that a test expects.
  setLogLevel('silent');
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const { hostname, port } = getEmulatorUrl('FIRESTORE_EMULATOR_HOST');
  connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken });
  return {
    get: (path: string) => getDoc(doc(firestore, path)),
    list: (path: string, ...constraints: QueryConstraint[]) =>
      getDocs(query(collection(firestore, path), ...constraints)),
    set: (path: string, data: DocumentData) => setDoc(doc(firestore, path), data),
    update: (path: string, data: DocumentData) => updateDoc(doc(firestore, path), data),
    delete: (path: string) => deleteDoc(doc(firestore, path)),
  };
}
