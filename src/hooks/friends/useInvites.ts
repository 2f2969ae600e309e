import { getInvitePageUrl, type Invite, type Person } from '@fernday/domain';
import { friendRequestStrings, inviteStrings } from '@fernday/strings';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useUser } from '@/hooks/app/useSession';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';

import { type FriendAction, useFriendAction } from './useFriendActions';

const OWN_INVITE_KEY = ['invite'];

export interface OwnInvite extends Invite {
  url: string;
}

/** Refetches whenever the screen appears, because the invite can expire or be revoked elsewhere. */
export function useOwnInvite(): UseQueryResult<OwnInvite> {
  const { appInfo, repositories } = useServices();
  const { friendIds, blockedUserIds } = useUser();
  return useQuery({
    // The server replaces the invite after a removal or a block, on any of the user's phones.
    queryKey: [...OWN_INVITE_KEY, friendIds, blockedUserIds],
    async queryFn() {
      const invite = await repositories.friends.getOrCreateInvite();
      return { ...invite, url: getInvitePageUrl(appInfo.inviteOrigin, invite.code) };
    },
    enabled: useIsScreenVisible(),
    staleTime: 0,
    gcTime: 0,
  });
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

export function useInviter(code: string | null): UseQueryResult<Person> {
  const { friends } = useServices().repositories;
  return useQuery({
    queryKey: ['inviter', code],
    queryFn: code === null ? skipToken : () => friends.findInviter(code),
  });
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
