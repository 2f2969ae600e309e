import type { LocalDate } from '@fernday/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getBaseName } from './fileNames';
import { getCandidatePath } from './sourceItems';
import type { Candidate, NoteText, SkippedEntry, SourceDay } from './sourceTypes';

/** Ignores `location.fileName`, because each pick of a file makes a copy with a new name. */
export function getMediaIdentity(candidate: Candidate): string {
  return `${candidate.location.byteCount}/${getBaseName(getCandidatePath(candidate))}`;
}

export function getSkipIdentity({ localDate, reason, path }: SkippedEntry): string {
  return `${localDate}/${reason}/${path}`;
}

/** Gives a candidate without a note the first of `texts`, which are all those of `localDate`. */
export function createSourceDay(
  localDate: LocalDate,
  candidates: Candidate[],
  texts: NoteText[],
): SourceDay {
  const dayTexts = texts.filter(text => text.note);
  return {
    localDate,
    candidates: uniqBy(candidates, getMediaIdentity).map(candidate => {
      const { note, isNoteShortened } = candidate.note ? candidate : (dayTexts[0] ?? candidate);
      const hasOmittedText = candidate.hasOmittedText || dayTexts.some(text => text.note !== note);
      return { ...candidate, note, isNoteShortened, hasOmittedText };
    }),
  };
}
