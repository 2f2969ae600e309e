import { DAY_MS, MEDIA_URL_TTL_MS } from '@fernday/domain';
import { countBy, groupBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { readUser } from '../../core/documents';
import { postOwnerSchema, queryPostOwners } from '../postOwners';
import type { ModerationDependencies } from './actions';

const REVIEW_PERIOD_MS = 30 * DAY_MS;

const reportSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('globe-post'), globePostId: z.string(), reason: z.string() }),
  z.object({ kind: z.literal('person'), reportedUserId: z.string(), reason: z.string() }),
]);
type Report = z.infer<typeof reportSchema>;

interface UserSummary {
  userId: string;
  handle?: string;
  isGlobeBanned?: boolean;
}

interface PostSummary {
  postId: string;
  status: 'live' | 'removed' | 'ended';
  owner?: UserSummary;
  mediaUrl?: string;
}

type Reported<Summary> = Summary & { reasonCounts: Record<string, number> };

async function summarizeUser(firestore: Firestore, userId: string): Promise<UserSummary> {
  const user = await readUser(firestore, userId);
  return { userId, handle: user?.handle, isGlobeBanned: user?.isGlobeBanned };
}

async function summarizePost(
  { firestore, mediaStore }: ModerationDependencies,
  postId: string,
): Promise<PostSummary> {
  const [snapshot] = (await queryPostOwners(firestore, 'postId', postId).get()).docs;
  if (!snapshot) {
    return { postId, status: 'ended' };
  }
  const { ownerId, isRemoved, mediaCopy, reportedKey } = postOwnerSchema.parse(snapshot.data());
  const withdrawnStatus = isRemoved ? 'removed' : 'ended';
  const hasMedia = reportedKey !== null && (await mediaStore.exists(reportedKey));
  return {
    postId,
    status: mediaCopy ? 'live' : withdrawnStatus,
    owner: await summarizeUser(firestore, ownerId),
    mediaUrl: hasMedia ? await mediaStore.getUrl(reportedKey, MEDIA_URL_TTL_MS) : undefined,
  };
}

/** Returns one summary for each key of `reportsBySubjectId`, by descending report count. */
function summarizeSubjects<Summary>(
  reportsBySubjectId: Record<string, Report[]>,
  summarizeSubject: (subjectId: string) => Promise<Summary>,
): Promise<Reported<Summary>[]> {
  return Promise.all(
    Object.entries(reportsBySubjectId)
      .sort(([, left], [, right]) => right.length - left.length)
      .map(async ([subjectId, reports]) => ({
        ...(await summarizeSubject(subjectId)),
        reasonCounts: countBy(reports, report => report.reason),
      })),
  );
}

export async function listReports(
  dependencies: ModerationDependencies,
): Promise<{ posts: Reported<PostSummary>[]; people: Reported<UserSummary>[] }> {
  const { clock, firestore } = dependencies;
  const startTime = new Date(clock.now().getTime() - REVIEW_PERIOD_MS);
  const { docs } = await firestore.collection('reports').where('createdAt', '>', startTime).get();
  const reports = docs.map(snapshot => reportSchema.parse(snapshot.data()));
  const postReports = reports.filter(report => report.kind === 'globe-post');
  const personReports = reports.filter(report => report.kind === 'person');
  return {
    posts: await summarizeSubjects(
      groupBy(postReports, report => report.globePostId),
      postId => summarizePost(dependencies, postId),
    ),
    people: await summarizeSubjects(
      groupBy(personReports, report => report.reportedUserId),
      userId => summarizeUser(firestore, userId),
    ),
  };
}
