import { getErrorReason, inviteCodeSchema } from '@fernday/domain';
import { errorMessages, friendStrings, inviteStrings, tabStrings } from '@fernday/strings';
import { StackActions, useNavigation } from '@react-navigation/native';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useInviter } from '@/hooks/friends/useInvites';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { InviteOffer } from './InviteOffer';

export function InviteScreen({ route }: RootScreenProps<'Invite'>): ReactNode {
  const code = inviteCodeSchema.safeParse(route.params.inviteCode).data;
  return (
    <StackScreen title={inviteStrings.title} overline={tabStrings.friends}>
      <View className="-mx-4 grow">
        {code === undefined ? <InvalidInvite /> : <InviteLookup code={code} />}
      </View>
    </StackScreen>
  );
}

function InviteLookup({ code }: { code: string }): ReactNode {
  const { data: inviter, error, refetch } = useInviter(code);

  if (getErrorReason(error) === 'invite-not-found') {
    return <InvalidInvite />;
  }
  if (inviter) {
    return <InviteOffer code={code} inviter={inviter} />;
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <InviteSkeleton />;
}

function InvalidInvite(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      art={<BadgedCharacterArt character="ghost" icon={Link2Off} />}
      title={inviteStrings.unavailableTitle}
      body={errorMessages['invite-not-found']}
    >
      <Button
        label={friendStrings.addByHandle}
        variant="tinted"
        onPress={() =>
          navigation.dispatch(StackActions.popTo('AddFriend', { focusesSearch: true }))
        }
      />
    </EmptyState>
  );
}

function InviteSkeleton(): ReactNode {
  return (
    <View className="grow justify-center px-8 pb-16">
      <Skeleton className="items-center gap-3">
        <View className="mb-3 h-28 w-28 rounded-full bg-muted" />
        <View className="h-6 w-2/3 rounded-full bg-muted" />
        <View className="h-3.5 w-full rounded-full bg-muted" />
        <View className="h-3.5 w-5/6 rounded-full bg-muted" />
        <View className="mt-6 h-control w-full rounded-button bg-muted" />
      </Skeleton>
    </View>
  );
}
