import type { UserReportReason } from '@fernday/domain';
import {
  blockedPeopleStrings,
  friendRequestStrings,
  getDisplayName,
  personMenuStrings,
  tagStrings,
} from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useToast } from '@/hooks/ui/useToast';

import { useProfile } from './useProfile';

export interface FriendAction {
  isPending: boolean;
  /** Does nothing while an earlier call is pending. */
  runAction(): void;
}

/** The toast that follows each method of the friend repository, given the person's name. */
const MESSAGE_FORMATTERS = {
  acceptRequest: friendRequestStrings.formatAcceptedMessage,
  declineRequest: () => friendRequestStrings.declined,
  cancelRequest: () => friendRequestStrings.cancelled,
  removeFriend: personMenuStrings.formatRemovedMessage,
  blockUser: personMenuStrings.formatBlockedMessage,
  unblockUser: () => blockedPeopleStrings.unblocked,
};

/** Runs a server call and shows a toast: the text that `callServer` resolves with, or its failure. */
export function useFriendAction(
  callServer: () => Promise<string>,
  onSuccess?: () => void,
): FriendAction {
  const { showErrorToast, showToast } = useToast();
  const { isPending, mutate } = useMutation({
    mutationFn: callServer,
    onError: error => showErrorToast(error),
    onSuccess(message) {
      onSuccess?.();
      showToast(message);
    },
  });
  return {
    isPending,
    runAction() {
      if (!isPending) {
        mutate();
      }
    },
  };
}

/** Changes the relationship between the user and `userId`. */
export function useRelationshipAction(
  actionName: keyof typeof MESSAGE_FORMATTERS,
  userId: string,
  onSuccess?: () => void,
): FriendAction {
  const { friends } = useServices().repositories;
  const name = getDisplayName(useProfile(userId));
  return useFriendAction(
    () => friends[actionName](userId).then(() => MESSAGE_FORMATTERS[actionName](name)),
    onSuccess,
  );
}

export function useSendRequest(userId: string): FriendAction {
  const { friends } = useServices().repositories;
  const name = getDisplayName(useProfile(userId));
  return useFriendAction(async () => {
    const { status } = await friends.sendRequest(userId);
    return status === 'accepted'
      ? friendRequestStrings.formatAcceptedMessage(name)
      : friendRequestStrings.formatSentMessage(name);
  });
}

export function useRemoveOwnTag(momentId: string, onSuccess: () => void): FriendAction {
  const { sharedMoments } = useServices().repositories;
  return useFriendAction(
    () => sharedMoments.removeOwnTag(momentId).then(() => tagStrings.removed),
    onSuccess,
  );
}

export function useReportUser(userId: string): (reason: UserReportReason) => Promise<void> {
  const { friends } = useServices().repositories;
  return reason => friends.reportUser(userId, reason);
}
