import { commonStrings, formatLocalDate, importReviewStrings, moodNames } from '@fernday/strings';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';
import type { ImportReview } from '@/lib/import/importTypes';
import type { Candidate, SourceDay } from '@/lib/import/sources/sourceTypes';

import { CandidateImage } from './CandidateImage';
import { getChosenCandidate, listDayChanges, type SummaryKind } from './reviewSummary';

const PREVIEW_HEIGHT_FRACTION = 0.3;

const strings = importReviewStrings.day;
const REMARKS: Partial<Record<SummaryKind, string>> = strings.remarks;

interface DaySheetProps {
  isOpen: boolean;
  day: SourceDay;
  choices: ImportReview['choices'];
  onClose(): void;
}

/** Shows what `day` would be saved as, and lets the user choose another photo or skip it. */
export function DaySheet({ isOpen, day, choices, onClose }: DaySheetProps): ReactNode {
  const { importer } = useSession();
  const previewHeight = useSafeAreaFrame().height * PREVIEW_HEIGHT_FRACTION;
  const { localDate, candidates } = day;
  const chosenCandidate = getChosenCandidate(day, choices);
  const visibleCandidate = chosenCandidate ?? candidates[0];
  const remarks = compact(listDayChanges(day, choices).map(kind => REMARKS[kind]));

  function toggleDay(): void {
    importer.chooseCandidate(localDate, chosenCandidate ? null : 0);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={formatLocalDate(localDate, 'dayMonthYear')}
      headerAction={
        <Button label={commonStrings.done} variant="tinted" size="small" onPress={onClose} />
      }
      onClose={onClose}
    >
      <View
        className="aspect-[3/4] self-center overflow-hidden rounded-card bg-muted"
        style={{ height: previewHeight }}
      >
        {visibleCandidate && <CandidateImage candidate={visibleCandidate} />}
      </View>
      {candidates.length > 1 && (
        <CandidateOptions
          candidates={candidates}
          chosenCandidate={chosenCandidate}
          onChoose={candidateIndex => importer.chooseCandidate(localDate, candidateIndex)}
        />
      )}
      {visibleCandidate && <CandidateDetails candidate={visibleCandidate} remarks={remarks} />}
      <Button
        label={chosenCandidate ? strings.skip : strings.include}
        variant="neutral"
        onPress={toggleDay}
      />
    </Sheet>
  );
}

interface CandidateOptionsProps {
  candidates: readonly Candidate[];
  chosenCandidate: Candidate | undefined;
  onChoose(candidateIndex: number): void;
}

/** Inside a sheet on Android, only the gesture handler's `FlatList` receives a horizontal drag. */
function CandidateOptions({
  candidates,
  chosenCandidate,
  onChoose,
}: CandidateOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={strings.candidatesLabel} className="-mx-5">
      <FlatList
        horizontal
        data={candidates}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
        renderItem={({ item: candidate, index }) => (
          <SelectionTouchable
            role="radio"
            aria-checked={candidate === chosenCandidate}
            aria-label={strings.formatCandidateLabel(
              candidate.mediaType === 'video',
              index,
              candidates.length,
            )}
            onPress={() => onChoose(index)}
            className={clsx(
              'rounded-[15px] border-2 p-0.5',
              candidate === chosenCandidate ? 'border-primary' : 'border-transparent',
            )}
          >
            <View className="h-[72px] w-14 overflow-hidden rounded-cell bg-muted">
              <CandidateImage candidate={candidate} />
            </View>
          </SelectionTouchable>
        )}
      />
    </View>
  );
}

function CandidateDetails({
  candidate,
  remarks,
}: {
  candidate: Candidate;
  remarks: string[];
}): ReactNode {
  const { mood, note } = candidate;
  const captureTime = useCaptureTime(candidate);
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted">
        {compact([captureTime, mood && moodNames[mood]]).join(' · ')}
      </Text>
      <Text tone={note === null ? 'muted' : 'default'}>{note ?? strings.noNote}</Text>
      {remarks.map(remark => (
        <Text key={remark} variant="caption" weight="semibold" tone="muted">
          {remark}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16 },
});
