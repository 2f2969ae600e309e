import type { CallableName, CallableRequest, CallableResponse } from '@fernday/domain';

import { parameters, result } from '../globals';
import { applyWrite, createVersion, getDocuments, runQuery, type Write } from './documents';
import { importDays, undoImport } from './importCallables';
import {
  handleChannelRequest,
  type HttpRequest,
  notifyListeners,
  type SendResponse,
} from './listenChannel';
import type { StructuredQuery } from './queries';

const TOKEN_LIFETIME_SECONDS = 3_600;
const MEDIA_ORIGIN = 'https://media.invalid';
const SIGNED_UPLOAD = { url: `${MEDIA_ORIGIN}/upload`, headers: {} };

const { userId } = parameters.server;

/** The SDK reads the claims of a token, and does not verify its signature. */
function createToken(): string {
  const issuedAt = Math.floor(Date.now() / 1_000);
  const claims = { sub: userId, iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SECONDS };
  return `header.${btoa(JSON.stringify(claims)).replaceAll('=', '')}.signature`;
}

const CALLABLES: {
  [Name in CallableName]?: (request: CallableRequest<Name>) => CallableResponse<Name>;
} = {
  requestCode: () => ({ delivery: 'sent', ageMs: 0, canResend: true }),
  verifyCode: () => ({ customToken: createToken() }),
  getEmailStatus: () => ({ email: 'person@example.com', scheduledChange: null }),
  checkHandle: () => ({ isAvailable: true }),
  getServerTime: () => ({ timeMs: Date.now() }),
  getMediaUrls: ({ keys }) => ({ urls: keys.map(key => `${MEDIA_ORIGIN}/${key}`) }),
  createUploadUrls: ({ files }) => ({ uploads: files.map(() => SIGNED_UPLOAD) }),
  createImportUploadUrls: ({ days }) => ({
    uploads: days.map(() => ({ media: SIGNED_UPLOAD, thumbnail: SIGNED_UPLOAD })),
    undoCount: 0,
  }),
  importDays,
  undoImport,
  removeMedia: () => {},
  getOrCreateInvite: () => ({ code: 'ABCDE12345', expiresAt: Date.parse('2100-01-01') }),
  findInviter: () => ({
    userId: 'inviter',
    profile: { handle: 'ivy', displayName: 'Ivy', avatarKind: 'character', avatarValue: 'frog' },
  }),
};

/** The REST methods of Auth and Firestore, by the last segment of their URL. */
const REST_METHODS: Record<string, (request: never) => unknown> = {
  signInWithCustomToken: () => ({
    idToken: createToken(),
    refreshToken: 'refresh-token',
    expiresIn: String(TOKEN_LIFETIME_SECONDS),
  }),
  lookup: () => ({ users: [{ localId: userId }] }),
  runQuery: ({ structuredQuery }: { structuredQuery: StructuredQuery }) =>
    runQuery(structuredQuery).map(document => ({ document })),
  batchGet: ({ documents: names }: { documents: string[] }) =>
    names.map(name => {
      const [found] = getDocuments([name]);
      return { ...(found ? { found } : { missing: name }), readTime: createVersion() };
    }),
  commit({ writes }: { writes: Write[] }) {
    const commitTime = createVersion();
    notifyListeners(writes.flatMap(write => applyWrite(write, commitTime)));
    return { commitTime };
  },
};

function createResponse(methodName: string, body: string): unknown {
  const callable: ((request: never) => unknown) | undefined = CALLABLES[methodName as CallableName];
  if (callable) {
    result.callableNames.push(methodName);
    return { result: callable(JSON.parse(body).data as never) ?? null };
  }
  const restMethod = REST_METHODS[methodName];
  if (restMethod) {
    return restMethod(JSON.parse(body) as never);
  }
  throw new Error(`The Firebase stand-in has no handler for "${methodName}"`);
}

/** Answers the real Firebase SDKs from memory, in their wire formats. */
export function handleRequest(request: HttpRequest, sendResponse: SendResponse): void {
  const methodName = /(\w*)(\?|$)/.exec(request.url)?.[1] ?? '';
  if (methodName === 'channel') {
    handleChannelRequest(request, sendResponse);
  } else {
    sendResponse(JSON.stringify(createResponse(methodName, request.body)));
  }
}
