import type { EmailStatus } from '@fernday/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { STORED_KEY_PREFIX } from '@/lib/friends/friendQueryKeys';
import { readDeviceToken } from '@/lib/push/deviceToken';
import { type SentCode, toSentCode } from '@/lib/session/pendingSignIn';

const EMAIL_STATUS_KEY = [STORED_KEY_PREFIX, 'email-status'];

type EmailChangeStep =
  | { name: 'address' }
  | { name: 'choice' }
  | { name: 'new-code' | 'current-code'; sentCode: SentCode };

/** The steps of one address change. Each action advances `step` when it succeeds. */
export interface EmailChange {
  step: EmailChangeStep;
  newEmail: string;
  requestNewCode(newEmail: string): Promise<SentCode>;
  verifyNewEmail(code: string): Promise<void>;
  requestCurrentCode(): Promise<SentCode>;
  confirmChange(code: string): Promise<void>;
  scheduleChange(): Promise<void>;
}

/** Refetches on each mount, because another phone or the end of the delay can change the status. */
export function useEmailStatus(): UseQueryResult<EmailStatus> {
  const { email } = useServices().repositories;
  return useQuery({ queryKey: EMAIL_STATUS_KEY, queryFn: () => email.fetchStatus(), staleTime: 0 });
}

function useSetEmailStatus(): (status: EmailStatus) => Promise<void> {
  const queryClient = useQueryClient();
  return async status => {
    // A request that started before the change would restore the earlier status.
    await queryClient.cancelQueries({ queryKey: EMAIL_STATUS_KEY });
    queryClient.setQueryData(EMAIL_STATUS_KEY, status);
  };
}

export function useCancelEmailChange(): UseMutationResult<EmailStatus, Error, void> {
  const { email } = useServices().repositories;
  const setStatus = useSetEmailStatus();
  return useMutation({ mutationFn: () => email.cancelChange(), onSuccess: setStatus });
}

export function useEmailChange(): EmailChange {
  const services = useServices();
  const { clock, repositories } = services;
  const { userId } = useSession();
  const setStatus = useSetEmailStatus();
  const [step, setStep] = useState<EmailChangeStep>({ name: 'address' });
  const [newEmail, setNewEmail] = useState('');

  async function requestCode(email: string, recipient: 'new' | 'current'): Promise<SentCode> {
    const status = await repositories.email.requestChangeCode({ newEmail: email, recipient });
    const sentCode = toSentCode(status, clock.now());
    setNewEmail(email);
    setStep({ name: recipient === 'new' ? 'new-code' : 'current-code', sentCode });
    return sentCode;
  }

  return {
    step,
    newEmail,
    requestNewCode: email => requestCode(email, 'new'),
    requestCurrentCode: () => requestCode(newEmail, 'current'),
    scheduleChange: () => repositories.email.scheduleChange({ newEmail }).then(setStatus),

    async verifyNewEmail(code) {
      await repositories.email.verifyNewEmail({ newEmail, code });
      setStep({ name: 'choice' });
    },

    async confirmChange(code) {
      const deviceToken = await readDeviceToken(services, userId);
      await setStatus(await repositories.email.confirmChange({ newEmail, code, deviceToken }));
    },
  };
}
