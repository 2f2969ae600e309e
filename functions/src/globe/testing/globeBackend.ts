import { randomUUID } from 'node:crypto';

import {
  createPlace,
  DAY_MS,
  getMediaContentType,
  getMomentMediaKeys,
  type GlobePost,
  globePostSchema,
  MEDIA_URL_TTL_MS,
  type MediaKeys,
  type Moment,
} from '@fernday/domain';

import { createUsers } from '../../friends/testing/friendFactories';
import { createMoment } from '../../testing/factories';
import { listMediaKeys, readDocument } from '../../testing/inspection';
import { setUpTestBackend } from '../../testing/testBackend';
import { createTaggedPhoto, EXACT_POSITION, TAGGED_VIDEO } from './mediaFixtures';

export const OWNER_ID = 'olivia';
export const STRANGER_IDS = ['sven', 'tara', 'uma'];

export type StoredMoment = Moment & { id: string };
type MomentOptions = Partial<Moment> & { content?: Buffer };

/** A test backend with an owner, three strangers and the actions of the owner's phone. */
export function setUpGlobeBackend() {
  const backend = setUpTestBackend();
  beforeEach(async () => {
    await createUsers(backend, OWNER_ID, ...STRANGER_IDS);
    // Discards the events of these users, whose delivery would change nothing.
    await backend.takeChanges();
  });

  async function storeMedia({ mediaKey, thumbKey }: MediaKeys, content?: Buffer): Promise<void> {
    const photo = await createTaggedPhoto();
    await backend.mediaStore.put(mediaKey, content ?? photo, getMediaContentType(mediaKey));
    await backend.mediaStore.put(thumbKey, photo, getMediaContentType(thumbKey));
  }

  /** Writes the moment without delivering its event. `content` replaces its media file. */
  async function createGlobeMoment({ content, ...fields }: MomentOptions = {}) {
    const moment = await createMoment(backend, {
      ownerId: OWNER_ID,
      visibility: 'globe',
      place: createPlace(EXACT_POSITION),
      ...fields,
    });
    await storeMedia(moment, content ?? (moment.mediaType === 'video' ? TAGGED_VIDEO : undefined));
    return moment;
  }

  async function listPosts(): Promise<GlobePost[]> {
    const { docs } = await backend.firestore.collection('globePosts').get();
    return docs.map(snapshot => ({ ...globePostSchema.parse(snapshot.data()), id: snapshot.id }));
  }

  return {
    ...backend,
    createGlobeMoment,
    listPosts,
    listGlobeKeys: () => listMediaKeys(backend, 'globe/'),
    readMoment: ({ id }: StoredMoment) => readDocument(backend, `moments/${id}`),

    async publishMoment(
      options?: MomentOptions,
    ): Promise<{ moment: StoredMoment; post: GlobePost }> {
      const moment = await createGlobeMoment(options);
      await backend.runTriggers();
      const postOwner = await readDocument(backend, `globePostOwners/${moment.id}`);
      const post = (await listPosts()).find(({ id }) => id === postOwner?.postId);
      if (!post) {
        throw new Error(`The trigger did not publish moments/${moment.id}`);
      }
      return { moment, post };
    },

    async updateMoment({ id }: StoredMoment, fields: Partial<Moment>): Promise<void> {
      await backend.firestore.doc(`moments/${id}`).update(fields);
    },

    async retakeMoment(moment: StoredMoment): Promise<void> {
      const keys = getMomentMediaKeys({ ...moment, captureId: randomUUID() });
      await storeMedia(keys);
      await backend.firestore.doc(`moments/${moment.id}`).update({ ...keys });
    },

    async deleteMoment({ id }: StoredMoment): Promise<void> {
      await backend.firestore.doc(`moments/${id}`).delete();
    },

    /** Gives each of `STRANGER_IDS` an account of the age `ageMs`, with three sealed moments. */
    async addStrangerHistory({ ageMs = 7 * DAY_MS } = {}): Promise<void> {
      const createdAt = new Date(backend.clock.now().getTime() - ageMs);
      const localDates = ['2027-03-01', '2027-03-02', '2027-03-03'];
      for (const ownerId of STRANGER_IDS) {
        await backend.firestore.doc(`users/${ownerId}`).update({ createdAt });
        await Promise.all(
          localDates.map(localDate => createMoment(backend, { ownerId, localDate })),
        );
      }
      await backend.takeChanges();
    },

    async reportPost({ id: postId }: Pick<GlobePost, 'id'>, reporterIds: string[]): Promise<void> {
      for (const reporterId of reporterIds) {
        await backend.invokeCallable('reportGlobePost', reporterId, { postId, reason: 'spam' });
      }
    },

    async getStrangerUrls({ mediaKey, thumbKey }: MediaKeys): Promise<(string | null)[]> {
      const request = { keys: [mediaKey, thumbKey], ttlMs: MEDIA_URL_TTL_MS };
      return (await backend.invokeCallable('getMediaUrls', 'sven', request)).urls;
    },
  };
}
