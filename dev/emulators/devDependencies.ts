import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createSmtpMailer } from '../../functions/src/auth/smtpMailer';
import { systemClock } from '../../functions/src/core/systemClock';
import type { Dependencies } from '../../functions/src/dependencies';
import { createFirestorePushSender } from '../../functions/src/push/firestorePushSender';
import { createFakeMediaStore } from '../fakeMediaStore';
import { applyEmulatorEnvironment } from './emulatorEnvironment';
import { EMULATOR_HOST, getEmulatorPorts, PROJECT_ID } from './ports';
import { getRunPaths } from './runPaths';

/** Connects to the servers that `startEmulators` runs at `portOffset`, from any Node process. */
export function createDevDependencies(portOffset: number): Dependencies {
  applyEmulatorEnvironment(portOffset);
  const ports = getEmulatorPorts(portOffset);
  const { mediaDirectory } = getRunPaths(portOffset);
  // Without serviceAccountId, the SDK asks the cloud metadata server for one.
  const app = initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'emulator@example.test' });
  const firestore = getFirestore(app);

  return {
    appListing: {
      appStoreUrl: 'https://app-store.fernday.test',
      playStoreUrl: 'https://play-store.fernday.test',
    },
    auth: getAuth(app),
    clock: systemClock,
    firestore,
    logger: console,
    mailer: createSmtpMailer({
      url: `smtp://${EMULATOR_HOST}:${ports.smtp}`,
      isTlsRequired: false,
      from: 'Fernday <hello@fernday.test>',
    }),
    mediaStore: createFakeMediaStore({
      directory: mediaDirectory,
      clock: systemClock,
      getBaseUrl: () => `http://${EMULATOR_HOST}:${ports.media}`,
    }),
    pushSender: createFirestorePushSender({ clock: systemClock, firestore }),
    secret: 'development-secret',
  };
}
