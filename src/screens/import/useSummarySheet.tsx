import { importReviewStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { ItemListSheet } from './ItemListSheet';
import type { SummaryLine } from './reviewSummary';

interface SummarySheetController {
  summarySheet: ReactNode;
  isLineOpen: boolean;
  /** Lists the dates or files of `line`. */
  openLine(line: SummaryLine): void;
}

export function useSummarySheet(): SummarySheetController {
  // Outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [line, setLine] = useState<SummaryLine | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    summarySheet: line && (
      <ItemListSheet
        isOpen={isOpen}
        title={importReviewStrings.summary[line.kind].formatTitle(line.items.length)}
        body={importReviewStrings.summary[line.kind].body}
        items={line.items}
        onClose={() => setIsOpen(false)}
      />
    ),
    isLineOpen: isOpen,
    openLine(nextLine) {
      setLine(nextLine);
      setIsOpen(true);
    },
  };
}
