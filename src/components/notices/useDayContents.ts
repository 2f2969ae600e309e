import type { LocalDate, Moment } from '@fernday/domain';
import { useShallow } from 'zustand/react/shallow';

import { useJournalValue } from '@/hooks/journal/useJournal';
import type { DayRetainedContent, DayUnsavedContent } from '@/lib/journal/journalTypes';
import { isShownInDetail } from '@/lib/notices/contentNotices';
import { formatSharingWarning } from '@/lib/notices/retainedContentText';

/** Returns the unsaved contents that the detail screen of `localDate` shows. */
export function useUnsavedContents(localDate: LocalDate): DayUnsavedContent[] {
  return useJournalValue(
    useShallow(state =>
      state.unsavedContents.filter(
        content =>
          content.localDate === localDate &&
          !content.canBeShortened &&
          isShownInDetail(state, content),
      ),
    ),
  );
}

/** Returns the note of `localDate` that is over the limit, while it can still be shortened. */
export function useOverlongNote(localDate: LocalDate): string | null {
  return useJournalValue(
    state =>
      state.unsavedContents.find(
        content => content.localDate === localDate && content.canBeShortened,
      )?.details.note ?? null,
  );
}

export function useRetainedContent(localDate: LocalDate): DayRetainedContent | undefined {
  return useJournalValue(state =>
    state.retainedContents.find(content => content.localDate === localDate),
  );
}

/** Returns the warning to show before `moment` is shared, or null when it needs none. */
export function useSharingWarning({
  localDate,
  mediaType,
}: Pick<Moment, 'localDate' | 'mediaType'>): string | null {
  const content = useRetainedContent(localDate);
  return content ? formatSharingWarning(content, mediaType) : null;
}
