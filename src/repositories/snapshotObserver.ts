import { AppError } from '@fernday/domain';
import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { toAppError } from './firebaseErrors';

export interface Observer<Value> {
  /** Receives only values that the server has confirmed. */
  onValue(value: Value): void;
  /** The subscription continues after an `unreachable` error. Any other error ends it. */
  onError(error: AppError): void;
}

/** Offline, the SDK reports an empty cached result, which must not be taken for the server's. */
export function observeQuery<Value>(
  query: Query,
  parseSnapshot: (snapshot: QuerySnapshot) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        observer.onValue(parseSnapshot(snapshot));
      } else if (snapshot.empty) {
        observer.onError(new AppError('unreachable', 'The query has no result from the server'));
      }
    },
    error => observer.onError(toAppError(error)),
  );
}
