import { EMULATOR_HOST, getEmulatorPorts } from './ports';

/** Java's optimizing compiler and concurrent collector cost more CPU time than they save in a test run. */
export const SHORT_RUN_ENVIRONMENT = {
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

/**
 * Configures the Admin SDK of this process and its children to use only the emulators at
 * `portOffset`.
 */
export function applyEmulatorEnvironment(portOffset: number): void {
  const ports = getEmulatorPorts(portOffset);
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  // The Functions emulator sets K_SERVICE. With it, Google's auth library assumes Cloud Run and
  // contacts the metadata server, regardless of METADATA_SERVER_DETECTION.
  delete process.env.K_SERVICE;
}
