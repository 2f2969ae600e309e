import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface PostPagerProps {
  posts: readonly GlobePost[];
  index: number;
  onSelect(postId: string): void;
}

/**
 * The page indicator and the previous and next buttons. The index wraps at both ends of `posts`.
 */
export function PostPager({ posts, index, onSelect }: PostPagerProps): ReactNode {
  const position = globeStrings.post.formatPagePosition(index, posts.length);
  useAnnouncement(position);

  function selectNeighbor(offset: 1 | -1): void {
    const post = posts.at((index + offset) % posts.length);
    if (post) {
      onSelect(post.id);
    }
  }

  return (
    <View
      className="absolute inset-0 flex-row items-center justify-between px-2.5"
      style={PASS_THROUGH_STYLE}
    >
      <MediaCapsule label={position} className="absolute left-3 top-3" />
      <IconButton
        variant="onMedia"
        icon={ChevronLeft}
        label={globeStrings.post.previous}
        onPress={() => selectNeighbor(-1)}
      />
      <IconButton
        variant="onMedia"
        icon={ChevronRight}
        label={globeStrings.post.next}
        onPress={() => selectNeighbor(1)}
      />
    </View>
  );
}
