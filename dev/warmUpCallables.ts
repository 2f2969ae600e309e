import type { CallableName } from '@fernday/domain';

import { EMULATOR_HOST, getEmulatorPorts, PROJECT_ID } from './emulators/ports';

/** In the order in which a new user needs them. */
const FIRST_USED_CALLABLES: CallableName[] = [
  'requestCode',
  'getMediaUrls',
  'verifyCode',
  'checkHandle',
  'createProfile',
  'createUploadUrls',
];

/** Sends each a preflight request, since the emulator takes seconds to start a function. */
export async function warmUpCallables(portOffset: number): Promise<void> {
  const origin = `http://${EMULATOR_HOST}:${getEmulatorPorts(portOffset).functions}`;
  for (const name of FIRST_USED_CALLABLES) {
    await fetch(`${origin}/${PROJECT_ID}/us-central1/${name}`, { method: 'OPTIONS' });
  }
}
