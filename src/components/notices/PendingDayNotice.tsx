import type { ErrorReason } from '@fernday/domain';
import { commonStrings, noticeStrings, syncStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { SYNC_STATUS_ICONS } from '@/components/moment/momentIcons';
import { Button } from '@/components/ui/Button';
import { Notice, NoticeLink } from '@/components/ui/Notice';
import { useSession } from '@/hooks/app/useSession';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import { useSharing } from '@/hooks/media/useSharing';
import type { PendingDay } from '@/lib/journal/journalTypes';
import type { NoticeText } from '@/lib/notices/noticeText';
import { formatPendingDayNotice } from '@/lib/notices/pendingDayText';

import { DiscardSheet } from './DiscardSheet';
import { useTimeContext } from './useTimeContext';

/** Sending the same change again would fail for the same reason. */
const PERMANENT_REASONS: ErrorReason[] = [
  'media-missing',
  'media-too-large',
  'moment-sealed',
  'note-too-long',
];

interface PendingDayNoticeProps {
  day: PendingDay;
  /** Adds a link to the day's moment. */
  onOpenDay?(): void;
}

/** Shows why the pending change of `day` is delayed or has failed. */
export function PendingDayNotice({ day, onOpenDay }: PendingDayNoticeProps): ReactNode {
  const { syncStatus } = day;
  const text = formatPendingDayNotice(day, useTimeContext());
  if (text && syncStatus.kind === 'failed') {
    return <FailureNotice day={day} reason={syncStatus.reason} text={text} />;
  }
  return (
    text && (
      <Notice icon={SYNC_STATUS_ICONS[syncStatus.kind]} iconColor="orange" {...text}>
        {onOpenDay && <NoticeLink label={noticeStrings.openDay} onPress={onOpenDay} />}
        {!onOpenDay && syncStatus.kind === 'local-only' && <SaveMediaLink day={day} />}
      </Notice>
    )
  );
}

function SaveMediaLink({ day }: { day: PendingDay }): ReactNode {
  const entry = useJournalEntry(day.localDate);
  const { saveMedia } = useSharing();
  return (
    entry && (
      <NoticeLink
        label={syncStrings.formatSaveMediaLabel(entry.mediaType)}
        onPress={() => saveMedia(entry)}
      />
    )
  );
}

interface FailureNoticeProps {
  day: PendingDay;
  reason: ErrorReason;
  text: NoticeText;
}

function FailureNotice({ day, reason, text }: FailureNoticeProps): ReactNode {
  const { audienceStatus, kind, localDate } = day;
  const { journal } = useSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
  // `discardChanges` never discards a pending deletion or a change to a narrower visibility.
  const canDiscard = kind === 'new-moment' || kind === 'edit' || audienceStatus.kind === 'widening';
  return (
    <Notice icon={SYNC_STATUS_ICONS.failed} iconColor="red" {...text}>
      {!PERMANENT_REASONS.includes(reason) && (
        <Button
          label={commonStrings.retry}
          variant="tinted"
          size="small"
          onPress={() => journal.retrySync(localDate)}
        />
      )}
      {canDiscard && (
        <Button
          label={syncStrings.discard}
          variant="destructiveTinted"
          size="small"
          onPress={() => setIsDiscarding(true)}
        />
      )}
      <DiscardSheet
        isOpen={isDiscarding}
        onDiscard={() => journal.discardChanges(localDate)}
        onClose={() => setIsDiscarding(false)}
      />
    </Notice>
  );
}
