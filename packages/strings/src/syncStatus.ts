import type { ErrorReason } from '@fernday/domain';

type DelayReason = ErrorReason | 'offline';

const STATUS_NAMES = {
  saved: 'Saved',
  'partly-saved': 'A change wasn’t saved',
  uploading: 'Uploading',
  saving: 'Saving',
  waiting: 'Not saved yet, retrying',
  failed: 'Not saved',
  'local-only': 'Only on this phone',
};

/** Each reason belongs either to the status `waiting` or to `failed`. */
const REASON_NAMES: Partial<Record<DelayReason, string>> = {
  offline: 'Waiting for network',
  unreachable: 'Can’t reach the server',
  'server-error': 'Server trouble, retrying',
  'rate-limited': 'Server busy, retrying',
  'upload-limit-reached': 'Daily limit, uploads later',
  'clock-incorrect': 'Check this phone’s date',
  unauthenticated: 'Waiting for sign-in',
  'storage-full': 'Not saved: storage is full',
  'media-too-large': 'Not saved: too large',
  'media-invalid': 'Not saved: unreadable file',
  'media-missing': 'Not saved: missing file',
};

/** Returns the short text of a sync status, which names its `reason` where that has a name. */
export function formatSyncStatus(status: {
  kind: keyof typeof STATUS_NAMES;
  reason?: DelayReason;
}): string {
  return (status.reason && REASON_NAMES[status.reason]) ?? STATUS_NAMES[status.kind];
}
