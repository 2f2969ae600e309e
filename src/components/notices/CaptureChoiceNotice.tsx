import { captureChoiceStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { Notice, NoticeLink } from '@/components/ui/Notice';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import type { DayUnsavedContent } from '@/lib/journal/journalTypes';
import { formatLocalDeadline } from '@/lib/notices/noticeText';

import { useTimeContext } from './useTimeContext';

const strings = captureChoiceStrings;

/** Links to the CaptureChoice screen for `content`. Requires `content.canBeChosen` to be true. */
export function CaptureChoiceNotice({ content }: { content: DayUnsavedContent }): ReactNode {
  const navigation = useNavigation();
  const entry = useJournalEntry(content.localDate);
  const timeContext = useTimeContext();
  return (
    entry && (
      <Notice
        icon={Images}
        iconColor="green"
        title={strings.noticeTitle}
        body={strings.formatNoticeBody(formatLocalDeadline(entry.sealAt, timeContext))}
      >
        <NoticeLink
          label={strings.noticeAction}
          onPress={() =>
            navigation.navigate('CaptureChoice', {
              localDate: content.localDate,
              contentId: content.id,
            })
          }
        />
      </Notice>
    )
  );
}
