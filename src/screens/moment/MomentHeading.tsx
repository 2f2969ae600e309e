import type { Mood } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';

interface MomentHeadingProps {
  title: string;
  subtitle: string;
  mood: Mood | null;
  leading?: ReactNode;
  isCompact?: boolean;
}

export function MomentHeading({
  title,
  subtitle,
  mood,
  leading,
  isCompact = false,
}: MomentHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text role="heading" variant={isCompact ? 'body' : 'heading'} weight="bold">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      {mood && (
        <View accessible role="img" aria-label={momentStrings.mood.formatChipLabel(mood)}>
          <MoodArt mood={mood} size={isCompact ? 36 : 44} />
        </View>
      )}
    </View>
  );
}
