import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { PROJECT_ID } from './ports';
import { getRunPaths } from './runPaths';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

export interface FirebaseProcess {
  exited: Promise<void>;
  stop(): Promise<void>;
}

const READY_FILE_NAME = 'ready';
const POLL_INTERVAL_MS = 200;

/**
 * `emulators:exec` runs this command once the emulators are ready, and stops them when it exits. It
 * exits when its standard input closes, so no emulator outlives this process, however that ends.
 */
const KEEP_ALIVE_COMMAND = `node -e "fs.writeFileSync('${READY_FILE_NAME}', ''); process.stdin.resume()"`;

/** Without these variables the CLI contacts the npm registry and the cloud metadata server. */
const LOOPBACK_ENVIRONMENT = {
  CI: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Runs the Firebase CLI in the run directory of `portOffset` and waits until it is ready. */
export async function startFirebaseProcess(
  portOffset: number,
  emulatorNames: EmulatorName[],
): Promise<FirebaseProcess> {
  const { runDirectory, emulatorLogPath } = getRunPaths(portOffset);
  const logDescriptor = openSync(emulatorLogPath, 'a');
  const child = spawn(
    'firebase',
    ['emulators:exec', '--project', PROJECT_ID, '--only', emulatorNames.join(), KEEP_ALIVE_COMMAND],
    {
      cwd: runDirectory,
      env: {
        ...process.env,
        ...LOOPBACK_ENVIRONMENT,
        EMULATOR_PORT_OFFSET: String(portOffset),
        // The default of 10 seconds is too short on a busy machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        XDG_CONFIG_HOME: runDirectory,
      },
      stdio: ['pipe', logDescriptor, logDescriptor],
      // Keeps Ctrl-C from reaching the CLI, which leaves Java running when it is interrupted twice.
      detached: true,
    },
  );
  const exited = once(child, 'exit').then(() => undefined);
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  function stop(): Promise<void> {
    child.stdin?.destroy();
    return exited;
  }

  while (isRunning() && !existsSync(join(runDirectory, READY_FILE_NAME))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  const log = readFileSync(emulatorLogPath, 'utf8');
  if (!isRunning() || log.includes('Failed to load function definition')) {
    await stop();
    throw new Error(`The Firebase emulators failed to start:\n${log}`);
  }
  return { exited, stop };
}
