import { commonStrings, formatNameWithHandle, friendRequestStrings } from '@fernday/strings';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/friends/PersonRow';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRelationshipAction } from '@/hooks/friends/useFriendActions';
import { useProfile } from '@/hooks/friends/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';

export function ReceivedRequestRow({ userId }: { userId: string }): ReactNode {
  const { colors } = useTheme();
  const profile = useProfile(userId);
  const acceptAction = useRelationshipAction('acceptRequest', userId);
  const declineAction = useRelationshipAction('declineRequest', userId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PersonRow
        userId={userId}
        caption={friendRequestStrings.received}
        actions={
          <>
            <Button
              label={friendRequestStrings.accept}
              accessibilityLabel={friendRequestStrings.formatAcceptLabel(profile)}
              size="small"
              isDisabled={declineAction.isPending}
              onPress={() => setIsConfirming(true)}
            />
            <View className="-mr-2.5">
              <IconButton
                icon={X}
                iconColor={colors.mutedForeground}
                label={friendRequestStrings.formatDeclineLabel(profile)}
                isDisabled={declineAction.isPending}
                onPress={declineAction.runAction}
              />
            </View>
          </>
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={friendRequestStrings.formatAcceptTitle(formatNameWithHandle(profile))}
        body={friendRequestStrings.visibilityNotice}
        confirmLabel={friendRequestStrings.accept}
        cancelLabel={commonStrings.notNow}
        isLoading={acceptAction.isPending}
        onConfirm={acceptAction.runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
