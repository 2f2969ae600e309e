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

import { buildUser, toDocumentData } from '../../src/testing/documentBuilders';
import { createEmulatorProject, getEmulatorUrl } from '../../src/testing/emulatorProject';
import { readRules } from '../../src/testing/readRules';

/** Uses the lite SDK, whose requests are independent: it has no cache, stream or retry. */
function createClient(projectId: string, mockUserToken?: 'owner' | { sub: string }) {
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

/** Each test starts with three users: ada and ben, who are friends, and eve, who is a stranger. */
export function setUpRulesTest() {
  const { projectId, loadRules, clearData } = createEmulatorProject();
  const server = createClient(projectId, 'owner');
  // The SDK logs every denied request, which these tests cause on purpose.
  setLogLevel('silent');

  const createUser = (userId: string, friendIds: string[]) =>
    server.set(`users/${userId}`, toDocumentData(buildUser(userId, new Date(), { friendIds })));

  beforeAll(() => loadRules(readRules()));
  beforeEach(() =>
    Promise.all([createUser('ada', ['ben']), createUser('ben', ['ada']), createUser('eve', [])]),
  );
  afterEach(clearData);

  return {
    /** Bypasses the rules, as the Admin SDK does. */
    server,
    ada: createClient(projectId, { sub: 'ada' }),
    ben: createClient(projectId, { sub: 'ben' }),
    eve: createClient(projectId, { sub: 'eve' }),
    signedOut: createClient(projectId),
  };
}
