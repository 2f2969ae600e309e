import { accountStrings } from '@fernday/strings';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';

import { EmailField } from '@/components/auth/EmailField';
import { LabeledEmail } from '@/components/auth/LabeledEmail';
import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { useEmailForm } from '@/hooks/auth/useEmailForm';

const strings = accountStrings.email;

interface NewEmailFormProps {
  currentEmail: string;
  onSubmit(newEmail: string): Promise<unknown>;
}

export function NewEmailForm({ currentEmail, onSubmit }: NewEmailFormProps): ReactNode {
  const form = useEmailForm('', async newEmail => {
    await onSubmit(newEmail);
  });
  return (
    <StackScreen
      title={strings.title}
      action={
        <Button label={strings.submit} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <LabeledEmail label={strings.current} email={currentEmail} />
      <EmailField label={strings.field} form={form} />
      <ListGroup title={strings.steps.title}>
        <InfoRow icon={MailPlus} iconColor="blue" {...strings.steps.newCode} />
        <InfoRow icon={MailCheck} iconColor="green" {...strings.steps.currentCode} />
      </ListGroup>
    </StackScreen>
  );
}
