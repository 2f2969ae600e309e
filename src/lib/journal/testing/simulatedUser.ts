import {
  addLocalDays,
  getLocalDate,
  getMonthKey,
  isSealed,
  type LocalDate,
  type MediaType,
  type Visibility,
} from '@fernday/domain';

import type { JournalEntry, MomentDetails } from '../journalTypes';
import type { Scheduler } from './scheduler';
import type { SimulatedPhone } from './simulatedPhone';

/** What the user did with one capture. Its `capturedAt` is its id and the content of its file. */
export interface CaptureRecord {
  userId: string;
  localDate: LocalDate;
  phone: SimulatedPhone;
  isSaved: boolean;
  /** The user retook, deleted or discarded it. */
  isDiscarded: boolean;
  /** The last choice, and any later ones that a kill left undecided. */
  allowedVisibilities: Visibility[];
}

export type CaptureLog = Map<number, CaptureRecord>;

export function parseCapturedAt(fileContent: string | undefined): number {
  return Number.parseInt(fileContent ?? '', 10);
}

/** Acts on what `phone` shows and logs it. An action only starts its write, so a kill can cut it. */
export function createSimulatedUser(phone: SimulatedPhone, scheduler: Scheduler, log: CaptureLog) {
  const { clock, fileSystem } = phone.services;
  let lastWrite = Promise.resolve();

  const getToday = (): LocalDate => getLocalDate(clock.now(), clock.getTimeZone());
  const getRecord = (entry: JournalEntry): CaptureRecord => log.get(entry.capturedAt)!;

  async function viewEntry(localDate: LocalDate): Promise<JournalEntry | null | undefined> {
    const { journal } = phone.getSession();
    phone.openApp();
    await scheduler.runUntilSettled(lastWrite);
    await scheduler.runUntilSettled(journal.loadMonths([getMonthKey(localDate)]));
    return journal.getEntry(localDate);
  }

  function logChoice(record: CaptureRecord, visibility: Visibility, write: Promise<void>): void {
    record.allowedVisibilities.push(visibility);
    lastWrite = write.then(() => {
      const choices = record.allowedVisibilities;
      record.allowedVisibilities = choices.slice(choices.lastIndexOf(visibility));
    });
  }

  return {
    async saveCapture(mediaType: MediaType, visibility: Visibility): Promise<void> {
      const { journal, userId } = phone.getSession();
      const localDate = getToday();
      const entry = await viewEntry(localDate);
      const capturedAt = clock.now().getTime();
      const path = fileSystem.createTemporaryFile(String(capturedAt));
      const capture = {
        path,
        mediaType,
        durationMs: 5_000,
        capturedAt,
        localDate,
        timeZone: clock.getTimeZone(),
      };
      const record = {
        userId,
        localDate,
        phone,
        isSaved: false,
        isDiscarded: false,
        allowedVisibilities: [],
      };
      log.set(capturedAt, record);
      if (entry && !isSealed(entry, clock.now())) {
        getRecord(entry).isDiscarded = true;
      }
      const write = journal.saveCapture(capture, visibility).then(() => {
        record.isSaved = true;
      });
      logChoice(record, visibility, write);
    },

    async updateDetails(dayOffset: number, details: Partial<MomentDetails>): Promise<void> {
      const entry = await viewEntry(addLocalDays(getToday(), dayOffset));
      if (entry) {
        lastWrite = phone.getSession().journal.updateDetails(entry.localDate, details);
      }
      if (entry && details.visibility) {
        logChoice(getRecord(entry), details.visibility, lastWrite);
      }
    },

    async deleteToday(): Promise<void> {
      const entry = await viewEntry(getToday());
      if (entry && !isSealed(entry, clock.now())) {
        const record = getRecord(entry);
        record.isDiscarded = true;
        logChoice(record, 'private', phone.getSession().journal.deleteMoment(entry.localDate));
      }
    },

    /** Discards the oldest change, if the phone reports that it cannot be synced. */
    async discardChanges(): Promise<void> {
      const { journal } = phone.getSession();
      const entry = await viewEntry(
        journal.store.getState().pendingDays[0]?.localDate ?? getToday(),
      );
      if (entry && ['failed', 'local-only'].includes(entry.syncStatus.kind)) {
        getRecord(entry).isDiscarded ||= entry.syncStatus.kind === 'local-only';
        lastWrite = journal.discardChanges(entry.localDate);
      }
    },

    async chooseAlternative(): Promise<void> {
      const { journal } = phone.getSession();
      const entry = await viewEntry(getToday());
      const content = journal.store
        .getState()
        .unsavedContents.find(
          ({ canBeChosen, localDate }) => canBeChosen && localDate === getToday(),
        );
      if (entry && content?.alternative) {
        getRecord(entry).isDiscarded = true;
        const { capturedAt, visibility } = content.alternative;
        log.get(capturedAt)!.allowedVisibilities.push(visibility);
        lastWrite = journal.chooseAlternative(content.localDate, content.id);
      }
    },

    async runBackgroundTask(isColdStart: boolean): Promise<void> {
      if (isColdStart) {
        lastWrite = Promise.resolve();
      }
      await phone.startBackgroundTask(isColdStart);
    },

    async killApp(): Promise<void> {
      lastWrite = Promise.resolve();
      await phone.killAndRestart();
    },
  };
}
