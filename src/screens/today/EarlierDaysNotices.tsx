import type { LocalDate } from '@fernday/domain';
import { formatLocalDate, noticeStrings, pendingDayStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { SYNC_STATUS_ICONS } from '@/components/moment/momentIcons';
import { useDismissNotices } from '@/components/notices/useDismissNotices';
import { useTimeContext } from '@/components/notices/useTimeContext';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import type { PendingDay } from '@/lib/journal/journalTypes';
import { formatUploadsNotice } from '@/lib/notices/pendingDayText';

/** Counts the earlier `days` whose moments can still upload, and gives the nearest deadline. */
export function WaitingDaysNotice({ days }: { days: PendingDay[] }): ReactNode {
  const text = formatUploadsNotice(days, useTimeContext());
  return (
    <Notice icon={SYNC_STATUS_ICONS.uploading} iconColor="orange" {...text}>
      <DayChips days={days} />
    </Notice>
  );
}

/** Counts the `days` whose upload deadline has passed. */
export function LocalOnlyDaysNotice({ days }: { days: PendingDay[] }): ReactNode {
  const dismissNotices = useDismissNotices();
  return (
    <Notice
      icon={SYNC_STATUS_ICONS['local-only']}
      iconColor="orange"
      title={pendingDayStrings.formatLocalOnlyDaysTitle(days.length)}
      body={pendingDayStrings.formatLocalOnlyBody(days.length)}
      onDismiss={() => days.forEach(day => dismissNotices(day.localDate))}
    >
      <DayChips days={days} />
    </Notice>
  );
}

function DayChips({ days }: { days: PendingDay[] }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5"
    >
      {days.map(({ localDate }) => (
        <DayChip key={localDate} localDate={localDate} />
      ))}
    </ScrollView>
  );
}

function DayChip({ localDate }: { localDate: LocalDate }): ReactNode {
  const entry = useJournalEntry(localDate);
  const openMoment = useOpenMoment();
  return (
    entry && (
      <Chip
        label={formatLocalDate(localDate, 'dayShortMonth')}
        accessibilityLabel={noticeStrings.formatOpenDayLabel(localDate)}
        leading={
          <View className="-ml-1 h-7 w-7 overflow-hidden rounded-full bg-muted">
            <MediaImage media={entry} />
          </View>
        }
        onPress={() => openMoment(entry)}
      />
    )
  );
}
