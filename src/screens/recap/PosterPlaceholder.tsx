import { recapStrings } from '@fernday/strings';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { formatPeriodName, type RecapPeriod } from '@/lib/recap/recapPeriod';

const REASON_ICONS = { empty: Images, excluded: EyeOff, unrestored: CloudDownload };

interface PosterPlaceholderProps {
  period: RecapPeriod;
  reason: keyof typeof REASON_ICONS;
}

/** Names `period` and says why it has no poster. */
export function PosterPlaceholder({ period, reason }: PosterPlaceholderProps): ReactNode {
  const { title, body } = recapStrings.placeholders[reason];
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE, className: 'text-center' };
  return (
    <View className="grow items-center justify-center gap-3 rounded-card border-[1.5px] border-dashed border-border p-2">
      <BadgedCharacterArt character="marshmallow" icon={REASON_ICONS[reason]} />
      <View className="gap-1 self-stretch">
        <Text variant="overline" tone="muted" {...textProps}>
          {formatPeriodName(period)}
        </Text>
        <Text role="heading" variant="heading" {...textProps}>
          {title}
        </Text>
        <Text variant="label" weight="regular" tone="muted" {...textProps}>
          {body}
        </Text>
      </View>
    </View>
  );
}
