import { SECOND_MS, SIGN_IN_CODE_RESEND_DELAY_MS } from '@fernday/domain';
import { signInStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useElapsedSeconds } from '@/hooks/device/useClock';

interface ResendButtonProps {
  /** When the current code was sent, in epoch milliseconds. */
  sentAt: number;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({ sentAt, isLoading, onPress }: ResendButtonProps): ReactNode {
  const remainingSeconds = SIGN_IN_CODE_RESEND_DELAY_MS / SECOND_MS - useElapsedSeconds(sentAt);
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      label={
        isWaiting
          ? signInStrings.code.formatResendCountdown(remainingSeconds)
          : signInStrings.code.resend
      }
      variant={isWaiting ? 'neutral' : 'tinted'}
      size="small"
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
      className="max-w-full self-start"
    />
  );
}
