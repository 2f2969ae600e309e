import { importReviewStrings, importStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useEffect } from 'react';

import { JobCard } from '@/components/jobs/JobCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { useImportActions } from '@/hooks/import/useImportActions';
import type { ImportReview } from '@/lib/import/importTypes';

import { summarizeReview } from './reviewSummary';
import { SummaryLineRow } from './SummaryRow';
import { useSummarySheet } from './useSummarySheet';

const strings = importReviewStrings.empty;

/** Explains why `review` has no day. Leaving the screen removes the picked files. */
export function EmptyReview({ review }: { review: ImportReview }): ReactNode {
  const navigation = useNavigation();
  const { closeImport } = useImportActions();
  const { summarySheet, openLine } = useSummarySheet();
  const { lines } = summarizeReview(review);

  useEffect(() => navigation.addListener('beforeRemove', closeImport), [closeImport, navigation]);

  return (
    <StackScreen
      title={importStrings.title}
      action={<Button label={strings.action} onPress={closeImport} />}
    >
      <JobCard
        icon={CalendarOff}
        title={strings.title}
        body={lines.length > 0 ? strings.skippedBody : strings.emptyBody}
      />
      {lines.length > 0 && (
        <ListGroup>
          {lines.map(line => (
            <SummaryLineRow key={line.kind} line={line} onOpen={openLine} />
          ))}
        </ListGroup>
      )}
      {summarySheet}
    </StackScreen>
  );
}
