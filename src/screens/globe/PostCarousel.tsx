import { globeStrings } from '@fernday/strings';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useBackButton } from '@/hooks/ui/useBackButton';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { CARD_OVERLAP, PostCard } from './PostCard';
import { PostPager, type PostSelection } from './PostPager';
import { PostViewer } from './PostViewer';

interface PostCarouselProps {
  selection: PostSelection;
  onHeightChange(height: number): void;
  onShowArea?(): void;
  onReport(): void;
  onClose(): void;
}

/** The cards above the tab bar, or the full-screen viewer that they open. */
export function PostCarousel({
  selection,
  onHeightChange,
  onShowArea,
  onReport,
  onClose,
}: PostCarouselProps): ReactNode {
  const { topOffset } = useBottomBar();
  const [isFullScreen, setIsFullScreen] = useState(false);
  useBackButton(useIsFocused() && !isFullScreen, onClose);

  if (isFullScreen) {
    return (
      <PostViewer
        selection={selection}
        action={onShowArea && { label: globeStrings.post.showArea, onPress: onShowArea }}
        onReport={() => {
          setIsFullScreen(false);
          onReport();
        }}
        onClose={() => setIsFullScreen(false)}
      />
    );
  }
  return (
    <View
      className="absolute inset-x-0"
      style={{ bottom: topOffset }}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <PostPager
        selection={selection}
        pageOverlap={CARD_OVERLAP}
        renderPost={post => (
          <PostCard
            post={post}
            isOwn={post.id === selection.ownPostId}
            onOpen={() => setIsFullScreen(true)}
            onReport={onReport}
            onClose={onClose}
          />
        )}
      />
    </View>
  );
}
