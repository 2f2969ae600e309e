import { execFileSync } from 'node:child_process';

import { getEmulatorPorts } from './emulators/ports';

// Lets the connected Android phone reach the backend on this computer's loopback address.
const { auth, firestore, functions, media } = getEmulatorPorts();
for (const port of [auth, firestore, functions, media]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
