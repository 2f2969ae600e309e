import { createMedia, createMoment, createUser } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();
const SUPERSEDED_KEY = 'moments/ada/2027-03-05/superseded.jpg';
const AVATAR_KEY = 'avatars/ada/photo.jpg';

function removeMedia(userId: string, key: string): Promise<void> {
  return backend.invokeCallable('removeMedia', userId, { keys: [key] });
}

beforeEach(async () => {
  await createUser(backend, 'ada', { avatarKind: 'photo', avatarValue: AVATAR_KEY });
  await createMedia(backend, AVATAR_KEY);
  await createMedia(backend, SUPERSEDED_KEY);
});

it("removes the caller's unreferenced object", async () => {
  await removeMedia('ada', SUPERSEDED_KEY);

  expect(await backend.mediaStore.getByteCount(SUPERSEDED_KEY)).toBeNull();
});

it('succeeds when it is repeated', async () => {
  await removeMedia('ada', SUPERSEDED_KEY);

  await expect(removeMedia('ada', SUPERSEDED_KEY)).resolves.toBeUndefined();
});

it.each(['mediaKey', 'thumbKey'] as const)("keeps a moment's %s", async fieldName => {
  const moment = await createMoment(backend, { ownerId: 'ada' });

  await removeMedia('ada', moment[fieldName]);

  expect(await backend.mediaStore.getByteCount(moment[fieldName])).not.toBeNull();
});

it('keeps the current avatar', async () => {
  await removeMedia('ada', AVATAR_KEY);

  expect(await backend.mediaStore.getByteCount(AVATAR_KEY)).not.toBeNull();
});

it("refuses another user's object", async () => {
  await createUser(backend, 'ben');

  await expectRefusal(removeMedia('ben', SUPERSEDED_KEY), 'permission-denied');
  expect(await backend.mediaStore.getByteCount(SUPERSEDED_KEY)).not.toBeNull();
});

it('fails while the store is down, so that the phone can retry', async () => {
  jest.spyOn(backend.mediaStore, 'remove').mockRejectedValue(new Error('Store is down'));

  await expect(removeMedia('ada', SUPERSEDED_KEY)).rejects.toThrow('Store is down');
});
