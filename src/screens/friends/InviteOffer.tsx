import type { Person } from '@fernday/domain';
import { commonStrings, friendStrings, inviteStrings } from '@fernday/strings';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/profile/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUser } from '@/hooks/app/useSession';
import { useRelationship } from '@/hooks/friends/useFriends';
import { useAcceptInvite } from '@/hooks/friends/useInvites';

import { AvatarGroup } from './AvatarGroup';

export function InviteOffer({ code, inviter }: { code: string; inviter: Person }): ReactNode {
  const { userId, profile } = inviter;
  const navigation = useNavigation();
  const user = useUser();
  const relationship = useRelationship(userId);
  const acceptAction = useAcceptInvite(code, profile.displayName, () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Friends' })),
  );
  const inviterAvatar = <Avatar profile={profile} size={104} />;
  const bothAvatars = (
    <AvatarGroup center={inviterAvatar} right={<Avatar profile={user} size={88} />} />
  );

  if (relationship === 'self') {
    return (
      <EmptyState art={inviterAvatar} title={inviteStrings.ownTitle} body={inviteStrings.ownBody}>
        <Button
          label={friendStrings.invite}
          variant="tinted"
          onPress={() => navigation.dispatch(StackActions.popTo('AddFriend'))}
        />
      </EmptyState>
    );
  }
  if (relationship === 'friend' && !acceptAction.isPending) {
    return (
      <EmptyState
        art={bothAvatars}
        title={inviteStrings.formatFriendsTitle(profile.displayName)}
        body={inviteStrings.friendsBody}
      >
        <Button
          label={inviteStrings.openStory}
          variant="tinted"
          onPress={() => navigation.dispatch(StackActions.replace('FriendStory', { userId }))}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      art={bothAvatars}
      title={inviteStrings.formatInviteTitle(profile.displayName)}
      body={inviteStrings.formatInviteDescription(profile.handle)}
    >
      <Button
        label={inviteStrings.accept}
        isLoading={acceptAction.isPending}
        onPress={acceptAction.runAction}
      />
      <Button label={commonStrings.notNow} variant="plain" onPress={navigation.goBack} />
    </EmptyState>
  );
}
