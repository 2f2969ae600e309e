import { accountStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { EmailChange } from '@/hooks/account/useEmail';
import { useToast } from '@/hooks/ui/useToast';

import { LostEmailNotice } from './LostEmailNotice';

const strings = accountStrings.email.choice;

interface ConfirmationChoiceProps {
  currentEmail: string;
  change: EmailChange;
}

/** Follows the verification of the new address: a code from `currentEmail`, or the delay. */
export function ConfirmationChoice({ currentEmail, change }: ConfirmationChoiceProps): ReactNode {
  const { showErrorToast } = useToast();
  const codeRequest = useMutation({
    mutationFn: () => change.requestCurrentCode(),
    onError: showErrorToast,
  });
  return (
    <StackScreen
      title={strings.title}
      action={
        <Button
          label={strings.submit}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate()}
        />
      }
    >
      <Text tone="muted" className="px-1">
        {strings.formatBody(change.newEmail)}
      </Text>
      <Notice
        icon={MailCheck}
        iconColor="green"
        title={strings.codeTitle}
        body={strings.formatCodeBody(currentEmail)}
      />
      <LostEmailNotice currentEmail={currentEmail} onSchedule={change.scheduleChange} />
    </StackScreen>
  );
}
