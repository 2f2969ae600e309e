import { readDocument } from '../testing/inspection';
import { OWNER_ID, setUpGlobeBackend, type StoredMoment } from './testing/globeBackend';

const backend = setUpGlobeBackend();

const findOwnPost = (userId: string, { localDate }: StoredMoment) =>
  backend.invokeCallable('findOwnGlobePost', userId, { localDate });

it('returns the id of the post to its owner', async () => {
  const { moment, post } = await backend.publishMoment();

  expect(await findOwnPost(OWNER_ID, moment)).toEqual({ postId: post.id });
});

it('returns null to another user', async () => {
  const { moment } = await backend.publishMoment();

  expect(await findOwnPost('sven', moment)).toEqual({ postId: null });
});

it('leaves the id of the post out of the moment, which friends can read', async () => {
  const { moment, post } = await backend.publishMoment();

  expect(JSON.stringify(await readDocument(backend, `moments/${moment.id}`))).not.toContain(
    post.id,
  );
});
