import type {
  ErrorReason,
  LocalDate,
  MediaType,
  Moment,
  MonthKey,
  Visibility,
} from '@fernday/domain';

import type { Unsubscribe } from '@/platform/subscription';

export type SyncStatus =
  | { kind: 'saved' }
  /** New media is being compressed or uploaded. */
  | { kind: 'uploading' }
  /** An edit without new media is being sent. */
  | { kind: 'saving' }
  /** The phone is offline or the last attempt failed; the queue retries by itself. */
  | { kind: 'waiting' }
  /** The server refused the change, which stays queued until the user retries or discards it. */
  | { kind: 'refused'; reason: ErrorReason }
  /** The upload deadline passed. The moment exists only on this phone. */
  | { kind: 'local-only' };

/**
 * One of the user's own moments: the server's copy with queued changes applied. `thumbHash` is an
 * empty string until a new capture has been processed.
 */
export interface JournalEntry extends Moment {
  syncStatus: SyncStatus;
}

export type MomentDetails = Pick<
  Moment,
  'mood' | 'note' | 'place' | 'weather' | 'visibility' | 'taggedUserIds'
>;

export interface Capture {
  /** The camera's temporary file, which the journal takes over. */
  path: string;
  mediaType: MediaType;
  durationMs: number | null;
  /** The time of the shutter press, in epoch milliseconds. */
  capturedAt: number;
  /** The date and time zone at the shutter press. */
  localDate: LocalDate;
  timeZone: string;
}

/** A capture or note that can no longer become part of its moment, kept until the user decides. */
export interface RejectedContent {
  id: string;
  localDate: LocalDate;
  reason: ErrorReason;
  media: Pick<Moment, 'mediaType' | 'mediaKey' | 'thumbKey' | 'thumbHash'> | null;
  note: string | null;
}

export interface JournalSummary {
  /** Months that contain at least one entry, oldest first. */
  monthKeys: MonthKey[];
  entryCount: number;
  /** True until the first download of the account's history on this phone is complete. */
  isRestoring: boolean;
  /** Why that download last failed. Null while an attempt runs and while the phone is offline. */
  restoreError: unknown;
}

/**
 * The signed-in user's own moments. Reads never wait for the network, and a write resolves once it
 * is stored on the phone. Each getter returns the same object until its value changes, as
 * `useSyncExternalStore` requires.
 */
export interface Journal {
  subscribe(listener: () => void): Unsubscribe;
  getSummary(): JournalSummary;
  /** Returns the month's entries, oldest first, or undefined until the month is loaded. */
  getMonth(monthKey: MonthKey): readonly JournalEntry[] | undefined;
  /** Returns null for a date without a moment, or undefined until its month is loaded. */
  getEntry(localDate: LocalDate): JournalEntry | null | undefined;
  /** Returns the dates with a change that the server does not have, oldest first. */
  getUnsyncedDates(): readonly LocalDate[];
  getRejectedContents(): readonly RejectedContent[];
  /** Reads stored months into memory. Months already loaded cost nothing. */
  loadMonths(monthKeys: readonly MonthKey[]): Promise<void>;
  /** Repeats a failed download of history without waiting for its backoff. */
  retryRestore(): void;

  /** Creates the day's moment, or replaces its media and keeps its details. */
  saveCapture(capture: Capture, visibility: Visibility): Promise<void>;
  /**
   * Changing to private clears the tags, and removing the place changes globe to friends. On a
   * sealed moment only `visibility` applies, and a changed `note` of any length is kept as
   * rejected content.
   */
  updateDetails(localDate: LocalDate, details: Partial<MomentDetails>): Promise<void>;
  deleteMoment(localDate: LocalDate): Promise<void>;
  retrySync(localDate: LocalDate): Promise<void>;
  /** Drops the date's refused or local-only changes and returns to the server's copy. */
  discardChanges(localDate: LocalDate): Promise<void>;
  discardRejectedContent(id: string): Promise<void>;

  /** Stops syncing. Resolves when no further write to storage or disk can happen. */
  close(): Promise<void>;
}
