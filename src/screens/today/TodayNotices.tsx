import type { LocalDate } from '@fernday/domain';
import { noticeStrings } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ImportNotice } from '@/components/import/ImportNotice';
import { CaptureChoiceNotice } from '@/components/notices/CaptureChoiceNotice';
import { PendingDayNotice } from '@/components/notices/PendingDayNotice';
import { RetainedContentNotice } from '@/components/notices/RetainedContentNotice';
import { useDelayedDays } from '@/components/notices/useDelayedDays';
import { useTimeContext } from '@/components/notices/useTimeContext';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { NoticeLink } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/app/useSession';
import { useHasImport } from '@/hooks/import/useHasImport';
import { useJournalValue } from '@/hooks/journal/useJournal';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import {
  selectCaptureChoice,
  selectRetainedNotices,
  selectUnsavedNotices,
} from '@/lib/notices/contentNotices';
import { formatPendingDayNotice } from '@/lib/notices/pendingDayText';

import { LocalOnlyDaysNotice, WaitingDaysNotice } from './EarlierDaysNotices';
import { UnsavedContentNotice } from './UnsavedContentNotice';

/** Shows the most urgent notice, and the others on request, so that the photo stays in view. */
export function TodayNotices(): ReactNode {
  const [firstNotice, ...otherNotices] = useNotices();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded && otherNotices.length === 0) {
    setIsExpanded(false);
  }
  return (
    firstNotice && (
      <View className="gap-2 pb-2.5">
        {isExpanded ? [firstNotice, ...otherNotices] : [firstNotice]}
        {otherNotices.length > 0 && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="-mb-2.5 -mt-2 min-h-11 flex-row items-center justify-center gap-1"
          >
            <Text variant="label" tone="accent">
              {isExpanded
                ? noticeStrings.collapse
                : noticeStrings.formatExpandLabel(otherNotices.length)}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} tone="accent" />
          </Touchable>
        )}
        <DoubleTapGuard contentKey={otherNotices.length} />
      </View>
    )
  );
}

/** Returns the notices with a deadline first, then those that report an outcome. */
function useNotices(): ReactElement[] {
  const { userId } = useSession();
  const openMoment = useOpenMoment();
  const timeContext = useTimeContext();
  const captureChoice = useJournalValue(selectCaptureChoice);
  const retainedContents = useJournalValue(useShallow(selectRetainedNotices));
  const unsavedContents = useJournalValue(useShallow(selectUnsavedNotices));
  const days = useDelayedDays().filter(day => formatPendingDayNotice(day, timeContext) !== null);
  const hasImport = useHasImport();
  const { today } = timeContext;

  const [localOnlyDays, sendableDays] = partition(
    days,
    day => day.syncStatus.kind === 'local-only',
  );
  const [waitingDays, changedDays] = partition(
    sendableDays,
    ({ audienceStatus, kind, syncStatus }) =>
      kind === 'new-moment' && syncStatus.kind !== 'failed' && audienceStatus.kind !== 'narrowing',
  );
  const undismissedDays = localOnlyDays.filter(day => !day.isNoticeDismissed);
  const openDay = (localDate: LocalDate): void => openMoment({ ownerId: userId, localDate });

  return compact([
    captureChoice && <CaptureChoiceNotice key="choice" content={captureChoice} />,
    ...[...changedDays]
      .reverse()
      .map(day => (
        <PendingDayNotice
          key={`pending/${day.localDate}`}
          day={day}
          onOpenDay={
            day.localDate === today || day.kind === 'deletion'
              ? undefined
              : () => openDay(day.localDate)
          }
        />
      )),
    waitingDays.length > 0 && <WaitingDaysNotice key="waiting" days={waitingDays} />,
    ...retainedContents.map(content => (
      <RetainedContentNotice key={`retained/${content.localDate}`} content={content}>
        {content.localDate !== today && (
          <NoticeLink label={noticeStrings.openDay} onPress={() => openDay(content.localDate)} />
        )}
      </RetainedContentNotice>
    )),
    ...unsavedContents.map(content => <UnsavedContentNotice key={content.id} content={content} />),
    undismissedDays.length > 0 && <LocalOnlyDaysNotice key="local-only" days={undismissedDays} />,
    hasImport && <ImportNotice key="import" />,
  ]);
}
