import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/repositories/firebaseClients';

import {
  EMULATOR_HOST,
  getCallableRouterUrl,
  getEmulatorPorts,
  PROJECT_ID,
} from './emulators/ports';

export function createEmulatorClients(
  authPersistence: Persistence,
  portOffset = 0,
): FirebaseClients {
  const ports = getEmulatorPorts(portOffset);
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: 'demo' },
    authPersistence,
    {
      // Under CPU load, auto-detection cancels the first response. The emulator does not resend its
      // messages, so the first queries would never resolve.
      experimentalAutoDetectLongPolling: false,
    },
  );
  connectAuthEmulator(clients.auth, `http://${EMULATOR_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, EMULATOR_HOST, ports.firestore);
  lite.connectFirestoreEmulator(clients.firestoreLite, EMULATOR_HOST, ports.firestore);
  return {
    ...clients,
    functions: getFunctions(clients.auth.app, getCallableRouterUrl(portOffset)),
  };
}
