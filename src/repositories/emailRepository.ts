import type { CallableRequest, CodeStatus, EmailStatus } from '@fernday/domain';
import { signInWithCustomToken } from 'firebase/auth';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { runRequest } from './runRequest';

/** Reads and changes the address that signs in to the account. */
export interface EmailRepository {
  fetchStatus(): Promise<EmailStatus>;
  requestChangeCode(request: CallableRequest<'requestEmailChangeCode'>): Promise<CodeStatus>;
  verifyNewEmail(request: CallableRequest<'verifyNewEmail'>): Promise<void>;
  confirmChange(request: CallableRequest<'confirmEmailChange'>): Promise<EmailStatus>;
  scheduleChange(request: CallableRequest<'scheduleEmailChange'>): Promise<EmailStatus>;
  cancelChange(): Promise<EmailStatus>;
}

export function createEmailRepository({ auth, functions }: FirebaseClients): EmailRepository {
  return {
    fetchStatus: () => callFunction(functions, 'getEmailStatus', {}),
    requestChangeCode: request => callFunction(functions, 'requestEmailChangeCode', request),
    verifyNewEmail: request => callFunction(functions, 'verifyNewEmail', request),
    scheduleChange: request => callFunction(functions, 'scheduleEmailChange', request),
    cancelChange: () => callFunction(functions, 'cancelEmailChange', {}),

    async confirmChange(request) {
      const { customToken } = await callFunction(functions, 'confirmEmailChange', request);
      if (customToken !== null) {
        await runRequest(() => signInWithCustomToken(auth, customToken));
      }
      return { email: request.newEmail, scheduledChange: null };
    },
  };
}
