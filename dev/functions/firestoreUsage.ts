import { setLogFunction } from 'firebase-admin/firestore';

import { appendRecord } from '../emulators/recordLog';

const RESPONSE_PATTERN = /Received response: (\{.*)/s;

export interface FirestoreUsage {
  readCount: number;
  writeCount: number;
}

/** Logs the Admin SDK's reads and writes to the file `FIRESTORE_USAGE_LOG_PATH`, if it is set. */
export function recordFirestoreUsage(): void {
  const logPath = process.env.FIRESTORE_USAGE_LOG_PATH;
  if (!logPath) {
    return;
  }
  setLogFunction(message => {
    const json = RESPONSE_PATTERN.exec(message)?.[1];
    if (json) {
      // A document, a missing document and an empty result each carry `readTime` and cost one read.
      const { readTime, writeResults = [] } = JSON.parse(json);
      const usage: FirestoreUsage = {
        readCount: readTime ? 1 : 0,
        writeCount: writeResults.length,
      };
      void appendRecord(logPath, usage);
    }
  });
}
