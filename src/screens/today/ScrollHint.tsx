import { historyStrings } from '@fernday/strings';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { useHasCapturedEntries } from '@/hooks/journal/useHasCapturedEntries';
import { useMemories } from '@/hooks/journal/useMemories';

import { useOffer } from './useOffer';

/** After this many moments, an offer no longer puts a capsule on the photo. */
const MAX_HINTED_ENTRY_COUNT = 7;

/** A capsule for the frame that names the memories below the fold, or else the offer there. */
export function ScrollHint({ onPress }: { onPress(): void }): ReactNode {
  const memories = useMemories();
  const [firstMemory] = memories;
  if (!firstMemory) {
    return <OfferHint onPress={onPress} />;
  }
  return (
    <MediaCapsuleButton
      label={historyStrings.onThisDay.formatMemoryCount(memories.length)}
      leading={
        <View className="h-[22px] w-[22px] overflow-hidden rounded-full bg-muted">
          <MediaImage media={firstMemory.entry} />
        </View>
      }
      trailingIcon={ArrowDown}
      onPress={onPress}
    />
  );
}

function OfferHint({ onPress }: { onPress(): void }): ReactNode {
  const { offer } = useOffer();
  const isNewJournal = !useHasCapturedEntries(MAX_HINTED_ENTRY_COUNT + 1);
  return (
    isNewJournal &&
    offer && (
      <MediaCapsuleButton label={offer.strings.hint} trailingIcon={ArrowDown} onPress={onPress} />
    )
  );
}
