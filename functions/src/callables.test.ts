import type { CallableName, CallableRequest } from '@fernday/domain';

import { MAX_REQUEST_BYTE_COUNT } from './core/defineCallable';
import { buildImportedDays, buildSigningRequest } from './imports/testing/importRequests';
import { createMoment, createUserDocuments } from './testing/factories';
import { listMediaKeys, readAllDocuments } from './testing/inspection';
import { setUpTestBackend } from './testing/testBackend';

const backend = setUpTestBackend();

const MEDIA_KEY = 'moments/ada/2027-03-05/capture.jpg';
const INVITE = { code: '0123456789' };
const EMAIL_CHANGE = { newEmail: 'sam@example.test' };
const FRIEND = { userId: 'ben' };

const VALID_REQUESTS: { [Name in CallableName]: CallableRequest<Name> } = {
  acceptFriendRequest: FRIEND,
  acceptInvite: INVITE,
  blockUser: FRIEND,
  cancelEmailChange: {},
  cancelFriendRequest: FRIEND,
  checkExport: {},
  changeHandle: { handle: 'sam' },
  checkHandle: { handle: 'sam' },
  confirmEmailChange: { ...EMAIL_CHANGE, code: '123456', deviceToken: 'ada_phone' },
  createImportUploadUrls: buildSigningRequest(buildImportedDays(1)),
  createProfile: {
    displayName: 'Sam',
    handle: 'sam',
    avatarKind: 'character',
    avatarValue: 'fox',
    timeZone: 'UTC',
  },
  createUploadUrls: { files: [{ key: MEDIA_KEY, byteCount: 1 }] },
  declineFriendRequest: FRIEND,
  deleteAccount: { confirmation: 'DELETE' },
  findInviter: INVITE,
  findOwnGlobePost: { localDate: '2027-03-05' },
  findUser: { handle: 'ben' },
  getEmailStatus: {},
  getExportUrl: { fileKey: 'exports/ada/volume.zip' },
  getMediaUrls: { keys: [MEDIA_KEY], ttlMs: 1_000 },
  getOrCreateInvite: {},
  getServerTime: {},
  importDays: { days: buildImportedDays(1), undoCount: 0 },
  removeFriend: FRIEND,
  removeMedia: { keys: [MEDIA_KEY] },
  removeOwnTag: { momentId: 'ben_2027-03-05' },
  reportGlobePost: { postId: '00000000-0000-4000-8000-000000000000', reason: 'spam' },
  reportUser: { ...FRIEND, reason: 'spam' },
  requestCode: { email: 'sam@example.test' },
  requestEmailChangeCode: { ...EMAIL_CHANGE, recipient: 'new' },
  requestExport: {},
  revokeInvites: {},
  revokeOtherSessions: { deviceToken: 'ada_phone' },
  scheduleEmailChange: EMAIL_CHANGE,
  sendFriendRequest: FRIEND,
  setTags: { localDate: '2027-03-05', taggedUserIds: ['ben'] },
  unblockUser: FRIEND,
  undoImport: {},
  verifyCode: { email: 'sam@example.test', code: '123456' },
  verifyNewEmail: { ...EMAIL_CHANGE, code: '123456' },
};

const ALL_NAMES = Object.keys(VALID_REQUESTS) as CallableName[];
const SIGNED_IN_NAMES = ALL_NAMES.filter(name => name !== 'requestCode' && name !== 'verifyCode');
const PROFILE_NAMES = SIGNED_IN_NAMES.filter(
  name => name !== 'checkHandle' && name !== 'createProfile' && name !== 'deleteAccount',
);

/** Matches the reasons that describe bad input, as opposed to the state of the data. */
const INPUT_REASON = expect.stringMatching(/invalid|incorrect|too-long/);

async function readBackendState(): Promise<unknown[]> {
  const { mailer, pushSender } = backend;
  const sentMessages = [...mailer.sentEmails, ...pushSender.sentPushes];
  return [await readAllDocuments(backend), await listMediaKeys(backend), sentMessages];
}

async function expectRefusalsWithoutChange(
  name: CallableName,
  userId: string | null,
  reason: string,
  requests: unknown[] = [VALID_REQUESTS[name]],
): Promise<void> {
  const initialState = await readBackendState();
  for (const request of requests) {
    const call = backend.invokeCallable(name, userId, request as CallableRequest<CallableName>);
    await expect(call).rejects.toMatchObject({ details: { reason } });
  }
  expect(await readBackendState()).toEqual(initialState);
}

/**
 * Returns one copy of the valid request of `name` for each of its fields and for the unknown field
 * `role`. In each copy, that field has the result of `getValue`.
 */
function replaceEachField(
  name: CallableName,
  getValue: (validValue: unknown) => unknown,
): object[] {
  const request: Record<string, unknown> = VALID_REQUESTS[name];
  return [...Object.keys(request), 'role'].map(fieldName => ({
    ...request,
    [fieldName]: getValue(request[fieldName]),
  }));
}

function getOversizedValue(validValue: unknown): unknown {
  if (Array.isArray(validValue)) {
    return Array(1_000).fill(validValue[0]);
  }
  return typeof validValue === 'number'
    ? Number.MAX_SAFE_INTEGER
    : 'a'.repeat(MAX_REQUEST_BYTE_COUNT / 2);
}

beforeEach(() =>
  Promise.all([
    createUserDocuments(backend, { ada: { friendIds: ['ben'] }, ben: { friendIds: ['ada'] } }),
    createMoment(backend, { ownerId: 'ada', visibility: 'friends' }),
  ]),
);

it('has a request for every deployed callable', () => {
  const { definitions } = backend;
  const deployedNames = Object.keys(definitions).filter(
    name => definitions[name]?.kind === 'callable',
  );

  expect(new Set(deployedNames)).toEqual(new Set(ALL_NAMES));
});

it.each(SIGNED_IN_NAMES)('%s refuses a signed-out caller', name =>
  expectRefusalsWithoutChange(name, null, 'unauthenticated'),
);

it.each(SIGNED_IN_NAMES)('%s refuses a deleted account whose token is still valid', async name => {
  await backend.invokeCallable('deleteAccount', 'ada', VALID_REQUESTS.deleteAccount);

  await expectRefusalsWithoutChange(name, 'ada', 'account-deleted');
});

it.each(PROFILE_NAMES)('%s refuses a caller without a profile', async name => {
  await backend.firestore.doc('users/ada').delete();

  await expectRefusalsWithoutChange(name, 'ada', 'profile-required');
});

it.each(ALL_NAMES)('%s refuses malformed input', name => {
  const requests = [null, 'text', [], ...replaceEachField(name, () => ({ nested: true }))];

  return expectRefusalsWithoutChange(name, 'ada', INPUT_REASON, requests);
});

it.each(ALL_NAMES)('%s refuses oversized input', name =>
  expectRefusalsWithoutChange(name, 'ada', INPUT_REASON, replaceEachField(name, getOversizedValue)),
);

it('refuses an oversized request body that the schema would accept', () => {
  const email = 'sam@example.test'.padEnd(MAX_REQUEST_BYTE_COUNT);

  return expectRefusalsWithoutChange('requestCode', null, 'invalid-request', [{ email }]);
});
