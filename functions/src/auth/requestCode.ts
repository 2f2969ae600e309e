import type { CallableRequest, CodeStatus } from '@fernday/domain';
import { getSignInEmailText } from '@fernday/strings';

import type { AnonymousCaller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { sendCode } from './sendCode';

export function requestCode(
  dependencies: Dependencies,
  challenge: CallableRequest<'requestCode'>,
  { network }: AnonymousCaller,
): Promise<CodeStatus> {
  return sendCode(dependencies, { challenge, network, getEmailText: getSignInEmailText });
}
