import type { LocalDate } from '@fernday/domain';
import { formatLocalDate, momentStrings } from '@fernday/strings';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';

import { useNoteSheet } from '@/components/editor/useNoteSheet';
import { BackButton } from '@/components/layout/BackButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useJournalEntry } from '@/hooks/useJournal';

import { DayPager, type PageStep } from './DayPager';
import { MomentMenu } from './MomentMenu';
import { OwnMomentPage } from './OwnMomentPage';
import { useAdjacentDates } from './useAdjacentDates';

export function OwnMoments({ initialDate }: { initialDate: LocalDate }): ReactNode {
  const [{ localDate, pageIndex }, setPage] = useState({ localDate: initialDate, pageIndex: 0 });
  const entry = useJournalEntry(localDate);
  const { earlierDate, laterDate } = useAdjacentDates(localDate);
  const { noteSheet, editNote } = useNoteSheet();

  function stepPage(step: PageStep): void {
    const nextDate = step === -1 ? earlierDate : laterDate;
    if (nextDate !== null) {
      setPage({ localDate: nextDate, pageIndex: pageIndex + step });
    }
  }

  return (
    <>
      <DayPager
        dates={[earlierDate, localDate, laterDate]}
        pageIndex={pageIndex}
        renderPage={pageDate => (
          <OwnMomentPage
            localDate={pageDate}
            isCurrent={pageDate === localDate}
            onEditNote={editNote}
          />
        )}
        onStep={stepPage}
      />
      <BottomBar className="justify-between">
        <BackButton />
        {entry && (earlierDate !== null || laterDate !== null) && (
          <GlassPanel className="h-12 flex-row items-center px-0.5">
            <IconButton
              icon={ArrowLeft}
              label={momentStrings.detail.previous}
              isDisabled={earlierDate === null}
              onPress={() => stepPage(-1)}
            />
            <Text
              aria-hidden
              variant="label"
              maxFontSizeMultiplier={1}
              className="w-14 text-center"
            >
              {formatLocalDate(localDate, 'dayShortMonth')}
            </Text>
            <IconButton
              icon={ArrowRight}
              label={momentStrings.detail.next}
              isDisabled={laterDate === null}
              onPress={() => stepPage(1)}
            />
          </GlassPanel>
        )}
        {entry && <MomentMenu entry={entry} />}
      </BottomBar>
      {noteSheet}
    </>
  );
}
