import { importReviewStrings } from '@fernday/strings';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { UnsavedChangesSheet } from '@/components/layout/UnsavedChangesSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useImportActions } from '@/hooks/import/useImportActions';
import type { ImportReview, PickerKind } from '@/lib/import/importTypes';

import { DayGrid } from './DayGrid';
import { listSources, summarizeReview } from './reviewSummary';
import { StartSheet } from './StartSheet';
import { SummaryCard } from './SummaryCard';
import { useSummarySheet } from './useSummarySheet';

const strings = importReviewStrings;

interface ReviewViewProps {
  /** Has at least one day. */
  review: ImportReview;
  refusal: ReactNode;
  onAddFiles(pickerKind: PickerKind): void;
}

export function ReviewView({ review, refusal, onAddFiles }: ReviewViewProps): ReactNode {
  const { closeImport } = useImportActions();
  const [openSheet, setOpenSheet] = useState<'add' | 'start' | null>(null);
  const { summarySheet, isLineOpen, openLine } = useSummarySheet();
  const { days, choices } = review;
  const summary = summarizeReview(review);
  return (
    <StackScreen
      title={strings.formatTitle(days.length)}
      overline={strings.formatOverline(listSources(days))}
      headerTrailing={
        <IconButton
          icon={Plus}
          variant="neutral"
          label={strings.add.title}
          onPress={() => setOpenSheet('add')}
        />
      }
      isScrollable={false}
      footer={
        <SummaryCard
          lines={summary.lines}
          onOpenLine={openLine}
          onOpenAll={() => setOpenSheet('start')}
        />
      }
      action={
        <Button
          label={strings.formatStartLabel(summary.includedDayCount)}
          isDisabled={summary.includedDayCount === 0}
          onPress={() => setOpenSheet('start')}
        />
      }
    >
      <DayGrid days={days} choices={choices} notice={refusal} />
      <ActionSheet
        isOpen={openSheet === 'add'}
        title={strings.add.title}
        actions={[
          { label: strings.add.library, icon: Images, onPress: () => onAddFiles('library') },
          { label: strings.add.archives, icon: FileArchive, onPress: () => onAddFiles('archives') },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <StartSheet
        // It opens again when the list of one of its lines is closed.
        isOpen={openSheet === 'start' && !isLineOpen}
        summary={summary}
        onOpenLine={openLine}
        onClose={() => setOpenSheet(null)}
      />
      {summarySheet}
      <UnsavedChangesSheet strings={strings.leave} hasChanges onDiscard={closeImport} />
    </StackScreen>
  );
}
