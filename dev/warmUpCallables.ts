import type { CallableName } from '@fernday/domain';

import { getCallableUrl } from './emulators/ports';

/** In the order in which a new user needs them. */
const FIRST_USED_CALLABLES: CallableName[] = [
  'requestCode',
  'getMediaUrls',
  'verifyCode',
  'checkHandle',
  'createProfile',
  'getServerTime',
  'createUploadUrls',
];

/** Sends each a preflight request, since the emulator takes seconds to start a function. */
export async function warmUpCallables(portOffset: number): Promise<void> {
  for (const name of FIRST_USED_CALLABLES) {
    await fetch(getCallableUrl(portOffset, name), { method: 'OPTIONS' });
  }
}
