import {
  activitySchema,
  DAY_MS,
  exportJobSchema,
  friendshipSchema,
  globePostSchema,
  HOUR_MS,
  MEDIA_URL_TTL_MS,
  momentSchema,
  profileSchema,
  userSchema,
} from '@fernday/domain';
import { omit } from 'es-toolkit/object';
import type { ZodType } from 'zod';

import { createSignInSteps } from './auth/testing/signInSteps';
import { findMatchingPaths } from './deletion/testing/activeAccount';
import {
  downloadArchive,
  downloadVolume,
  readExportJob,
  runExport,
  unpackArchive,
} from './exports/testing/exportActions';
import { listReports } from './globe/moderation/listReports';
import { postOwnerSchema } from './globe/postOwners';
import { expectRefusal, listMediaKeys, readCollection } from './testing/inspection';
import {
  loadVersion1,
  readVersion1Documents,
  readVersion1File,
  VERSION_1,
} from './testing/releasedFormats/loadVersion1';
import { setUpTestBackend } from './testing/testBackend';

const backend = setUpTestBackend();

const { requestCode, verifyCode } = createSignInSteps(backend);
const { ownerId, inviteCode, signInCode } = VERSION_1;
const ownerEmail = `${ownerId}@example.test`;
const documents = readVersion1Documents();

function listPaths(prefix: string): string[] {
  return Object.keys(documents).filter(path => path.startsWith(prefix));
}

const ownerMoments = listPaths(`moments/${ownerId}_`).map(path => documents[path]!);

describe('the schemas', () => {
  const expectedDocuments = readVersion1Documents(Date.parse);

  // `unparsedFieldNames` are read only by queries, rules or a schema of their own.
  describe.each<{ name: string; schema: ZodType; unparsedFieldNames?: string[] }>([
    { name: 'activity', schema: activitySchema, unparsedFieldNames: ['expiresAt'] },
    { name: 'exportJobs', schema: exportJobSchema },
    { name: 'friendships', schema: friendshipSchema, unparsedFieldNames: ['userIds'] },
    { name: 'globePostOwners', schema: postOwnerSchema },
    { name: 'globePosts', schema: globePostSchema },
    { name: 'moments', schema: momentSchema, unparsedFieldNames: ['hasBeenTagged'] },
    { name: 'profiles', schema: profileSchema },
    {
      name: 'users',
      schema: userSchema,
      unparsedFieldNames: ['nextReminderAt', 'recentDeletions'],
    },
  ])('of $name', ({ name, schema, unparsedFieldNames = [] }) => {
    it.each(listPaths(`${name}/`))('keep every version 1 field of %s', path => {
      const parsedDocument = schema.parse({ id: path.split('/')[1], ...documents[path] });

      expect(parsedDocument).toMatchObject(omit(expectedDocuments[path]!, unparsedFieldNames));
    });
  });
});

