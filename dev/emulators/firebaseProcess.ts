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
 * `emulators:exec` runs this command once the emulators are ready, and stops them when it exits.
 * The command exits when its standard input closes, so the emulators stop even if this process is
 * killed.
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
        // The default of 10 seconds is too short under CPU load.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        XDG_CONFIG_HOME: runDirectory,
      },
      stdio: ['pipe', logDescriptor, logDescriptor],
      // Keeps the terminal's SIGINT from the CLI, which leaves Java running after a second SIGINT.
      detached: true,
    },
  );
  const exited = once(child, 'exit').then(() => undefined);
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  function stopProcess(): Promise<void> {
    child.stdin?.destroy();
    return exited;
  }

  while (isRunning() && !existsSync(join(runDirectory, READY_FILE_NAME))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  const log = readFileSync(emulatorLogPath, 'utf8');
  if (!isRunning() || log.includes('Failed to load function definition')) {
    await stopProcess();
    throw new Error(`The Firebase emulators failed to start:\n${log}`);
  }
  return { exited, stop: stopProcess };
}
