import { DAY_MS, MEDIA_URL_TTL_MS } from '@fernday/domain';
import { compact, countBy, filterAsync, groupBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { readUser } from '../../core/documents';
import { postOwnerSchema, queryPostOwners } from '../postOwners';
import type { ModerationDependencies } from './actions';

const REVIEW_PERIOD_MS = 30 * DAY_MS;

/** `reporterId` is null after the reporter's account has been deleted. */
const baseReportSchema = z.object({ reporterId: z.string().nullable(), reason: z.string() });
const reportSchema = z.discriminatedUnion('kind', [
  baseReportSchema.extend({ kind: z.literal('globe-post'), globePostId: z.string() }),
  baseReportSchema.extend({ kind: z.literal('person'), reportedUserId: z.string() }),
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
  evidenceUrls?: string[];
}

type Reported<Summary> = Summary & {
  reasonCounts: Record<string, number>;
  reporters: (UserSummary | null)[];
};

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
  const { ownerId, isRemoved, mediaCopy, reportedKey, evidenceKeys } = postOwnerSchema.parse(
    snapshot.data(),
  );
  const withdrawnStatus = isRemoved ? 'removed' : 'ended';
  const keys = await filterAsync(
    compact([reportedKey, ...evidenceKeys]),
    async key => (await mediaStore.getByteCount(key)) !== null,
  );
  const latestMediaKey = keys.filter(key => !key.endsWith('.thumb.jpg')).at(-1);
  const signUrl = (key: string): Promise<string> => mediaStore.getUrl(key, MEDIA_URL_TTL_MS);
  return {
    postId,
    status: mediaCopy ? 'live' : withdrawnStatus,
    owner: await summarizeUser(firestore, ownerId),
    mediaUrl: latestMediaKey && (await signUrl(latestMediaKey)),
    evidenceUrls: await Promise.all(keys.map(signUrl)),
  };
}

/** Returns one summary for each key of `reportsBySubjectId`, by descending report count. */
function summarizeSubjects<Summary>(
  firestore: Firestore,
  reportsBySubjectId: Record<string, Report[]>,
  summarizeSubject: (subjectId: string) => Promise<Summary>,
): Promise<Reported<Summary>[]> {
  return Promise.all(
    Object.entries(reportsBySubjectId)
      .sort(([, left], [, right]) => right.length - left.length)
      .map(async ([subjectId, reports]) => ({
        ...(await summarizeSubject(subjectId)),
        reasonCounts: countBy(reports, report => report.reason),
        reporters: await Promise.all(
          reports.map(async ({ reporterId }) =>
            reporterId === null ? null : summarizeUser(firestore, reporterId),
          ),
        ),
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
      firestore,
      groupBy(postReports, report => report.globePostId),
      postId => summarizePost(dependencies, postId),
    ),
    people: await summarizeSubjects(
      firestore,
      groupBy(personReports, report => report.reportedUserId),
      userId => summarizeUser(firestore, userId),
    ),
  };
}
