import { blockedPeopleStrings as strings, getDisplayName } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PersonLabel } from '@/components/friends/PersonLabel';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/app/useServices';
import { useProfile } from '@/hooks/friends/useProfile';
import { useToast } from '@/hooks/ui/useToast';

export function BlockedPersonRow({ userId }: { userId: string }): ReactNode {
  const { repositories } = useServices();
  const { showToast, showErrorToast } = useToast();
  const profile = useProfile(userId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unblockMutation = useMutation({
    mutationFn: () => repositories.friends.unblockUser(userId),
    onSuccess: () => showToast(strings.unblocked),
    onError: showErrorToast,
    onSettled: () => setIsSheetOpen(false),
  });
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 py-3">
      <View className="max-w-full grow flex-row">
        <PersonLabel userId={userId} />
      </View>
      <Button
        label={strings.unblock}
        accessibilityLabel={strings.formatUnblockLabel(getDisplayName(profile))}
        variant="tinted"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.formatConfirmTitle(profile?.displayName)}
        body={strings.confirmBody}
        confirmLabel={strings.unblock}
        isLoading={unblockMutation.isPending}
        onConfirm={unblockMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
