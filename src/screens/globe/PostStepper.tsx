import { globeStrings } from '@fernday/strings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { getSelectedIndex, type PostSelection } from './PostPager';

/** The position of the selected post, between the buttons that are the alternative to a swipe. */
export function PostStepper({ selection }: { selection: PostSelection }): ReactNode {
  const { posts, hasMorePosts, selectPost } = selection;
  const index = getSelectedIndex(selection);
  const previousPost = posts[index - 1];
  const nextPost = posts[index + 1];
  const position = globeStrings.post.formatPagePosition(index, posts.length, hasMorePosts);
  useAnnouncement(position);

  return (
    <View className="flex-row items-center justify-center gap-2 py-1.5">
      <IconButton
        icon={ChevronLeft}
        label={globeStrings.post.previous}
        isDisabled={!previousPost}
        onPress={() => previousPost && selectPost(previousPost)}
      />
      <Text variant="label" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {position}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={globeStrings.post.next}
        isDisabled={!nextPost}
        onPress={() => nextPost && selectPost(nextPost)}
      />
    </View>
  );
}
