import { offerStrings } from '@fernday/strings';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { type Offer, useOffer } from './useOffer';

export function OfferCard(): ReactNode {
  const { offer, dismissOffer } = useOffer();
  // Held separately from `offer`, which can change while its sheet is open or closing.
  const [acceptedOffer, setAcceptedOffer] = useState<Offer | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function acceptOffer(nextOffer: Offer): void {
    setAcceptedOffer(nextOffer);
    setIsSheetOpen(true);
    nextOffer.onAccept?.();
  }

  return (
    <>
      {offer && (
        <Card className="mx-3 mt-3 flex-row items-center pr-1">
          <Touchable
            aria-label={`${offer.strings.title}, ${offer.strings.action}`}
            onPress={() => acceptOffer(offer)}
            className="flex-1 flex-row items-center gap-3 py-3 pl-4"
          >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
              <Icon icon={offer.icon} tone="accent" />
            </View>
            <View className="flex-1">
              <Text weight="semibold">{offer.strings.title}</Text>
              <Text variant="caption" weight="semibold" tone="accent">
                {offer.strings.action}
              </Text>
            </View>
          </Touchable>
          <Touchable
            aria-label={offerStrings.dismiss}
            onPress={() => dismissOffer(offer.id)}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon icon={X} tone="muted" />
          </Touchable>
          <DoubleTapGuard contentKey={offer.id} />
        </Card>
      )}
      {acceptedOffer?.Sheet && (
        <acceptedOffer.Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
