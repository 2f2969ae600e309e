import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/device/useClock';

const strings = globeStrings.post;

interface PostCaptionProps {
  post: GlobePost;
  isOwn: boolean;
  titleVariant?: 'heading' | 'body';
  /** Applies to the lines below the title. */
  maxFontScale?: number;
}

/** Says whose post it is, its mood, and how long it stays on the globe. */
export function PostCaption({
  post,
  isOwn,
  titleVariant = 'heading',
  maxFontScale = MAX_FONT_SCALE,
}: PostCaptionProps): ReactNode {
  const now = useNow();
  const lines = [
    isOwn ? strings.ownHint : post.mood && strings.formatMood(post.mood),
    strings.formatPostExpiry(post.expiresAt - now.getTime()),
  ].filter(line => line !== null);

  return (
    <View className="shrink gap-0.5">
      <Text
        role="heading"
        variant={titleVariant}
        weight="bold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isOwn ? strings.ownTitle : strings.title}
      </Text>
      {lines.map(line => (
        <Text key={line} variant="caption" tone="muted" maxFontSizeMultiplier={maxFontScale}>
          {line}
        </Text>
      ))}
    </View>
  );
}
