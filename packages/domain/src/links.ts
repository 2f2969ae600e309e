export const LINK_PREFIX = 'fernday://';

export const TODAY_LINK = `${LINK_PREFIX}today`;
export const FRIENDS_LINK = `${LINK_PREFIX}friends`;

export function getMomentLink(momentId: string): string {
  return `${LINK_PREFIX}moment/${momentId}`;
}

/** Returns the link with which the invite page opens an installed app. */
export function getInviteLink(inviteCode: string): string {
  return `${LINK_PREFIX}invite/${inviteCode}`;
}

/** The path that both native projects claim on the host of `inviteOrigin`. */
export const INVITE_PATH_PREFIX = '/invite/';

/** Returns the link that users share. */
export function getInvitePageUrl(inviteOrigin: string, inviteCode: string): string {
  return `${inviteOrigin}${INVITE_PATH_PREFIX}${inviteCode}`;
}
