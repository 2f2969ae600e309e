import type { GlobePost } from '@fernday/domain';
import { commonStrings, globeStrings } from '@fernday/strings';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MediaImage } from '@/components/moment/MediaImage';
import { VideoBadge } from '@/components/moment/VideoBadges';
import { MoodArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { COMPACT_FONT_SCALE } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/ui/useTheme';
import { SHADOWS } from '@/theme/fixedColors';

import { PostCaption } from './PostCaption';

const CARD_MARGIN = 22;
const CARD_GAP = 8;
export const CARD_OVERLAP = 2 * CARD_MARGIN - CARD_GAP;

/** On a shorter screen, a regular card would leave too little of the map. */
const MIN_HEIGHT_FOR_REGULAR_CARD = 700;

interface PostCardProps {
  post: GlobePost;
  isOwn: boolean;
  onOpen(): void;
  onReport(): void;
  onClose(): void;
}

/** A post above the tab bar. A tap anywhere but on its two buttons calls `onOpen`. */
export function PostCard({ post, isOwn, onOpen, onReport, onClose }: PostCardProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const isCompact = height < MIN_HEIGHT_FOR_REGULAR_CARD;
  const mediaWidth = isCompact ? width * 0.33 : Math.min(width * 0.41, 180);

  return (
    <View
      className="my-4 flex-row gap-3 rounded-[28px] border border-border bg-card p-[7px]"
      style={[SHADOWS.control, { marginHorizontal: CARD_MARGIN }]}
    >
      <Touchable
        aria-label={globeStrings.post.showFullScreen}
        onPress={() => onOpen()}
        className="absolute inset-0 rounded-[28px] active:bg-muted"
      />
      <View
        className="pointer-events-none overflow-hidden rounded-[20px] bg-muted"
        style={{ width: mediaWidth, minHeight: (mediaWidth * 4) / 3 }}
      >
        <MediaImage media={post} />
        {post.mediaType === 'video' && <VideoBadge size={32} className="absolute right-2 top-2" />}
      </View>
      <View className="flex-1 pb-1.5" style={PASS_THROUGH_STYLE}>
        <View className="flex-row items-center justify-between" style={PASS_THROUGH_STYLE}>
          <View className="pointer-events-none">
            {post.mood && <MoodArt mood={post.mood} size={36} />}
          </View>
          <IconButton
            icon={X}
            iconColor={colors.mutedForeground}
            label={commonStrings.close}
            onPress={onClose}
          />
        </View>
        <View className="pointer-events-none grow pb-2">
          <PostCaption
            post={post}
            isOwn={isOwn}
            titleVariant={isCompact ? 'body' : 'heading'}
            maxFontScale={COMPACT_FONT_SCALE}
          />
        </View>
        {!isOwn && (
          <Button
            size="small"
            variant="neutral"
            icon={isCompact ? undefined : Flag}
            label={globeStrings.post.report}
            onPress={onReport}
            className="self-start"
          />
        )}
      </View>
    </View>
  );
}
