import { accountStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { LabeledEmail } from '@/components/auth/LabeledEmail';
import { StackScreen } from '@/components/layout/StackScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useEmailChange, useEmailStatus } from '@/hooks/account/useEmail';
import { useToast } from '@/hooks/ui/useToast';

import { ConfirmationChoice } from './ConfirmationChoice';
import { LostEmailNotice } from './LostEmailNotice';
import { NewEmailForm } from './NewEmailForm';
import { ScheduledChangeNotice } from './ScheduledChangeNotice';

const strings = accountStrings.email;

export function ChangeEmailScreen(): ReactNode {
  const { data: status, error, refetch } = useEmailStatus();
  if (!status) {
    return (
      <StackScreen title={strings.title}>
        {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <FormSkeleton />}
      </StackScreen>
    );
  }
  if (status.scheduledChange) {
    return (
      <StackScreen title={strings.title}>
        <LabeledEmail label={strings.current} email={status.email} />
        <ScheduledChangeNotice {...status.scheduledChange} />
      </StackScreen>
    );
  }
  return <ChangeSteps currentEmail={status.email} />;
}

function ChangeSteps({ currentEmail }: { currentEmail: string }): ReactNode {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const change = useEmailChange();
  const { step, newEmail } = change;

  async function confirmChange(code: string): Promise<void> {
    await change.confirmChange(code);
    showToast(strings.changed);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  switch (step.name) {
    case 'address':
      return <NewEmailForm currentEmail={currentEmail} onSubmit={change.requestNewCode} />;
    case 'new-code':
      return (
        <CodeEntry
          {...strings.newCode}
          email={newEmail}
          sentCode={step.sentCode}
          onSubmit={change.verifyNewEmail}
          onResend={() => change.requestNewCode(newEmail)}
        />
      );
    case 'choice':
      return <ConfirmationChoice currentEmail={currentEmail} change={change} />;
    case 'current-code':
      return (
        <CodeEntry
          {...strings.currentCode}
          email={currentEmail}
          sentCode={step.sentCode}
          onSubmit={confirmChange}
          onResend={change.requestCurrentCode}
        >
          <LostEmailNotice currentEmail={currentEmail} onSchedule={change.scheduleChange} />
        </CodeEntry>
      );
  }
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4">
      <View className="h-11 w-3/5 rounded-input bg-muted" />
      <View className="min-h-control rounded-input bg-muted" />
      <View className="mt-6 h-36 rounded-card bg-muted" />
    </Skeleton>
  );
}
