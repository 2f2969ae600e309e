import { importReviewStrings } from '@fernday/strings';
import List from 'lucide-react-native/icons/list';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';

import type { SummaryLine } from './reviewSummary';
import { SummaryLineRow, SummaryRow } from './SummaryRow';

/** A shorter screen has room for one row of changes below the grid, instead of three. */
const MIN_TALL_SCREEN_HEIGHT = 740;

interface SummaryCardProps {
  lines: readonly SummaryLine[];
  onOpenLine(line: SummaryLine): void;
  onOpenAll(): void;
}

/** Shows as many `lines` as fit below the grid. `StartSheet` has all of them. */
export function SummaryCard({ lines, onOpenLine, onOpenAll }: SummaryCardProps): ReactNode {
  const maxRowCount = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT ? 3 : 1;
  const hasOverflow = lines.length > maxRowCount;
  const visibleLines = hasOverflow ? lines.slice(0, maxRowCount - 1) : lines;
  return (
    <Card className="pl-3.5 pr-2.5">
      {visibleLines.map(line => (
        <SummaryLineRow key={line.kind} line={line} isCompact onOpen={onOpenLine} />
      ))}
      {hasOverflow && (
        <SummaryRow
          icon={List}
          label={importReviewStrings.formatOverflowLabel(lines.length)}
          isCompact
          onPress={onOpenAll}
        />
      )}
      <SummaryRow icon={Moon} label={importReviewStrings.undoHint} isCompact onPress={onOpenAll} />
    </Card>
  );
}
