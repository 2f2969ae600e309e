import { todayStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { MomentEditor } from '@/components/editor/MomentEditor';
import { VisibilitySelector } from '@/components/editor/VisibilitySelector';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsSealed } from '@/hooks/device/useClock';
import { useEditorMoment } from '@/hooks/journal/useJournal';
import type { EditorMoment } from '@/lib/journal/journalTypes';

import type { TodayCapture } from './useTodayCapture';

interface TodayDetailsProps {
  capture: TodayCapture;
  onEditNote(moment: EditorMoment): void;
}

/** Today's moment is already sealed when the user has travelled west and the date repeats. */
export function TodayDetails({ capture, onEditNote }: TodayDetailsProps): ReactNode {
  const isSealed = useIsSealed(capture);
  const moment = useEditorMoment(capture.localDate);
  if (!moment) {
    return null;
  }
  if (!isSealed) {
    return <MomentEditor moment={moment} onEditNote={() => onEditNote(moment)} />;
  }
  return (
    <Card className="gap-3 p-3.5">
      {moment.note !== null && <Text>{moment.note}</Text>}
      <Text variant="label" weight="medium" tone="muted">
        {todayStrings.sealedHint}
      </Text>
      <VisibilitySelector moment={moment} />
    </Card>
  );
}
