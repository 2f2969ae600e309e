import type { ErrorReason, LocalDate } from '@fernday/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { Candidate, SkippedEntry, SourceDay } from './sources/sourceTypes';

/** `library` is the photo picker. `archives` is the document picker. */
export type PickerKind = 'library' | 'archives';

/** What an import would save. Nothing has left the phone yet. */
export interface ImportReview {
  /** The days that can be imported, oldest first. Keeps its identity until files are added. */
  days: readonly SourceDay[];
  /** The index of the chosen candidate, or null for a skipped day. A missing date means 0. */
  choices: Readonly<Partial<Record<LocalDate, number | null>>>;
  /** Has one entry for each day that is `not-before-joining` or `has-moment`. */
  skippedEntries: readonly SkippedEntry[];
}

export interface ImportProgress {
  totalDayCount: number;
  /** The days that the server has confirmed. */
  savedDayCount: number;
  /** The days that the server refused, because their date gained a moment after the review. */
  refusedDayCount: number;
  /** The days whose photo or video could not be decoded. */
  unreadableDates: readonly LocalDate[];
  /** From 0 to 1. Includes the days that are compressed or uploaded, but not saved yet. */
  fraction: number;
  /** The newest of the job's dates. */
  lastDate: LocalDate | null;
  /** The length of the record's `undoTimes` when the job first reached the server, or null. */
  undoCount: number | null;
  /** When the last of the saved days becomes permanent, or 0 while there are none. */
  permanentAt: number;
}

/** `outbox`: the user's own pending changes are sent first. */
export type WaitReason = 'outbox' | 'offline' | 'background' | ErrorReason;

export type JobState = { progress: ImportProgress } & (
  | { status: 'running' | 'paused' | 'finished' }
  /** Continues without an action of the user. */
  | { status: 'waiting'; reason: WaitReason }
  /** Continues after `resumeImport`. */
  | { status: 'failed'; reason: ErrorReason }
);

export type ImportState =
  /** `loading` lasts until the stored job has been read. */
  | { status: 'loading' | 'idle' }
  /** Starts when the picker opens. `fraction` is null until the files are copied. */
  | { status: 'reading'; fraction: number | null }
  | { status: 'reviewing'; review: ImportReview }
  | JobState;

/** The account's one import on this phone. A repeated call, as after a double tap, is harmless. */
export interface Importer {
  /** Change it only through the methods below. */
  store: StoreApi<ImportState>;
  /**
   * Opens a picker, and adds the days of the picked files to the review. A cancelled picker restores
   * the earlier state. So does a failure, which rejects with an `AppError`.
   */
  addFiles(pickerKind: PickerKind): Promise<void>;
  /** Ends a running `addFiles` and restores the earlier state, so a review keeps its choices. */
  cancelReading(): void;
  /** Chooses the candidate at `candidateIndex`, or skips `localDate` when it is null. */
  chooseCandidate(localDate: LocalDate, candidateIndex: number | null): void;
  /** Resolves with the URI of a thumbnail. Abort `signal` when it is no longer on screen. */
  loadPreview(candidate: Candidate, signal: AbortSignal): Promise<string>;
  /** Stores the reviewed days as a job, which runs while the app is active, also after a restart. */
  startImport(): Promise<void>;
  pauseImport(): Promise<void>;
  /** Also repeats a failed or waiting attempt. */
  resumeImport(): Promise<void>;
  /** Returns to `idle` from any state and removes the picked files. Saved days stay. */
  closeImport(): Promise<void>;
  /**
   * Pauses the job, removes every imported day that is not permanent, and returns to `idle`. Resolves
   * with the number of removed days. Needs the network; after a failure the job stays paused.
   */
  undoImport(): Promise<number>;
}
