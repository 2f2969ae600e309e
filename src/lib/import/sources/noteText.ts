import {
  hasVisibleCharacter,
  MAX_NOTE_LENGTH,
  removeLoneSurrogates,
  truncateText,
} from '@fernday/domain';

import type { NoteText } from './sourceTypes';

/** Changes `text` only when the server would refuse it. */
export function createExactNote(text: string): NoteText {
  const prefix = truncateText(text, MAX_NOTE_LENGTH);
  return { note: removeLoneSurrogates(prefix), isNoteShortened: prefix.length < text.length };
}

/** Converts another app's plain `text`. Returns undefined when it is blank. */
export function createNormalizedNote(text: string): NoteText | undefined {
  if (!hasVisibleCharacter(text)) {
    return undefined;
  }
  const { note, isNoteShortened } = createExactNote(text.replace(/\r\n?/g, '\n').trim());
  return { note: note && note.trimEnd(), isNoteShortened };
}
