import { USER_REPORT_REASONS, type UserReportReason } from '@fernday/domain';
import { getDisplayName, personMenuStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFriendAction } from '@/components/friends/useFriendAction';
import { Button } from '@/components/ui/Button';
import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';

interface ReportSheetProps {
  isOpen: boolean;
  userId: string;
  onClose(): void;
}

export function ReportSheet({ isOpen, userId, onClose }: ReportSheetProps): ReactNode {
  const name = getDisplayName(useProfile(userId));
  const [selectedReason, setSelectedReason] = useState<UserReportReason>(USER_REPORT_REASONS[0]);
  const report = useFriendAction(async ({ friends }) => {
    await friends.reportUser(userId, selectedReason);
    onClose();
    return personMenuStrings.reported;
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={personMenuStrings.reportTitle(name)}>
      <Text tone="muted" className="-mt-2">
        {personMenuStrings.reportBody}
      </Text>
      <View role="radiogroup" aria-label={personMenuStrings.reportReason} className="gap-2">
        {USER_REPORT_REASONS.map(reason => (
          <RadioCard
            key={reason}
            label={personMenuStrings.reportReasons[reason]}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <Button
        label={personMenuStrings.reportConfirm}
        isLoading={report.isPending}
        onPress={report.run}
      />
    </Sheet>
  );
}
