import { noticeStrings, unsavedContentStrings } from '@fernday/strings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from '@/components/notices/DiscardSheet';
import { UnsavedContentView } from '@/components/notices/UnsavedContentView';
import { useDismissNotices } from '@/components/notices/useDismissNotices';
import { Notice, NoticeLink } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { useJournalEntry, useJournalValue } from '@/hooks/journal/useJournal';
import type { DayUnsavedContent } from '@/lib/journal/journalTypes';
import { isShownInDetail } from '@/lib/notices/contentNotices';
import { formatUnsavedNotice, formatUnsavedReason } from '@/lib/notices/unsavedContentText';

/** The notice is dismissible only when the detail screen of its date also shows `content`. */
export function UnsavedContentNotice({ content }: { content: DayUnsavedContent }): ReactNode {
  const { id, localDate } = content;
  const { journal } = useSession();
  const today = useToday();
  const entry = useJournalEntry(localDate);
  const canDismiss = useJournalValue(state => isShownInDetail(state, content));
  const dismissNotices = useDismissNotices();
  const [openSheet, setOpenSheet] = useState<'review' | 'discard' | null>(null);
  return (
    <Notice
      icon={CircleAlert}
      iconColor="orange"
      {...formatUnsavedNotice(content, today, entry)}
      onDismiss={canDismiss ? () => dismissNotices(localDate) : undefined}
    >
      <NoticeLink label={noticeStrings.review} onPress={() => setOpenSheet('review')} />
      <Sheet
        isOpen={openSheet === 'review'}
        title={unsavedContentStrings.label}
        body={formatUnsavedReason(content, entry)}
        onClose={() => setOpenSheet(null)}
      >
        <UnsavedContentView content={content} onDiscard={() => setOpenSheet('discard')} />
      </Sheet>
      <DiscardSheet
        isOpen={openSheet === 'discard'}
        onDiscard={() => journal.discardUnsavedContent(localDate, id)}
        onClose={() => setOpenSheet(null)}
      />
    </Notice>
  );
}
