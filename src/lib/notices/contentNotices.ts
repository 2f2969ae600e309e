import { selectEntry } from '@/lib/journal/journalStore';
import type {
  DayRetainedContent,
  DayUnsavedContent,
  JournalState,
} from '@/lib/journal/journalTypes';

/**
 * Returns true when the detail screen of a moment shows `content`. Otherwise only Today's notice
 * opens it.
 */
export function isShownInDetail(state: JournalState, content: DayUnsavedContent): boolean {
  return content.reason !== 'future-date' && Boolean(selectEntry(state, content.localDate));
}

export function selectRetainedNotices(state: JournalState): DayRetainedContent[] {
  return state.retainedContents.filter(content => !content.isNoticeDismissed);
}

/**
 * Returns the unsaved contents that need a notice of their own. A content that can be chosen has
 * another kind of notice, the editor shows a note that can be shortened, and the notice of a
 * retained content also names the rest of its day.
 */
export function selectUnsavedNotices(state: JournalState): DayUnsavedContent[] {
  const retainedDates = selectRetainedNotices(state).map(content => content.localDate);
  return state.unsavedContents.filter(content => {
    const isNoticeSuppressed =
      content.canBeChosen ||
      content.canBeShortened ||
      content.isNoticeDismissed ||
      retainedDates.includes(content.localDate);
    return !isNoticeSuppressed || !isShownInDetail(state, content);
  });
}

/** Returns the newest alternative that can be chosen. */
export function selectCaptureChoice(state: JournalState): DayUnsavedContent | undefined {
  return state.unsavedContents.findLast(content => content.canBeChosen);
}
