import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { CallableName, CallableRequest } from '@fernday/domain';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { HttpsError } from 'firebase-functions/https';

import type { FirebaseClients } from '../../../src/repositories/firebaseClients';
import { getEmulatorUrl } from './emulatorProject';
import { readRules } from './readRules';
import type { TestBackend } from './testBackend';

/** Serves the callables of `backend` at `/{userId}/{name}`. An empty `userId` is signed out. */
function createCallableServer(backend: TestBackend): Server {
  return createServer(async (request, response) => {
    const [, userId, name] = String(request.url).split('/');
    const { data } = (await json(request)) as { data: CallableRequest<CallableName> };
    try {
      const result = await backend.invokeCallable(name as CallableName, userId || null, data);
      response.end(JSON.stringify({ result: result ?? null }));
    } catch (cause) {
      const error = cause instanceof HttpsError ? cause : new HttpsError('internal', String(cause));
      response.writeHead(error.httpErrorCode.status).end(JSON.stringify({ error }));
    }
  });
}

/** Connects the app's Firebase SDK to `backend`, through the real rules and callables. */
export function setUpTestClients(backend: TestBackend) {
  const server = createCallableServer(backend);
  const resettingServer = createServer(request => request.socket.destroy());
  // The SDK logs every denied write, including those that a test expects.
  setLogLevel('silent');
  lite.setLogLevel('silent');

  beforeAll(async () => {
    await backend.loadRules(readRules());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await once(resettingServer.listen(0, '127.0.0.1'), 'listening');
  });
  // The rules use `request.time`, which is the system time.
  beforeEach(() => backend.clock.setTime(new Date()));
  afterAll(async () => {
    server.close().closeAllConnections();
    resettingServer.close().closeAllConnections();
    await Promise.all(getApps().map(deleteApp));
  });

  function createClients(userId: string | null): FirebaseClients {
    const app = initializeApp({ apiKey: 'test', projectId: backend.projectId }, randomUUID());
    const auth = initializeAuth(app);
    const authUrl = getEmulatorUrl('FIREBASE_AUTH_EMULATOR_HOST');
    connectAuthEmulator(auth, authUrl.origin, { disableWarnings: true });

    const firestore = getFirestore(app);
    const { hostname, port } = getEmulatorUrl('FIRESTORE_EMULATOR_HOST');
    const mockUserToken = userId === null ? undefined : { sub: userId };
    connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken });
    const firestoreLite = lite.getFirestore(app);
    lite.connectFirestoreEmulator(firestoreLite, hostname, Number(port), { mockUserToken });

    const serverPort = (server.address() as AddressInfo).port;
    const functions = getFunctions(app, `http://127.0.0.1:${serverPort}/${userId ?? ''}`);
    return { auth, firestore, firestoreLite, functions };
  }

  /** Every read, transaction and callable loses its connection. Listeners are not affected. */
  function createOfflineClients(userId: string): FirebaseClients {
    const app = initializeApp({ projectId: backend.projectId }, randomUUID());
    const { address, port } = resettingServer.address() as AddressInfo;
    const firestoreLite = lite.getFirestore(app);
    lite.connectFirestoreEmulator(firestoreLite, address, port);
    const functions = getFunctions(app, `http://${address}:${port}`);
    return { ...createClients(userId), firestoreLite, functions };
  }

  return { createClients, createOfflineClients };
}
