import type { LocalDate } from '@fernday/domain';
import { formatLocalDate, momentStrings } from '@fernday/strings';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';

import { useNoteSheet } from '@/components/editor/useNoteSheet';
import { BackButton } from '@/components/layout/BackButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { BottomFade } from '@/components/layout/BottomFade';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { useJournalEntry } from '@/hooks/journal/useJournal';

import { MomentMenu } from './MomentMenu';
import { OwnMomentPage } from './OwnMomentPage';
import { useAdjacentDates } from './useAdjacentDates';

export function OwnMoments({ initialDate }: { initialDate: LocalDate }): ReactNode {
  const [{ localDate, pageIndex }, setPage] = useState({ localDate: initialDate, pageIndex: 0 });
  const entry = useJournalEntry(localDate);
  const { earlierDate, laterDate } = useAdjacentDates(localDate);
  const { noteSheet, editNote } = useNoteSheet();

  const datesByIndex = {
    [pageIndex - 1]: earlierDate,
    [pageIndex]: localDate,
    [pageIndex + 1]: laterDate,
  };

  function showPage(index: number): void {
    const date = datesByIndex[index];
    if (date) {
      setPage({ localDate: date, pageIndex: index });
    }
  }

  function renderPage(index: number): ReactNode {
    const date = datesByIndex[index];
    return (
      date && (
        <OwnMomentPage
          key={date}
          localDate={date}
          isCurrent={index === pageIndex}
          onEditNote={editNote}
        />
      )
    );
  }

  return (
    <>
      <Pager
        index={pageIndex}
        minIndex={earlierDate === null ? pageIndex : pageIndex - 1}
        maxIndex={laterDate === null ? pageIndex : pageIndex + 1}
        preloadsNeighbors
        onChange={showPage}
        renderPage={renderPage}
      />
      <BottomFade />
      <BottomBar className="justify-between">
        <BackButton />
        {entry && (earlierDate !== null || laterDate !== null) && (
          <GlassPanel className="h-12 flex-row items-center px-0.5">
            <IconButton
              icon={ArrowLeft}
              label={momentStrings.detail.previous}
              isDisabled={earlierDate === null}
              onPress={() => showPage(pageIndex - 1)}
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
              onPress={() => showPage(pageIndex + 1)}
            />
          </GlassPanel>
        )}
        {entry && <MomentMenu entry={entry} />}
      </BottomBar>
      {noteSheet}
    </>
  );
}