describe('with version 1 data', () => {
  beforeEach(() => loadVersion1(backend));

  it('signs the owner in to the same account with a stored code', async () => {
    expect(await verifyCode(signInCode, ownerEmail, {})).toBe(ownerId);
  });

  it('reports the address of a signed-in owner', async () => {
    expect((await backend.invokeCallable('getEmailStatus', ownerId, {})).email).toBe(ownerEmail);
  });

  it('signs the owner in after a revoked session has deleted the auth user', async () => {
    await backend.invokeCallable('revokeOtherSessions', ownerId, { deviceToken: null });
    await backend.auth.deleteUser(ownerId);

    expect(await verifyCode(await requestCode(ownerEmail), ownerEmail)).toBe(ownerId);
  });

  it('does not sign in to a deleted account whose auth user still exists', async () => {
    jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
    await backend.invokeCallable('deleteAccount', ownerId, { confirmation: 'DELETE' });

    expect(await verifyCode(await requestCode(ownerEmail), ownerEmail)).not.toBe(ownerId);
  });

  it('does not sign an address in to an account that set it on its own auth user', async () => {
    const email = 'sam@example.test';
    await backend.auth.updateUser(ownerId, { email });

    expect(await verifyCode(await requestCode(email), email)).not.toBe(ownerId);
  });

  it('finds the owner by handle', async () => {
    const person = await backend.invokeCallable('findUser', 'gus', { handle: ownerId });

    expect(person.userId).toBe(ownerId);
  });

  it('finds the owner by invite code', async () => {
    const inviter = await backend.invokeCallable('findInviter', 'gus', { code: inviteCode });

    expect(inviter.userId).toBe(ownerId);
  });

  it('refuses a friend request from a blocked user', () =>
    expectRefusal(
      backend.invokeCallable('sendFriendRequest', 'eli', { userId: ownerId }),
      'user-not-found',
    ));

  it('signs a URL for each moment, avatar and globe key of the owner', async () => {
    const [post] = await readCollection(backend, 'globePosts');
    const keys = [
      ...[...ownerMoments, post!].flatMap(({ mediaKey, thumbKey }) => [mediaKey, thumbKey]),
      documents[`users/${ownerId}`]!.avatarValue,
    ];

    const { urls } = await backend.invokeCallable('getMediaUrls', ownerId, {
      keys,
      ttlMs: MEDIA_URL_TTL_MS,
    });

    expect(urls).toEqual(keys.map(key => expect.stringContaining(key)));
  });

  it('signs a URL of each shared moment for a friend, also after it seals', async () => {
    const keys = ownerMoments
      .filter(({ visibility }) => visibility !== 'private')
      .map(({ mediaKey }) => mediaKey);
    backend.clock.advanceTime(DAY_MS);
    await backend.runJob('sealMoments');
    await backend.runTriggers();

    const { urls } = await backend.invokeCallable('getMediaUrls', VERSION_1.friendId, {
      keys,
      ttlMs: MEDIA_URL_TTL_MS,
    });

    expect(urls).toEqual(keys.map(key => expect.stringContaining(key)));
  });

  it('sends a push to a stored device token', async () => {
    await backend.invokeCallable('sendFriendRequest', 'gus', { userId: ownerId });
    await backend.runTriggers();

    const tokenPaths = backend.pushSender.sentPushes.map(({ token }) => `deviceTokens/${token}`);
    expect(tokenPaths).toEqual(listPaths(`deviceTokens/${ownerId}_`));
  });

  it('lists the stored reports for the operator', async () => {
    expect(await listReports(backend)).toMatchObject({
      posts: [{ status: 'live' }, { status: 'ended' }],
      people: [{ userId: 'eli' }],
    });
  });

  it('withdraws a published post when its moment becomes private', async () => {
    await backend.firestore.doc(`moments/${ownerId}_2027-01-09`).update({ visibility: 'private' });
    await backend.runTriggers();

    expect(await readCollection(backend, 'globePosts')).toEqual([]);
  });

  it('sweeps the media of a deleted moment and no other media of the owner', async () => {
    const expectedKeys = ownerMoments.flatMap(({ mediaKey, thumbKey }) => [mediaKey, thumbKey]);
    backend.clock.advanceTime(5 * DAY_MS);

    await backend.runJob('sweepMedia');

    expect(await listMediaKeys(backend, `moments/${ownerId}/`)).toEqual(expectedKeys);
  });

  it('completes a stored deletion job', async () => {
    backend.clock.advanceTime(2 * HOUR_MS);

    await backend.runJob('runDeletionJobs');

    expect(await findMatchingPaths(backend, ['quinn'])).toEqual([]);
  });

  it('removes all data of the owner when the account is deleted', async () => {
    const { postId } = documents[`globePostOwners/${ownerId}_2027-01-09`]!;

    await backend.invokeCallable('deleteAccount', ownerId, { confirmation: 'DELETE' });
    backend.clock.advanceTime(2 * HOUR_MS);
    await backend.runJob('runDeletionJobs');
    await backend.runTriggers();

    expect(await findMatchingPaths(backend, [ownerId, postId])).toEqual([]);
  });

  describe('the export', () => {
    const expectedArchive = unpackArchive(readVersion1File('export.zip'));

    it('serves the archive of a stored ready job', async () => {
      const { fileKey } = documents[`exportJobs/${ownerId}`]!;
      await backend.mediaStore.put(fileKey, expectedArchive.bytes, 'application/zip');

      expect((await downloadVolume(backend, ownerId, fileKey)).moments).toEqual(
        expectedArchive.moments,
      );
    });

    it('replaces the archive of a stored ready job', async () => {
      const { volumes } = await runExport(backend, ownerId);

      expect(await listMediaKeys(backend, `exports/${ownerId}/`)).toEqual([volumes[0]?.fileKey]);
    });

    it('completes a stored queued job', async () => {
      const snapshot = await backend.firestore.doc('exportJobs/ben').get();

      await backend.deliverChanges([{ before: snapshot, after: snapshot }]);

      expect(await readExportJob(backend, 'ben')).toMatchObject({ status: 'ready' });
    });

    it('has every path of the version 1 archive', async () => {
      const { files } = await downloadArchive(backend, ownerId);

      expect(Object.keys(files)).toEqual(
        expect.arrayContaining(Object.keys(expectedArchive.files)),
      );
    });

    it('contains the media object of every moment', async () => {
      const { files, moments } = await downloadArchive(backend, ownerId);

      expect(moments.map(({ file }) => String(files[file]))).toEqual(
        ownerMoments.map(({ mediaKey }) => mediaKey),
      );
    });

    it.each(['moments', 'account'] as const)(
      'keeps every version 1 field of %s.json',
      async name => {
        // An export omits the profile of a user who blocks its owner, which version 1 included.
        await backend.invokeCallable('unblockUser', 'eli', { userId: ownerId });

        const archive = await downloadArchive(backend, ownerId);

        expect(archive[name]).toMatchObject(expectedArchive[name]);
      },
    );
  });
});
