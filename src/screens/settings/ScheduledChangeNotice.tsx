import { type EmailStatus, getLocalDate } from '@fernday/domain';
import { accountStrings } from '@fernday/strings';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCancelEmailChange } from '@/hooks/account/useEmail';
import { useTimeZone } from '@/hooks/device/useClock';
import { useToast } from '@/hooks/ui/useToast';

const strings = accountStrings.email.scheduled;

export function ScheduledChangeNotice({
  newEmail,
  dueAt,
}: NonNullable<EmailStatus['scheduledChange']>): ReactNode {
  const { showToast, showErrorToast } = useToast();
  const cancellation = useCancelEmailChange();
  const dueDate = getLocalDate(new Date(dueAt), useTimeZone());

  /** The delay can have ended since the status was fetched. */
  function reportResult({ email }: EmailStatus): void {
    showToast(email === newEmail ? accountStrings.email.changed : strings.cancelled);
  }

  return (
    <Notice
      icon={Hourglass}
      iconColor="orange"
      title={strings.formatTitle(dueDate)}
      body={strings.formatBody(newEmail)}
    >
      <Button
        label={strings.cancel}
        variant="tinted"
        size="small"
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutateAsync().then(reportResult, showErrorToast)}
      />
    </Notice>
  );
}
