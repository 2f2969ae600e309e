import { timestampSchema } from '@fernday/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

const mediaCopySchema = z.object({
  /** The `mediaKey` of the moment that was copied. */
  sourceKey: z.string(),
  mediaKey: z.string(),
  thumbKey: z.string(),
  thumbHash: z.string(),
});
export type MediaCopy = z.infer<typeof mediaCopySchema>;

/**
 * Parses `globePostOwners/{momentId}`, the only document that links a post to its owner. It is kept
 * after a withdrawal, so a moment that is shared again has the same `postId`, reports and
 * `isRemoved`.
 */
export const postOwnerSchema = z.object({
  postId: z.string(),
  ownerId: z.string(),
  samplingKey: z.number(),
  /** The media of the live post, or null while nothing is published. */
  mediaCopy: mediaCopySchema.nullable(),
  /** Keys of withdrawn copies that are still to be removed from the media store. */
  obsoleteKeys: z.array(z.string()),
  /** The moment's last `mediaKey` that did not parse or exceeded the limits. */
  invalidKey: z.string().nullable(),
  /** The moment's `mediaKey` at the latest report. Only release 1 wrote it. */
  reportedKey: z.string().nullish(),
  /** Keys of the reported copies, oldest first. They stay in the media store as long as the reports. */
  evidenceKeys: z.array(z.string()).default([]),
  /**
   * The number of reports that count towards removal. It is not stored on the reports, where it would
   * tell a blocked reporter who owns the post.
   */
  trustedReportCount: z.number().default(0),
  /** True after removal by reports or by the operator. The moment cannot be published again. */
  isRemoved: z.boolean(),
  /** The `mediaKey` of the moment that the operator restored. Reports cannot remove that capture. */
  approvedKey: z.string().nullable().default(null),
  /** True after the post has expired, while the record is kept for its reports. */
  isArchived: z.boolean(),
  /** When the expiry job next processes this record. */
  expiresAt: timestampSchema,
});
export type PostOwner = z.infer<typeof postOwnerSchema>;

export function queryPostOwners(
  firestore: Firestore,
  fieldName: 'postId' | 'ownerId',
  value: string,
): Query {
  return firestore.collection('globePostOwners').where(fieldName, '==', value);
}

export function queryPostReports(firestore: Firestore, postId: string): Query {
  return firestore.collection('reports').where('globePostId', '==', postId);
}

export function getPostKeyPrefix(postId: string): string {
  return `globe/${postId}/`;
}
