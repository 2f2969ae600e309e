import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, type FirestoreSettings, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  authPersistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app),
  };
}
