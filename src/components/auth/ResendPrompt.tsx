import {
  MINUTE_MS,
  SECOND_MS,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  SIGN_IN_CODE_TTL_MS,
} from '@fernday/domain';
import { errorMessages, signInStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useElapsedSeconds } from '@/hooks/device/useClock';
import type { SentCode } from '@/lib/session/pendingSignIn';

const strings = signInStrings.code;

interface ResendPromptProps {
  sentCode: SentCode;
  /** True when the server has reported that it accepts no further attempt for `sentCode`. */
  isCodeInvalidated: boolean;
  isLoading: boolean;
  onResend(): void;
}

function getHint(remainingMinutes: number, canResend: boolean): string {
  if (remainingMinutes <= 0) {
    return errorMessages['code-expired'];
  }
  return canResend
    ? strings.formatHint(remainingMinutes)
    : strings.formatResentHint(remainingMinutes);
}

/** Says how long `sentCode` stays valid, and offers a new code when the server would send one. */
export function ResendPrompt({
  sentCode: { sentAt, canResend },
  isCodeInvalidated,
  isLoading,
  onResend,
}: ResendPromptProps): ReactNode {
  const ageMs = Math.max(0, useElapsedSeconds(sentAt)) * SECOND_MS;
  const remainingMinutes = Math.ceil((SIGN_IN_CODE_TTL_MS - ageMs) / MINUTE_MS);
  const delaySeconds = (SIGN_IN_CODE_RESEND_DELAY_MS - ageMs) / SECOND_MS;
  const isWaiting = delaySeconds > 0;
  return (
    <>
      {!isCodeInvalidated && (
        <Text variant="caption" tone="muted" className="px-1">
          {getHint(remainingMinutes, canResend)}
        </Text>
      )}
      {(canResend || isCodeInvalidated || remainingMinutes <= 0) && (
        <Button
          label={isWaiting ? strings.formatResendCountdown(delaySeconds) : strings.resend}
          variant={isWaiting ? 'neutral' : 'tinted'}
          size="small"
          isDisabled={isWaiting}
          isLoading={isLoading}
          onPress={onResend}
          className="max-w-full self-start"
        />
      )}
    </>
  );
}
