// Firestore's Listen stream over WebChannel: POST requests carry the client's messages, and a
// pending GET receives the server's.
import { createVersion, getDocuments, isInCollection, runQuery } from './documents';
import { createPredicate, type FirestoreDocument, type StructuredQuery } from './queries';

/** About 20 KB, since a network delivers a large result in parts. */
const MAX_MESSAGES_PER_RESPONSE = 20;
/** The session id, the host prefix, two protocol versions and the keep-alive interval. */
const HANDSHAKE = [[0, ['c', 'session-1', '', 8, 12, 30_000]]];

export interface HttpRequest {
  method: string;
  url: string;
  body: string;
}

export type SendResponse = (text: string) => void;

type Target = { targetId: number } & (
  { documents: { documents: string[] } } | { query: { structuredQuery: StructuredQuery } }
);

type ClientMessage = { addTarget: Target } | { removeTarget: number };

const targets = new Map<number, Target>();
const pendingMessages: object[] = [];
let sentMessageCount = 0;
let sendPollResponse: SendResponse | null = null;

function formatChunk(value: unknown): string {
  const json = JSON.stringify(value);
  return `${json.length}\n${json}`;
}

function flushMessages(): void {
  if (sendPollResponse && pendingMessages.length > 0) {
    const messages = pendingMessages.splice(0, MAX_MESSAGES_PER_RESPONSE);
    const firstId = sentMessageCount + 1;
    sendPollResponse(formatChunk(messages.map((message, index) => [firstId + index, [message]])));
    sentMessageCount += messages.length;
    sendPollResponse = null;
  }
}

function enqueueDocuments(targetId: number, documents: FirestoreDocument[]): void {
  documents.forEach(document =>
    pendingMessages.push({ documentChange: { document, targetIds: [targetId] } }),
  );
}

/** `NO_CHANGE` without `targetIds` ends a consistent snapshot of all targets. */
function enqueueTargetChange(targetChangeType: string, targetIds: number[]): void {
  const resumeToken = btoa('token');
  const targetChange = { targetChangeType, targetIds, resumeToken, readTime: createVersion() };
  pendingMessages.push({ targetChange });
}

function handleClientMessage(message: ClientMessage): void {
  if ('removeTarget' in message) {
    targets.delete(message.removeTarget);
    enqueueTargetChange('REMOVE', [message.removeTarget]);
    return;
  }
  const target = message.addTarget;
  targets.set(target.targetId, target);
  enqueueTargetChange('ADD', [target.targetId]);
  enqueueDocuments(
    target.targetId,
    'query' in target
      ? runQuery(target.query.structuredQuery)
      : getDocuments(target.documents.documents),
  );
  enqueueTargetChange('CURRENT', [target.targetId]);
  enqueueTargetChange('NO_CHANGE', []);
}

function isInTarget(document: FirestoreDocument, target: Target): boolean {
  if ('documents' in target) {
    return target.documents.documents.includes(document.name);
  }
  const { from, where } = target.query.structuredQuery;
  return isInCollection(document, from[0].collectionId) && createPredicate(where)(document.fields);
}

/** Returns those of `documents` that match `target` and are within its limit. */
function selectDocuments(documents: FirestoreDocument[], target: Target): FirestoreDocument[] {
  const matches = documents.filter(document => isInTarget(document, target));
  return 'query' in target && matches.length > 0
    ? runQuery(target.query.structuredQuery).filter(({ name }) =>
        matches.some(match => match.name === name),
      )
    : matches;
}

/** Sends `documents` to the listeners that they match. No document ever leaves a result. */
export function notifyListeners(documents: FirestoreDocument[]): void {
  targets.forEach(target => enqueueDocuments(target.targetId, selectDocuments(documents, target)));
  if (pendingMessages.length > 0) {
    enqueueTargetChange('NO_CHANGE', []);
    flushMessages();
  }
}

export function handleChannelRequest(request: HttpRequest, sendResponse: SendResponse): void {
  if (request.method === 'GET') {
    sendPollResponse = sendResponse;
  } else {
    for (const [, json = ''] of request.body.matchAll(/___data__=([^&]*)/g)) {
      handleClientMessage(JSON.parse(decodeURIComponent(json)));
    }
    const acknowledgement = [1, sentMessageCount, 0];
    sendResponse(formatChunk(request.url.includes('SID=') ? acknowledgement : HANDSHAKE));
  }
  flushMessages();
}
