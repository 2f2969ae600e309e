import { parse } from 'node:path';

import { type GlobePost, HOUR_MS, type MediaType } from '@fernday/domain';
import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore';

import { createUser } from '../testing/factories';
import { readDocument } from '../testing/inspection';
import { setUpTestClients } from '../testing/testClients';
import { setUpGlobeBackend } from './testing/globeBackend';
import { CAMERA_MODEL } from './testing/mediaFixtures';

const backend = setUpGlobeBackend();
const { createClients } = setUpTestClients(backend);

const OWNER = { id: 'owner-id', handle: 'quiet_fern', displayName: 'Wilhelmina' };
const NOTE = 'Lunch outside our house';
const FRIEND_ID = 'tagged-friend';

async function publishDetailedMoment(mediaType: MediaType = 'photo') {
  const { id, ...profile } = OWNER;
  await createUser(backend, id, { ...profile, friendIds: [FRIEND_ID] });
  await createUser(backend, FRIEND_ID, { friendIds: [id] });
  const now = backend.clock.now().getTime();
  return backend.publishMoment({
    ownerId: id,
    mediaType,
    mood: 'calm',
    note: NOTE,
    taggedUserIds: [FRIEND_ID],
    weather: { tempC: 18, symbol: 'sunny', fetchedAt: now },
    sealAt: now + HOUR_MS,
  });
}

/** Returns every path, field, URL, response header and file byte that a stranger can obtain. */
async function collectStrangerData(post: GlobePost): Promise<string> {
  const { firestore } = createClients('sven');
  await backend.reportPost(post, ['sven']);
  const results = await Promise.all([
    getDocs(query(collection(firestore, 'globePosts'), limit(300))),
    getDocs(query(collection(firestore, 'reports'), where('reporterId', '==', 'sven'))),
  ]);
  const texts = results
    .flatMap(result => result.docs)
    .map(snapshot => JSON.stringify([snapshot.ref.path, snapshot.data()]));
  expect(texts).toHaveLength(2);

  for (const url of await backend.getStrangerUrls(post)) {
    const response = await fetch(url!);
    expect(response.status).toBe(200);
    const content = Buffer.from(await response.arrayBuffer());
    texts.push(
      decodeURIComponent(url!),
      JSON.stringify([...response.headers]),
      content.toString('latin1'),
    );
  }
  return texts.join('\n');
}

it.each(['photo', 'video'] as const)(
  'gives a stranger nothing that identifies the owner of a %s',
  async mediaType => {
    const { moment, post } = await publishDetailedMoment(mediaType);
    const captureId = parse(moment.mediaKey).name;
    const privateValues = [
      ...Object.values(OWNER),
      ...[moment.id, captureId, String(moment.capturedAt), NOTE, FRIEND_ID],
      ...['43.47', '11.89', '43.4674', '11.8851', CAMERA_MODEL, 'Exif'],
    ];

    const strangerData = await collectStrangerData(post);

    expect(privateValues.filter(value => strangerData.includes(value))).toEqual([]);
  },
);

it('stores only the public fields in a post', async () => {
  const { post } = await publishDetailedMoment();

  const fieldNames = Object.keys((await readDocument(backend, `globePosts/${post.id}`))!);

  expect(fieldNames.sort().join(' ')).toBe(
    'expiresAt geohashPrefixes lat lon mediaKey mediaType mood samplingKey thumbHash thumbKey weather',
  );
});

it.each(['moments', 'globePostOwners'])(
  'denies a stranger the post’s document in %s',
  async collectionName => {
    const { moment } = await publishDetailedMoment();
    const { firestore } = createClients('sven');

    await expect(getDoc(doc(firestore, collectionName, moment.id))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

it('denies a stranger the original media', async () => {
  const { moment } = await publishDetailedMoment();

  expect(await backend.getStrangerUrls(moment)).toEqual([null, null]);
});
