import { isWithinTextLimit, MAX_NOTE_LENGTH, SECOND_MS } from '@fernday/domain';
import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useOverlongNote } from '@/components/notices/useDayContents';
import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useIsSealed } from '@/hooks/device/useClock';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import { DETAILS_SEAL_MARGIN_MS } from '@/hooks/journal/useSaveDeadline';
import { useToast } from '@/hooks/ui/useToast';
import type { EditorMoment } from '@/lib/journal/journalTypes';
import type { Unsubscribe } from '@/platform/subscription';

/** Each save is a write to the server, and a read for every friend who is watching. */
const AUTOSAVE_INTERVAL_MS = 3 * SECOND_MS;

interface NoteDraft {
  text: string;
  isTooLong: boolean;
  isSealed: boolean;
  setText(text: string): void;
  /** Saves the text typed since the last save, or does nothing when there is none. */
  flushText(): void;
}

/**
 * Holds the text being typed, and saves it at intervals and when the app leaves the foreground.
 * Until the user types, `text` follows the saved note, which another phone can change.
 */
export function useNoteDraft(moment: EditorMoment): NoteDraft {
  const { appState, clock } = useServices();
  const { journal } = useSession();
  const { showErrorToast } = useToast();
  const savedNote = useJournalEntry(moment.localDate)?.note;
  const overlongNote = useOverlongNote(moment.localDate);
  const [typedText, setTypedText] = useState<string | null>(null);
  const unsavedTextRef = useRef<string | null>(null);
  const cancelAutosaveRef = useRef<Unsubscribe | null>(null);
  const text = typedText ?? overlongNote ?? savedNote ?? '';

  function flushText(): void {
    cancelAutosaveRef.current?.();
    cancelAutosaveRef.current = null;
    const unsavedText = unsavedTextRef.current;
    if (unsavedText === null) {
      return;
    }
    unsavedTextRef.current = null;
    // The journal keeps text that is too long or too late as unsaved content.
    journal.updateDetails(moment.localDate, { note: unsavedText.trim() || null }).catch(error => {
      // The next flush retries `unsavedText`, unless newer text has replaced it.
      unsavedTextRef.current = unsavedTextRef.current ?? unsavedText;
      showErrorToast(error);
    });
  }

  function setText(nextText: string): void {
    setTypedText(nextText);
    unsavedTextRef.current = nextText;
    if (!cancelAutosaveRef.current) {
      const remainingMs = moment.sealAt - DETAILS_SEAL_MARGIN_MS - clock.now().getTime();
      cancelAutosaveRef.current = clock.setTimer(
        flushText,
        clamp(remainingMs, 0, AUTOSAVE_INTERVAL_MS),
      );
    }
  }

  const handleAppStateChange = useEffectEvent(flushText);
  useEffect(() => appState.subscribe(() => handleAppStateChange()), [appState]);

  return {
    text,
    isTooLong: !isWithinTextLimit(text, MAX_NOTE_LENGTH),
    isSealed: useIsSealed(moment),
    setText,
    flushText,
  };
}
