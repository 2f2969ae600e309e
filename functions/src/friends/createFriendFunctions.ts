import { syncFriendshipActivity } from '../activity/friendshipActivity';
import { syncMomentActivity } from '../activity/momentActivity';
import { defineCallable } from '../core/defineCallable';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { removeOwnTag } from '../tags/removeOwnTag';
import { setTags } from '../tags/setTags';
import { blockUser, unblockUser } from './blocking';
import { findUser } from './findUser';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from './friendRequests';
import { acceptInvite, findInviter, getOrCreateInvite, revokeInvites } from './invites';
import { removeFriend } from './removeFriend';
import { reportUser } from './reportUser';

export function createFriendFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    findUser: defineCallable(getDependencies, 'findUser', findUser),
    sendFriendRequest: defineCallable(getDependencies, 'sendFriendRequest', sendFriendRequest),
    acceptFriendRequest: defineCallable(
      getDependencies,
      'acceptFriendRequest',
      acceptFriendRequest,
    ),
    declineFriendRequest: defineCallable(
      getDependencies,
      'declineFriendRequest',
      declineFriendRequest,
    ),
    cancelFriendRequest: defineCallable(
      getDependencies,
      'cancelFriendRequest',
      cancelFriendRequest,
    ),
    removeFriend: defineCallable(getDependencies, 'removeFriend', removeFriend),
    blockUser: defineCallable(getDependencies, 'blockUser', blockUser),
    unblockUser: defineCallable(getDependencies, 'unblockUser', unblockUser),
    reportUser: defineCallable(getDependencies, 'reportUser', reportUser),
    getOrCreateInvite: defineCallable(getDependencies, 'getOrCreateInvite', getOrCreateInvite),
    revokeInvites: defineCallable(getDependencies, 'revokeInvites', revokeInvites),
    findInviter: defineCallable(getDependencies, 'findInviter', findInviter),
    acceptInvite: defineCallable(getDependencies, 'acceptInvite', acceptInvite),
    setTags: defineCallable(getDependencies, 'setTags', setTags),
    removeOwnTag: defineCallable(getDependencies, 'removeOwnTag', removeOwnTag),
    syncFriendshipActivity: defineTrigger(getDependencies, 'friendships', syncFriendshipActivity),
    syncMomentActivity: defineTrigger(getDependencies, 'moments', syncMomentActivity),
  };
}
