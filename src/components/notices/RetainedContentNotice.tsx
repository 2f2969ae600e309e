import { getDisplayName } from '@fernday/strings';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/device/useClock';
import { useProfiles } from '@/hooks/friends/useProfile';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import type { DayRetainedContent } from '@/lib/journal/journalTypes';
import { joinSentences } from '@/lib/notices/noticeText';
import { formatRetainedNotice } from '@/lib/notices/retainedContentText';
import { formatUnsavedParts } from '@/lib/notices/unsavedContentText';

import { useUnsavedContents } from './useDayContents';
import { useDismissNotices } from './useDismissNotices';

interface RetainedContentNoticeProps {
  content: DayRetainedContent;
  /** A `NoticeLink`. */
  children?: ReactNode;
}

/** Explains why a moment turned private: what the server kept, and which tags ended. */
export function RetainedContentNotice({
  content,
  children,
}: RetainedContentNoticeProps): ReactNode {
  const { localDate } = content;
  const today = useToday();
  const entry = useJournalEntry(localDate);
  const unsavedContents = useUnsavedContents(localDate);
  const lostTagNames = useProfiles(content.lostTagUserIds).map(getDisplayName);
  const dismissNotices = useDismissNotices();
  if (!entry) {
    return null;
  }
  const { title, body } = formatRetainedNotice(content, entry, lostTagNames, today);
  return (
    <Notice
      icon={Lock}
      iconColor="blue"
      title={title}
      body={joinSentences([body, formatUnsavedParts(unsavedContents)])}
      onDismiss={() => dismissNotices(localDate)}
    >
      {children}
    </Notice>
  );
}
