import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/device/useClock';

const strings = globeStrings.post;

interface PostCaptionProps {
  post: GlobePost;
  isOwn: boolean;
  isCompact?: boolean;
}

/** Says whose post it is, its mood, and how long it stays on the globe. */
export function PostCaption({ post, isOwn, isCompact = false }: PostCaptionProps): ReactNode {
  const now = useNow();
  const lines = [
    isOwn ? strings.ownHint : post.mood && strings.formatMood(post.mood),
    strings.formatPostExpiry(post.expiresAt - now.getTime()),
  ].filter(line => line !== null);

  return (
    <View className="shrink gap-0.5">
      <Text
        role="heading"
        variant={isCompact ? 'body' : 'heading'}
        weight="bold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isOwn ? strings.ownTitle : strings.title}
      </Text>
      {lines.map(line => (
        <Text key={line} variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {line}
        </Text>
      ))}
    </View>
  );
}
