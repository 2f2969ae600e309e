import {
  AppError,
  type CallableRequest,
  type CallableResponse,
  getMediaContentType,
  HOUR_MS,
  LATE_UPLOAD_WINDOW_MS,
  type LocalDate,
  MAX_PREVIEW_IMAGE_BYTES,
  MINUTE_MS,
  parseLocalDate,
} from '@fernday/domain';

import type { SignedInCaller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { readReferrers, requireOwnMediaKey } from './mediaReferences';
import { type PendingUpload, scheduleSweeps } from './sweepMedia';
import { consumeUploadQuota, type UploadFile } from './uploadQuota';

const UPLOAD_URL_TTL_MS = 15 * MINUTE_MS;
const UPLOAD_LIMIT: RateLimit = { name: 'uploads', maxCount: 300, windowMs: HOUR_MS };

/** The bounds of firestore.rules for creating a moment, relative to the start of its date in UTC. */
const EARLIEST_COMMIT_OFFSET_MS = -16 * HOUR_MS;
const LATEST_COMMIT_OFFSET_MS = 36 * HOUR_MS + LATE_UPLOAD_WINDOW_MS;

/**
 * Returns the last time at which a moment for `localDate` can be committed in any time zone. Throws
 * when `now` is outside the upload window of `localDate`.
 */
function getCommitDeadline(localDate: LocalDate, now: Date): number {
  const dayStartMs = parseLocalDate(localDate).getTime();
  if (Number.isNaN(dayStartMs)) {
    throw new AppError('invalid-request', `localDate ${localDate} is not a valid date`);
  }
  if (now.getTime() < dayStartMs + EARLIEST_COMMIT_OFFSET_MS) {
    throw new AppError(
      'clock-incorrect',
      `localDate ${localDate} is in the future in every time zone`,
    );
  }
  if (now.getTime() > dayStartMs + LATEST_COMMIT_OFFSET_MS) {
    throw new AppError('moment-too-late', `The upload window of localDate ${localDate} has ended`);
  }
  return dayStartMs + LATEST_COMMIT_OFFSET_MS;
}

function authorizeUpload(
  { key, byteCount }: UploadFile,
  { userId, user }: SignedInCaller,
  now: Date,
): PendingUpload {
  const parsedKey = requireOwnMediaKey(key, userId);
  const isPreviewImage = parsedKey.kind === 'avatar' || key.endsWith('.thumb.jpg');
  if (isPreviewImage && byteCount > MAX_PREVIEW_IMAGE_BYTES) {
    throw new AppError('media-too-large', `${key} exceeds ${MAX_PREVIEW_IMAGE_BYTES} bytes`);
  }
  if (parsedKey.kind === 'avatar') {
    return { key, commitDeadline: now.getTime() + UPLOAD_URL_TTL_MS };
  }
  if (!user) {
    throw new AppError('profile-required', `users/${userId} does not exist`);
  }
  return { key, commitDeadline: getCommitDeadline(parsedKey.localDate, now) };
}

/**
 * Refuses the first upload of a key that a document already refers to, which would add media to a
 * sealed moment. Repeating a completed upload is allowed, because it cannot replace the object.
 */
async function assertUploadsPrecedeCommit(
  { firestore, mediaStore }: Dependencies,
  files: UploadFile[],
): Promise<void> {
  const keys = files.map(file => file.key);
  const referrers = await readReferrers(firestore, keys);
  for (const key of keys) {
    if (referrers.has(key) && (await mediaStore.getByteCount(key)) === null) {
      throw new AppError('permission-denied', `${key} was committed without an upload`);
    }
  }
}

export async function createUploadUrls(
  dependencies: Dependencies,
  { files }: CallableRequest<'createUploadUrls'>,
  caller: SignedInCaller,
): Promise<CallableResponse<'createUploadUrls'>> {
  const { clock, firestore, mediaStore } = dependencies;
  const pendingUploads = files.map(file => authorizeUpload(file, caller, clock.now()));
  await consumeRateLimit(dependencies, UPLOAD_LIMIT, { userId: caller.userId }, files.length);
  await assertUploadsPrecedeCommit(dependencies, files);
  await consumeUploadQuota(dependencies, caller.userId, files);
  await scheduleSweeps(firestore, caller.userId, pendingUploads);

  const uploads = await Promise.all(
    files.map(({ key, byteCount }) =>
      mediaStore.createUploadUrl(key, {
        byteCount,
        contentType: getMediaContentType(key),
        ttlMs: UPLOAD_URL_TTL_MS,
      }),
    ),
  );
  return { uploads };
}
