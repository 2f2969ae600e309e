import { handleSchema, inviteCodeSchema } from '@fernday/domain';

/** Both fields are set for ten letters and digits, which can be a code or a handle. */
interface FriendSearchTerms {
  inviteCode: string | null;
  handle: string | null;
}

/** Returns null when `input` is not a handle, an invite code, or a text that contains an invite. */
export function parseFriendSearch(input: string): FriendSearchTerms | null {
  const handle = handleSchema.safeParse(input).data ?? null;
  const inviteCode = inviteCodeSchema.safeParse(input).data ?? null;
  return handle === null && inviteCode === null ? null : { inviteCode, handle };
}
