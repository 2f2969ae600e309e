import { getErrorReason } from '@fernday/domain';
import { addFriendStrings, getErrorMessage } from '@fernday/strings';
import { useState } from 'react';

import { parseFriendSearch } from '@/lib/friends/friendSearch';

import { useInviter } from './useInvites';
import { usePersonSearch } from './useProfile';

interface FriendSearch {
  foundInviteCode: string | null;
  foundUserId: string | null;
  errorMessage: string | undefined;
  isSearching: boolean;
  startSearch(input: string): void;
  clearSearch(): void;
}

/**
 * Looks up a handle or an invite. Input that can be both is tried as a code first, so that a handle
 * equal to someone's code cannot intercept their invite.
 */
export function useFriendSearch(): FriendSearch {
  const [submittedInput, setSubmittedInput] = useState<string | null>(null);
  const terms = submittedInput === null ? null : parseFriendSearch(submittedInput);
  const { inviteCode = null, handle = null } = terms ?? {};
  const inviterQuery = useInviter(inviteCode);
  const shouldSearchHandle =
    inviteCode === null || getErrorReason(inviterQuery.error) === 'invite-not-found';
  const searchedHandle = shouldSearchHandle ? handle : null;
  const personQuery = usePersonSearch(searchedHandle);
  const { error, isFetching, refetch } = searchedHandle === null ? inviterQuery : personQuery;

  function formatSearchError(): string | undefined {
    if (submittedInput !== null && terms === null) {
      return addFriendStrings.invalidSearch;
    }
    if (inviteCode !== null && getErrorReason(error) === 'user-not-found') {
      return addFriendStrings.noMatch;
    }
    return error ? getErrorMessage(error) : undefined;
  }

  return {
    foundInviteCode: inviterQuery.isSuccess ? inviteCode : null,
    foundUserId: personQuery.isSuccess ? personQuery.data.userId : null,
    errorMessage: formatSearchError(),
    isSearching: isFetching,
    startSearch: input =>
      terms && input === submittedInput ? void refetch() : setSubmittedInput(input),
    clearSearch: () => setSubmittedInput(null),
  };
}
