import type { LocalDate } from '@fernday/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getBaseName } from './fileNames';
import { getCandidatePath } from './sourceItems';
import type { Candidate, EntryText, SkippedEntry, SourceDay } from './sourceTypes';

/** Ignores `location.fileName`, because each pick of a file makes a copy with a new name. */
export function getMediaIdentity(candidate: Candidate): string {
  return `${candidate.location.byteCount}/${getBaseName(getCandidatePath(candidate))}`;
}

export function getSkipIdentity({ localDate, reason, path }: SkippedEntry): string {
  return `${localDate}/${reason}/${path}`;
}

/** Gives `entry` the first of `dayTexts` if it has no note, and records whether any is left out. */
export function applyDayTexts<Entry extends EntryText>(entry: Entry, dayTexts: EntryText[]): Entry {
  const texts = dayTexts.filter(text => text.note);
  const { note, isNoteShortened } = entry.note ? entry : (texts[0] ?? entry);
  const hasOmittedText =
    entry.hasOmittedText || texts.some(text => text.hasOmittedText || text.note !== note);
  return { ...entry, note, isNoteShortened, hasOmittedText };
}

export function createSourceDay(
  localDate: LocalDate,
  candidates: Candidate[],
  dayTexts: EntryText[],
): SourceDay {
  return {
    localDate,
    candidates: uniqBy(candidates, getMediaIdentity).map(candidate =>
      applyDayTexts(candidate, dayTexts),
    ),
  };
}
