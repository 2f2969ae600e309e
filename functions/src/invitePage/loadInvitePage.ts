import { getErrorReason, HOUR_MS, inviteCodeSchema } from '@fernday/domain';

import { readUser } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { readOpenInvite } from '../friends/invites';

/** Applies to each network, so that codes cannot be enumerated without an account. */
export const PAGE_VIEW_LIMIT: RateLimit = { name: 'invite-page', maxCount: 120, windowMs: HOUR_MS };

/** cloudfunctions.net and the emulator remove `/invite`, the function's name, from the path. */
const CODE_PATH_REGEX = /^(?:\/invite)?\/([\w-]+)/;

export type InvitePage =
  | { state: 'open'; statusCode: 200; code: string; inviterName: string }
  | { state: 'expired'; statusCode: 404 }
  | { state: 'unavailable'; statusCode: 429 | 503; code: string };

/** Unknown, revoked and expired codes and deleted inviters are indistinguishable. */
const EXPIRED_PAGE: InvitePage = { state: 'expired', statusCode: 404 };

export async function loadInvitePage(
  dependencies: Dependencies,
  path: string,
  network: string,
): Promise<InvitePage> {
  const code = inviteCodeSchema.safeParse(CODE_PATH_REGEX.exec(path)?.[1]).data;
  if (code === undefined) {
    return EXPIRED_PAGE;
  }
  try {
    await consumeRateLimit(dependencies, PAGE_VIEW_LIMIT, { address: network });
    const invite = await readOpenInvite(dependencies, code);
    const inviter = invite && (await readUser(dependencies.firestore, invite.inviterId));
    return inviter
      ? { state: 'open', statusCode: 200, code, inviterName: inviter.displayName }
      : EXPIRED_PAGE;
  } catch (error) {
    if (getErrorReason(error) === 'rate-limited') {
      return { state: 'unavailable', statusCode: 429, code };
    }
    dependencies.logger.error('Failed to load an invite page', error);
    return { state: 'unavailable', statusCode: 503, code };
  }
}
