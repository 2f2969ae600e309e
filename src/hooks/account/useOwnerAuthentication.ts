import { lockStrings } from '@fernday/strings';

import { useAppLock } from '@/hooks/app/useAppLock';
import { useToast } from '@/hooks/ui/useToast';

type RunAsOwner = (reason: keyof typeof lockStrings.reasons, action: () => void) => Promise<void>;

/**
 * Returns a function that runs `action` after the system prompt for the face, fingerprint or
 * passcode, whether or not the lock is enabled. A phone without that prompt runs it directly.
 */
export function useOwnerAuthentication(): RunAsOwner {
  const { authenticateOwner } = useAppLock();
  const { showToast } = useToast();

  return async (reason, action) => {
    const result = await authenticateOwner(lockStrings.reasons[reason]);
    if (result === 'authenticated' || result === 'unavailable') {
      action();
    } else if (result === 'failed') {
      showToast(lockStrings.failed);
    }
  };
}
