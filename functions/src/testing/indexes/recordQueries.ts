import { once } from 'es-toolkit';
import type { Query } from 'firebase/firestore';
import { setLogFunction } from 'firebase-admin/firestore';

import type { StructuredQuery } from './hasIndex';

const ADMIN_REQUEST_PATTERN = /Sending request: (\{.*)/s;

/** The queries that the Admin, full and Lite SDKs have sent since this array was last emptied. */
export const recordedQueries: StructuredQuery[] = [];

function recordRequest(json: string): void {
  const request = JSON.parse(json);
  const { structuredQuery } = request.structuredAggregationQuery ?? request;
  if (structuredQuery) {
    recordedQueries.push(structuredQuery);
  }
}

/** Records until the test file ends. Call it before `firebase/firestore` is imported. */
export function startQueryRecording(): void {
  setLogFunction(message => {
    const json = ADMIN_REQUEST_PATTERN.exec(message)?.[1];
    if (json) {
      recordRequest(json);
    }
  });

  const sendRequest = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    if (/:run(Aggregation)?Query/.test(String(url))) {
      recordRequest(String(options?.body));
    }
    return sendRequest(url, options);
  };
  afterAll(() => {
    globalThis.fetch = sendRequest;
  });

  // Listeners use gRPC, so they are recorded with their first result.
  jest.doMock('firebase/firestore', () => {
    const sdk = jest.requireActual('firebase/firestore');
    return {
      ...sdk,
      onSnapshot(target: Query, ...args: unknown[]) {
        // The SDK can serialize a query only once it is connected.
        const recordQuery = once(() => {
          if (target instanceof sdk.Query) {
            recordedQueries.push(sdk._internalQueryToProtoQueryTarget(target).structuredQuery);
          }
        });
        const recordingArgs = args.map(arg =>
          typeof arg === 'function'
            ? (result: unknown) => {
                recordQuery();
                arg(result);
              }
            : arg,
        );
        return sdk.onSnapshot(target, ...recordingArgs);
      },
    };
  });
}
