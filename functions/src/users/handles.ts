import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Handles with which a user could pose as the operator. Underscores are ignored. */
const RESERVED_HANDLE_REGEX =
  /^(fernday.*|admin|administrator|help|moderator|official|security|staff|support)$/;

/**
 * Returns true when `userId` can have the handle of `reservation`, a snapshot of `handles/{handle}`.
 * A user who already has a reserved handle keeps it.
 */
export function isHandleAvailable(reservation: DocumentSnapshot, userId: string): boolean {
  return reservation.exists
    ? reservation.get('userId') === userId
    : !RESERVED_HANDLE_REGEX.test(reservation.id.replaceAll('_', ''));
}
