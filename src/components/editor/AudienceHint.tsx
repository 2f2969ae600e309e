import type { Visibility } from '@fernday/domain';
import { audienceStrings, getGlobeHint, momentStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { useDelayedDay } from '@/components/notices/useDelayedDays';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useEffectiveVisibility } from '@/hooks/device/useClock';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import type { EditorMoment } from '@/lib/journal/journalTypes';
import { formatPendingAudience } from '@/lib/notices/audienceText';

interface AudienceHintProps {
  moment: EditorMoment;
  /** Renders only for a delayed change or the globe, whose status the selector cannot show. */
  isCompact: boolean;
}

/** Shows the audience of `moment` on the server, which can differ from the selected visibility. */
export function AudienceHint({ moment, isCompact }: AudienceHintProps): ReactNode {
  const { friendIds } = useUser();
  const visibility = useEffectiveVisibility(moment);
  const isConfirmed = useJournalEntry(moment.localDate)?.audienceStatus.kind === 'confirmed';
  const delayedDay = useDelayedDay(moment.localDate);
  const pendingHint = delayedDay && formatPendingAudience(delayedDay, visibility);
  if (isCompact && !pendingHint && visibility !== 'globe') {
    return null;
  }
  const confirmedHints: Record<Visibility, string> = {
    private: momentStrings.visibility.privateHint,
    friends: momentStrings.visibility.formatFriendsHint(friendIds.length),
    globe: getGlobeHint(moment.globeStatus),
  };
  return (
    <Text variant="caption" tone={pendingHint ? 'default' : 'muted'} className="text-center">
      {pendingHint ?? (isConfirmed ? confirmedHints[visibility] : audienceStrings.saving)}
    </Text>
  );
}
