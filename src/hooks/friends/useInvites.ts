import type { Invite, Person } from '@fernday/domain';
import { friendRequestStrings, inviteStrings } from '@fernday/strings';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';

import { type FriendAction, useFriendAction } from './useFriendActions';

const OWN_INVITE_KEY = ['invite'];

export function useOwnInvite(): UseQueryResult<Invite> {
  const { friends } = useServices().repositories;
  return useQuery({ queryKey: OWN_INVITE_KEY, queryFn: () => friends.getOrCreateInvite() });
}

export function useRevokeInvites(onSuccess: () => void): FriendAction {
  const { friends } = useServices().repositories;
  const queryClient = useQueryClient();
  return useFriendAction(async () => {
    // The server may have revoked the code even when its response is lost.
    await friends
      .revokeInvites()
      .finally(() => void queryClient.resetQueries({ queryKey: OWN_INVITE_KEY }));
    return inviteStrings.revoked;
  }, onSuccess);
}

export function useInviter(code: string): UseQueryResult<Person> {
  const { friends } = useServices().repositories;
  return useQuery({ queryKey: ['inviter', code], queryFn: () => friends.findInviter(code) });
}

export function useAcceptInvite(
  code: string,
  inviterName: string,
  onSuccess: () => void,
): FriendAction {
  const { friends } = useServices().repositories;
  return useFriendAction(
    () =>
      friends
        .acceptInvite(code)
        .then(() => friendRequestStrings.formatAcceptedMessage(inviterName)),
    onSuccess,
  );
}
