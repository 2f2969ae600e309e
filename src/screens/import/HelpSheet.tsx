import { commonStrings, importStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { StepList } from '@/components/ui/StepList';

const ARCHIVE_SOURCES = ['day-one', 'bereal', 'fernday'] as const;
const SEGMENTS = ARCHIVE_SOURCES.map(value => ({
  value,
  label: importStrings.sources[value].title,
}));

const strings = importStrings.help;

export function HelpSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const [source, setSource] = useState<(typeof ARCHIVE_SOURCES)[number]>('day-one');
  return (
    <Sheet isOpen={isOpen} title={strings.title} onClose={onClose}>
      <SegmentedControl
        label={strings.appLabel}
        segments={SEGMENTS}
        value={source}
        onChange={setSource}
      />
      <StepList steps={strings.steps[source]} />
      <Button label={commonStrings.done} variant="tinted" className="mt-1" onPress={onClose} />
    </Sheet>
  );
}
