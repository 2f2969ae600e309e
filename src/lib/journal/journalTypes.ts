import type { LocalDate, Moment, MonthKey, Visibility } from '@fernday/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/platform/subscription';

import type { RetainedContent, UnsavedContent } from './outbox/pendingChangeFormat';
import type { Capture, MomentDetails } from './outbox/recordEdits';
import type { AudienceStatus, SyncStatus } from './sync/syncStatus';

export type { Capture, MomentDetails, SyncStatus };

/**
 * One of the user's own moments: the server's copy with the pending change applied. `thumbHash` is
 * an empty string until the thumbnail of a new capture exists.
 */
export interface JournalEntry extends Moment {
  syncStatus: SyncStatus;
  audienceStatus: AudienceStatus;
}

/** What the editor needs of a moment. It lacks the fields that a save changes by itself. */
export type EditorMoment = Omit<
  Moment,
  'thumbKey' | 'thumbHash' | 'createdAt' | 'updatedAt' | 'visibilityChosenAt'
>;

/** A date with an action of the user that the server has not confirmed. */
export interface PendingDay {
  localDate: LocalDate;
  /**
   * `edit` changes the capture, details or tags of a saved moment. `visibility` changes only its
   * visibility.
   */
  kind: 'new-moment' | 'edit' | 'deletion' | 'visibility';
  /** The time after which the server refuses the change, or null when it has none. */
  deadline: number | null;
  /** The audience of the server's version, without the change. Private when the server has none. */
  storedVisibility: Visibility;
  /** True once the user has dismissed the notice that the moment is local-only. */
  isNoticeDismissed: boolean;
  syncStatus: SyncStatus;
  audienceStatus: AudienceStatus;
}

export interface DayUnsavedContent extends UnsavedContent {
  localDate: LocalDate;
  /** True while `chooseAlternative` can make `media` the capture of the day. */
  canBeChosen: boolean;
  /** True while `details.note`, which is over the limit, can still be edited and saved. */
  canBeShortened: boolean;
}

export interface DayRetainedContent extends RetainedContent {
  localDate: LocalDate;
}

export interface JournalSummary {
  /** Months that contain at least one entry, oldest first. */
  monthKeys: MonthKey[];
  entryCount: number;
  entryCountsByMonth: Readonly<Partial<Record<MonthKey, number>>>;
  /** Moments before this date can be missing. Null when the restore is complete. */
  restoreCursor: LocalDate | null;
  /** Why the restore last failed. Null while an attempt runs and while the phone is offline. */
  restoreError: unknown;
}

/** Each value keeps its identity until it changes. Every list is ordered by date, oldest first. */
export interface JournalState {
  /** The entries of each month that has been loaded. */
  months: Readonly<Partial<Record<MonthKey, readonly JournalEntry[]>>>;
  summary: JournalSummary;
  pendingDays: readonly PendingDay[];
  unsavedContents: readonly DayUnsavedContent[];
  /** Includes a date only while its moment is private. */
  retainedContents: readonly DayRetainedContent[];
  /**
   * True when the outbox has a step that has not failed, including one that waits for the network.
   */
  hasPendingSteps: boolean;
}

/**
 * The signed-in user's own moments. A read never waits for the network, and a write resolves once
 * it is stored on the phone.
 */
export interface Journal {
  /** Change it only through the methods below. */
  store: StoreApi<JournalState>;
  /** Returns null when `localDate` has no moment, or undefined until its month is loaded. */
  getEntry(localDate: LocalDate): JournalEntry | null | undefined;
  /** Reads `monthKeys` from storage into `store`. Skips the months that are already loaded. */
  loadMonths(monthKeys: readonly MonthKey[]): Promise<void>;

  /**
   * Creates the day's moment, or replaces its media and keeps its details. The replaced capture is an
   * alternative until the seal.
   */
  saveCapture(capture: Capture, visibility: Visibility): Promise<void>;
  /**
   * Changing to private clears the tags, and removing the place changes globe to friends. On a
   * sealed moment only `visibility` applies, and a first `place` until the moment is committed. A
   * `note` that is too long or too late becomes unsaved content.
   */
  updateDetails(localDate: LocalDate, details: Partial<MomentDetails>): Promise<void>;
  /**
   * Defers the commit of the capture of `localDate`, but not its upload, until `edit` has settled or
   * the app restarts. Rejects when `edit` does.
   */
  deferCommit(localDate: LocalDate, edit: Promise<unknown>): Promise<void>;
  deleteMoment(localDate: LocalDate): Promise<void>;
  /** Replaces the day's capture with that of the unsaved content `id`, which `canBeChosen`. */
  chooseAlternative(localDate: LocalDate, id: string): Promise<void>;
  /** Drops the failed or local-only change of `localDate` and returns to the server's copy. */
  discardChanges(localDate: LocalDate): Promise<void>;
  discardUnsavedContent(localDate: LocalDate, id: string): Promise<void>;
  /** Sets `isNoticeDismissed` on the unsaved, retained and local-only content of `localDate`. */
  dismissNotices(localDate: LocalDate): Promise<void>;

  /**
   * Downloads the server's moments and listens for updates, until the returned function is called.
   */
  startListening(): Unsubscribe;
  /** Resolves when every edit that has been requested is stored or has failed. */
  waitForEdits(): Promise<void>;
  /** Resolves when the outbox has sent all that it can send now, or after `timeoutMs`. */
  drainOutbox(timeoutMs: number): Promise<void>;
  /** Repeats a failed restore without waiting for its backoff. */
  retryRestore(): void;
  /** Repeats the failed steps of `localDate`. */
  retrySync(localDate: LocalDate): void;
  /** Stops syncing. Resolves when no further write to storage or disk can happen. */
  close(): Promise<void>;
}
