import { friendRequestStrings, getDisplayName } from '@fernday/strings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useSendRequest } from '@/hooks/friends/useFriendActions';
import { useProfile } from '@/hooks/friends/useProfile';

export function AddFriendButton({
  userId,
  size,
}: {
  userId: string;
  size: 'large' | 'small';
}): ReactNode {
  const name = getDisplayName(useProfile(userId));
  const sendRequest = useSendRequest(userId);
  return (
    <Button
      label={friendRequestStrings.add}
      accessibilityLabel={friendRequestStrings.formatAddLabel(name)}
      icon={size === 'large' ? UserPlus : undefined}
      size={size}
      variant={size === 'large' ? 'primary' : 'tinted'}
      isLoading={sendRequest.isPending}
      onPress={sendRequest.runAction}
    />
  );
}
