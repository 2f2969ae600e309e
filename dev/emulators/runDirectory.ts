import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import devConfig from '../../firebase.dev.json';
import { EMULATOR_HOST, type EmulatorPorts } from './ports';

const PROJECT_DIRECTORY = join(__dirname, '../..');

async function writeJson(path: string, value: object): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, JSON.stringify(value, null, 2));
}

function createFirebaseConfig(ports: EmulatorPorts): object {
  const host = EMULATOR_HOST;
  return {
    ...devConfig,
    emulators: {
      ...devConfig.emulators,
      auth: { host, port: ports.auth },
      eventarc: { host, port: ports.eventarc },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      tasks: { host, port: ports.tasks },
    },
  };
}

export function getFunctionsBundlePath(runDirectory: string): string {
  return join(runDirectory, devConfig.functions.source, 'index.js');
}

/**
 * Makes `runDirectory` a Firebase project: firebase.dev.json with `ports` added. Runs therefore
 * share no configuration, bundle or log, and tests can run while `npm run dev` does.
 */
export async function createRunDirectory(
  runDirectory: string,
  ports: EmulatorPorts,
): Promise<void> {
  await rm(runDirectory, { recursive: true, force: true });
  await writeJson(join(runDirectory, 'firebase.json'), createFirebaseConfig(ports));
  await writeJson(join(runDirectory, devConfig.functions.source, 'package.json'), {
    main: 'index.js',
    // The emulator refuses to load functions that do not declare these two packages.
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  });
  for (const name of [devConfig.firestore.rules, 'node_modules']) {
    await symlink(join(PROJECT_DIRECTORY, name), join(runDirectory, name));
  }
  // Turns off usage reports, and marks the message of the day as fetched so that the CLI skips it.
  await writeJson(join(runDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
    usage: false,
  });
}
