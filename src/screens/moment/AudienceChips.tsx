import type { Moment } from '@fernday/domain';
import { commonStrings, momentStrings, visibilityNames } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { VisibilitySelector } from '@/components/editor/VisibilitySelector';
import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useEffectiveVisibility } from '@/hooks/device/useClock';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { formatAudienceName, getWidestVisibility } from '@/lib/notices/audienceText';

const strings = momentStrings.visibility;

export function FriendAudienceChip({ moment }: { moment: Moment }): ReactNode {
  const visibility = useEffectiveVisibility(moment);
  return <Chip icon={VISIBILITY_ICONS[visibility]} label={visibilityNames[visibility]} />;
}

/** Names who sees `entry` now, and lets its owner change that, also after sealing. */
export function OwnAudienceChip({ entry }: { entry: JournalEntry }): ReactNode {
  const visibility = useEffectiveVisibility(entry);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const audienceName = formatAudienceName(entry, visibility);
  return (
    <>
      <Chip
        icon={VISIBILITY_ICONS[getWidestVisibility(entry, visibility)]}
        label={audienceName}
        accessibilityLabel={
          entry.audienceStatus.kind === 'confirmed'
            ? strings.formatChipLabel(visibility)
            : audienceName
        }
        hasMenu
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={strings.title} onClose={() => setIsSheetOpen(false)}>
        <VisibilitySelector moment={entry} />
        <Button label={commonStrings.done} variant="tinted" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
