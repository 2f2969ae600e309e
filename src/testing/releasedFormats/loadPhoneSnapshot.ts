import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Moment } from '@fernday/domain';

import type { FakeJournalServices } from '@/testing/fakeJournalServices';

/** What a released commit stored on a phone, with the server's state at `time`. Never edit one. */
interface PhoneSnapshot {
  time: string;
  /** A string is stored as it is, and any other value as JSON. */
  records: Record<string, unknown>;
  files: Record<string, string>;
  serverMoments: Moment[];
  serverMedia: Record<string, string>;
}

/** Writes the snapshot at `snapshotPath`, relative to this directory, into `services`. */
export function loadPhoneSnapshot(
  {
    clock,
    fileSystem,
    server,
    storage,
  }: Pick<FakeJournalServices, 'clock' | 'fileSystem' | 'server' | 'storage'>,
  snapshotPath: string,
): void {
  const snapshot: PhoneSnapshot = JSON.parse(
    readFileSync(path.join(__dirname, snapshotPath), 'utf8'),
  );
  clock.setTime(snapshot.time);
  for (const [key, record] of Object.entries(snapshot.records)) {
    storage.items.set(key, typeof record === 'string' ? record : JSON.stringify(record));
  }
  Object.entries(snapshot.files).forEach(entry => fileSystem.files.set(...entry));
  Object.entries(snapshot.serverMedia).forEach(entry => server.media.set(...entry));
  snapshot.serverMoments.forEach(server.saveMoment);
}
