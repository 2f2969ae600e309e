export const LINK_PREFIX = 'fernday://';

export const TODAY_LINK = `${LINK_PREFIX}today`;
export const FRIENDS_LINK = `${LINK_PREFIX}friends`;

export function getMomentLink(momentId: string): string {
  return `${LINK_PREFIX}moment/${momentId}`;
}

export function getInviteLink(inviteCode: string): string {
  return `${LINK_PREFIX}invite/${inviteCode}`;
}
