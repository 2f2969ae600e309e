// Lets each Android device reach the backend on this computer's loopback address. It runs before
// `npm run android`, and again after it for an emulator that the command has started.
import { execFileSync } from 'node:child_process';

import { getEmulatorPorts } from './emulators/ports';

const { auth, firestore, functions, media } = getEmulatorPorts();
const deviceList = execFileSync('adb', ['devices'], { encoding: 'utf8' });
const serials = deviceList.match(/^.+(?=\tdevice$)/gm) ?? [];

for (const serial of serials) {
  for (const port of [auth, firestore, functions, media]) {
    execFileSync('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}
