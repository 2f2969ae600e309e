import type { GlobePost } from '@fernday/domain';
import { commonStrings, globeStrings } from '@fernday/strings';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/layout/BottomBar';
import { MoodArt } from '@/components/ui/Artwork';
import { GlassButton } from '@/components/ui/GlassButton';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { Overlay } from '@/components/ui/Overlay';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { PostCaption } from './PostCaption';
import { PostMedia } from './PostMedia';
import { PostPager, type PostSelection } from './PostPager';
import { PostStepper } from './PostStepper';

interface PostViewerProps {
  selection: PostSelection;
  /** The button between Close and Report. */
  action?: { label: string; onPress(): void };
  onReport(): void;
  onClose(): void;
}

/** Shows the selected post full screen. */
export function PostViewer({ selection, action, onReport, onClose }: PostViewerProps): ReactNode {
  const { selectedPost, ownPostId } = selection;
  const { top } = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { topOffset } = useBottomBar();
  const isOwn = selectedPost.id === ownPostId;

  function renderPost(post: GlobePost): ReactNode {
    return (
      <>
        <View className="min-h-24 flex-row items-center justify-between gap-3 px-5 py-2">
          <PostCaption post={post} isOwn={post.id === ownPostId} />
          {post.mood && <MoodArt mood={post.mood} size={40} />}
        </View>
        <View
          className="aspect-[3/4] flex-1 self-center overflow-hidden rounded-media bg-black"
          style={{ maxHeight: (width * 4) / 3 }}
        >
          <PostMedia
            post={post}
            isOwn={post.id === ownPostId}
            isThumbnailOnly={post.id !== selectedPost.id}
          />
        </View>
      </>
    );
  }

  return (
    <Overlay
      isOpen
      label={isOwn ? globeStrings.post.ownTitle : globeStrings.post.title}
      onClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeScope colorScheme="dark" className="flex-1">
        <View
          className="flex-1 bg-background"
          style={{ paddingTop: top, paddingBottom: topOffset }}
        >
          <PostPager selection={selection} renderPost={renderPost} />
          <PostStepper selection={selection} />
        </View>
        <BottomBar>
          <GlassButton icon={X} label={commonStrings.close} onPress={onClose} />
          <View className="flex-1">
            {action && (
              <SpringPressable aria-label={action.label} onPress={() => action.onPress()}>
                <GlassPanel className="h-14 items-center justify-center px-2">
                  <Text weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {action.label}
                  </Text>
                </GlassPanel>
              </SpringPressable>
            )}
          </View>
          {!isOwn && (
            <GlassButton icon={Flag} label={globeStrings.post.report} onPress={onReport} />
          )}
        </BottomBar>
      </ThemeScope>
    </Overlay>
  );
}
