import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, type FirestoreSettings, initializeFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

/** The query builders that both Firestore SDKs have, for a query that is both fetched and observed. */
export type QuerySdk = Pick<
  typeof lite,
  'collection' | 'documentId' | 'orderBy' | 'query' | 'startAfter' | 'Timestamp' | 'where'
>;

/** A reference, query or field value works only with the Firestore SDK that created it. */
export interface FirebaseClients {
  auth: Auth;
  /** The full SDK, for listeners only. */
  firestore: Firestore;
  /**
   * For every read and transaction. Unlike the full SDK, Lite sends each as one HTTP request,
   * whatever the state of the listeners' connection, and fills no cache, which is slow on Hermes.
   */
  firestoreLite: lite.Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  authPersistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClients {
  const app = initializeApp(options);
  // Lite logs the body of every failed request, which can contain a note.
  lite.setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    firestoreLite: lite.getFirestore(app),
    functions: getFunctions(app),
  };
}
