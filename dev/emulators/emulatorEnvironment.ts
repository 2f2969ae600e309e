import { EMULATOR_HOST, getEmulatorPorts } from './ports';

/** Turns off Java's optimising compiler, which costs more CPU time than it saves in a test run. */
export const SHORT_RUN_ENVIRONMENT = { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' };

/** Points the Admin SDK of this process and its children at the emulators, and at nothing else. */
export function applyEmulatorEnvironment(portOffset: number): void {
  const ports = getEmulatorPorts(portOffset);
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  // The Functions emulator sets K_SERVICE. Google's auth library takes it as proof of running in
  // the cloud, and would contact the metadata server despite the variable above.
  delete process.env.K_SERVICE;
}
