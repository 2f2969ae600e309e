import { commonStrings, globeStrings } from '@fernday/strings';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const { consent } = globeStrings;

const ROWS = [
  { icon: Eye, color: 'green', title: consent.strangersTitle, body: consent.strangersBody },
  { icon: MapPin, color: 'orange', title: consent.placeTitle, body: consent.placeBody },
  { icon: Users, color: 'blue', title: consent.friendsTitle, body: consent.friendsBody },
  { icon: Moon, color: 'purple', title: consent.expiryTitle, body: consent.expiryBody },
] as const;

interface GlobeConsentSheetProps {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Explains the globe before the user's first share. */
export function GlobeConsentSheet({
  isOpen,
  onConfirm,
  onClose,
}: GlobeConsentSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={consent.title}>
      {ROWS.map(({ icon, color, title, body }) => (
        <View key={title} accessible className="flex-row gap-3.5">
          <IconBadge icon={icon} color={color} />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{title}</Text>
            <Text variant="label" weight="regular" tone="muted">
              {body}
            </Text>
          </View>
        </View>
      ))}
      <View className="mt-1 gap-1">
        <Button label={consent.confirm} onPress={onConfirm} />
        <Button label={commonStrings.notNow} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
