import { type ErrorReason, getErrorReason, SIGN_IN_CODE_LENGTH } from '@fernday/domain';
import { getErrorMessage, signInStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/hooks/ui/useToast';
import type { SentCode } from '@/lib/session/pendingSignIn';

import { CodeField } from './CodeField';
import { LabeledEmail } from './LabeledEmail';
import { ResendPrompt } from './ResendPrompt';

const strings = signInStrings.code;

/** After these refusals the server accepts no further attempt, and sends a new code on request. */
const INVALIDATED_CODE_REASONS: ErrorReason[] = ['code-expired', 'code-attempts-exceeded'];

interface CodeEntryProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  email: string;
  sentCode: SentCode;
  /** The caller replaces this screen once it resolves. */
  onSubmit(code: string): Promise<unknown>;
  onResend(): Promise<SentCode>;
  children?: ReactNode;
}

/** A screen that takes an e-mailed code, and submits it as soon as it is complete. */
export function CodeEntry({
  title,
  fieldLabel,
  submitLabel,
  email,
  sentCode,
  onSubmit,
  onResend,
  children,
}: CodeEntryProps): ReactNode {
  const { showToast, showErrorToast } = useToast();
  const [code, setCode] = useState('');
  const [isCodeInvalidated, setIsCodeInvalidated] = useState(false);

  const submission = useMutation({
    mutationFn: (completeCode: string) => onSubmit(completeCode),
    onError(error) {
      const reason = getErrorReason(error);
      // A code that the server has not checked is kept for the next attempt.
      if (reason !== 'unreachable' && reason !== 'server-error') {
        setCode('');
        setIsCodeInvalidated(INVALIDATED_CODE_REASONS.includes(reason));
      }
    },
  });
  const isSubmitting = submission.isPending || submission.isSuccess;

  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess({ delivery }) {
      setCode('');
      setIsCodeInvalidated(false);
      submission.reset();
      if (delivery === 'sent') {
        showToast(strings.resent);
      }
    },
    onError: error => showErrorToast(error),
  });

  function enterCode(nextCode: string): void {
    if (isSubmitting) {
      return;
    }
    setCode(nextCode);
    submission.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submission.mutate(nextCode);
    }
  }

  return (
    <StackScreen
      title={title}
      action={
        <Button
          label={submitLabel}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => enterCode(code)}
        />
      }
    >
      <LabeledEmail label={strings.deliveries[sentCode.delivery]} email={email} />
      <CodeField
        label={fieldLabel}
        value={code}
        errorMessage={submission.error ? getErrorMessage(submission.error) : undefined}
        onChange={enterCode}
      />
      <ResendPrompt
        sentCode={sentCode}
        isCodeInvalidated={isCodeInvalidated}
        isLoading={resend.isPending}
        onResend={() => resend.mutate()}
      />
      {children}
    </StackScreen>
  );
}
