import { AppError } from '@fernday/domain';
import {
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  onSnapshot,
  onSnapshotsInSync,
  type Query,
} from 'firebase/firestore';
import type { ZodType } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';

import { toAppError } from './firebaseErrors';
import { parseDocuments } from './firestoreRequests';

export interface Observer<Value> {
  /** Receives only values that the server has confirmed. */
  onValue(value: Value): void;
  /** The subscription recovers from `unreachable` by itself. After any other error, replace it. */
  onError(error: AppError): void;
}

/** Without this option, a cached result that the server then confirms raises no second event. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** The SDK reports that it is offline with an empty cached result, not with an error. */
function createOfflineError(): AppError {
  return new AppError('unreachable', 'The listener has no result from the server');
}

/** The SDK ends a listener with every error that it reports, so none may count as `unreachable`. */
export function toTerminalError(error: Pick<FirestoreError, 'code' | 'message'>): AppError {
  const { reason, message } = toAppError(error);
  return new AppError(reason === 'unreachable' ? 'unknown' : reason, message);
}

/** Skips the documents that do not match `schema`. */
export function observeQuery<Value>(
  query: Query,
  schema: ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        observer.onValue(parseDocuments(snapshot, schema));
      } else if (snapshot.empty) {
        observer.onError(createOfflineError());
      }
    },
    error => observer.onError(toTerminalError(error)),
  );
}

/**
 * Reports the results of all `queries` as one list. It waits until they are in sync, so a document
 * that moves from one query to another is never missing.
 */
export function observeQueries<Value>(
  firestore: Firestore,
  queries: Query[],
  schema: ZodType<Value>,
  { onValue, onError }: Observer<Value[]>,
): Unsubscribe {
  const results = new Map<Query, Value[]>();
  let hasUnreportedResult = false;
  const unsubscribes = [
    ...queries.map(query =>
      observeQuery(query, schema, {
        onError,
        onValue(result) {
          results.set(query, result);
          hasUnreportedResult = true;
        },
      }),
    ),
    onSnapshotsInSync(firestore, () => {
      if (hasUnreportedResult && results.size === queries.length) {
        hasUnreportedResult = false;
        onValue([...results.values()].flat());
      }
    }),
  ];
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

/** Reports null for a missing document, and an error for one that does not match `schema`. */
export function observeDocument<Value>(
  reference: DocumentReference,
  schema: ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  // An exception in a snapshot callback is uncaught, which closes a release build.
  function reportData(data: unknown): void {
    const result = schema.nullable().safeParse(data);
    if (result.success) {
      observer.onValue(result.data);
    } else {
      observer.onError(new AppError('unknown', `${reference.path} is malformed: ${result.error}`));
    }
  }

  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        reportData(snapshot.data() ?? null);
      } else if (!snapshot.exists()) {
        observer.onError(createOfflineError());
      }
    },
    error => observer.onError(toTerminalError(error)),
  );
}
