import { type ReactNode, useState } from 'react';

import type { EditorMoment } from '@/lib/journal/journalTypes';

import { NoteSheet } from './NoteSheet';

interface NoteSheetHost {
  /** Render this at the top level of the screen, where it stays mounted across midnight. */
  noteSheet: ReactNode;
  isNoteOpen: boolean;
  editNote(moment: EditorMoment): void;
}

export function useNoteSheet(): NoteSheetHost {
  const [edit, setEdit] = useState<{ moment: EditorMoment; key: number } | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    noteSheet: edit && (
      <NoteSheet
        key={edit.key}
        moment={edit.moment}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
    isNoteOpen: isOpen,

    editNote(moment) {
      setEdit(previousEdit => ({ moment, key: (previousEdit?.key ?? 0) + 1 }));
      setIsOpen(true);
    },
  };
}
