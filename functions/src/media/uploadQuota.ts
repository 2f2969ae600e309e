import {
  AppError,
  BYTES_PER_MB,
  type CallableRequest,
  DAY_MS,
  parseMediaKey,
} from '@fernday/domain';
import { sumBy, uniqBy } from 'es-toolkit';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

/** About 60 retakes of the largest video. */
const MAX_DAILY_BYTE_COUNT = 500 * BYTES_PER_MB;
const MAX_DAILY_FILE_COUNT = 1_000;
const MAX_DAILY_AVATAR_COUNT = 20;

export type UploadFile = CallableRequest<'createUploadUrls'>['files'][number];

async function assertWithinQuota(
  quotaRef: DocumentReference,
  newFiles: UploadFile[],
): Promise<void> {
  const storedFiles: UploadFile[] = (await quotaRef.get()).get('files') ?? [];
  const files = uniqBy(
    [...storedFiles, ...newFiles],
    ({ key, byteCount }) => `${key}:${byteCount}`,
  );
  const byteCount = sumBy(files, file => file.byteCount);
  const avatarCount = files.filter(({ key }) => parseMediaKey(key)?.kind === 'avatar').length;
  const addsAvatar = newFiles.some(({ key }) => parseMediaKey(key)?.kind === 'avatar');
  if (
    byteCount > MAX_DAILY_BYTE_COUNT ||
    files.length > MAX_DAILY_FILE_COUNT ||
    (addsAvatar && avatarCount > MAX_DAILY_AVATAR_COUNT)
  ) {
    throw new AppError(
      'upload-limit-reached',
      `${byteCount} bytes in ${files.length} files, of which ${avatarCount} are avatars, exceed the daily quota`,
    );
  }
}

/**
 * Adds `files` to the uploads of `userId` for the current UTC day, or rejects with
 * `upload-limit-reached`. A file counts once, so retries during an outage do not use up the quota.
 */
export async function consumeUploadQuota(
  { clock, firestore }: Dependencies,
  userId: string,
  files: UploadFile[],
): Promise<void> {
  const dayIndex = Math.floor(clock.now().getTime() / DAY_MS);
  const quotaRef = firestore.doc(`rateLimits/uploads_${userId}_${dayIndex}`);
  await assertWithinQuota(quotaRef, files);
  await quotaRef.set(
    {
      userId,
      files: FieldValue.arrayUnion(...files),
      expiresAt: new Date((dayIndex + 1) * DAY_MS),
    },
    { merge: true },
  );
  // The second check sees concurrent calls. A transaction would make the two uploads of every capture
  // contend.
  await assertWithinQuota(quotaRef, files);
}
