import { readMoment } from '../core/documents';
import { createUsers } from '../friends/testing/friendFactories';
import { createMoment, createUser } from '../testing/factories';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

function createTaggedMoment(localDate: string) {
  return createMoment(backend, {
    ownerId: 'ada',
    localDate,
    visibility: 'friends',
    taggedUserIds: ['ben', 'cleo'],
  });
}

beforeEach(async () => {
  await createUser(backend, 'ada', { friendIds: ['ben', 'cleo'] });
  await createUsers(backend, 'ben', 'stranger');
});

it('removes only the caller’s tag, also from a sealed moment', async () => {
  const { id } = await createTaggedMoment('2026-03-05');

  await backend.invokeCallable('removeOwnTag', 'ben', { momentId: id });

  expect(await readMoment(backend.firestore, id)).toMatchObject({
    state: 'sealed',
    taggedUserIds: ['cleo'],
  });
});

it('cannot be undone by the owner', async () => {
  const { id, localDate } = await createTaggedMoment('2027-03-05');
  await backend.invokeCallable('removeOwnTag', 'ben', { momentId: id });

  const response = await backend.invokeCallable('setTags', 'ada', {
    localDate,
    taggedUserIds: ['ben', 'cleo'],
  });

  expect(response.taggedUserIds).toEqual(['cleo']);
});

it('changes nothing for a caller who is not tagged', async () => {
  const { id, ...moment } = await createTaggedMoment('2027-03-05');

  await backend.invokeCallable('removeOwnTag', 'stranger', { momentId: id });

  expect(await readMoment(backend.firestore, id)).toEqual(moment);
});

it('does not reveal that a moment is missing', async () => {
  const call = backend.invokeCallable('removeOwnTag', 'stranger', { momentId: 'ada_2027-03-05' });

  await expect(call).resolves.toBeUndefined();
});
