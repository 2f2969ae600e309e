import { isWithinTextLimit, MAX_NOTE_LENGTH, type Moment } from '@fernday/domain';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useServices } from '@/hooks/app/useServices';
import { useIsSealed } from '@/hooks/device/useClock';

import { useUpdateDetails } from './useUpdateDetails';

const AUTOSAVE_DELAY_MS = 400;
const MAX_AUTOSAVE_DELAY_MS = 2_000;

interface NoteDraft {
  text: string;
  isTooLong: boolean;
  isSealed: boolean;
  setText(text: string): void;
  saveNow(): void;
}

/** Holds the text being typed and saves it shortly after, and when the app leaves the foreground. */
export function useNoteDraft(moment: Moment): NoteDraft {
  const { appState } = useServices();
  const updateDetails = useUpdateDetails(moment.localDate);
  const isSealed = useIsSealed(moment);
  const [text, setText] = useState(moment.note ?? '');

  function saveText(nextText: string): void {
    // After sealing, the journal keeps text of any length as rejected content.
    if (isSealed || isWithinTextLimit(nextText, MAX_NOTE_LENGTH)) {
      updateDetails({ note: nextText.trim() || null });
    }
  }

  const scheduleSave = useDebouncedCallback(saveText, AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  });
  useEffect(() => appState.subscribe(() => scheduleSave.flush()), [appState, scheduleSave]);

  return {
    text,
    isTooLong: !isWithinTextLimit(text, MAX_NOTE_LENGTH),
    isSealed,

    setText(nextText) {
      setText(nextText);
      scheduleSave(nextText);
    },

    saveNow() {
      scheduleSave.cancel();
      saveText(text);
    },
  };
}
