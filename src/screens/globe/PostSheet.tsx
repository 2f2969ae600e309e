import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/device/useClock';

import { PostMedia } from './PostMedia';

const SHEET_PADDING = 20;
const MEDIA_ASPECT_RATIO = 3 / 4;

/**
 * The maximum fraction of the screen height, which leaves the caption and part of the map visible.
 */
const MAX_MEDIA_HEIGHT_RATIO = 0.56;

interface PostSheetProps {
  isOpen: boolean;
  post: GlobePost;
  pager: ReactNode;
  onShowArea?(): void;
  onReport(): void;
  onClose(): void;
}

export function PostSheet({
  isOpen,
  post,
  pager,
  onShowArea,
  onReport,
  onClose,
}: PostSheetProps): ReactNode {
  const now = useNow();
  const frame = useSafeAreaFrame();
  const mediaHeight = Math.min(
    (frame.width - 2 * SHEET_PADDING) / MEDIA_ASPECT_RATIO,
    frame.height * MAX_MEDIA_HEIGHT_RATIO,
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={globeStrings.post.title} titlePosition="hidden">
      <View className="overflow-hidden rounded-3xl bg-muted" style={{ height: mediaHeight }}>
        <PostMedia key={post.id} post={post} />
        {pager}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3">
        <View className="max-w-full">
          <Text role="heading" variant="heading">
            {globeStrings.post.title}
          </Text>
          <Text variant="caption" tone="muted">
            {globeStrings.post.formatPostExpiry(post.expiresAt - now.getTime())}
          </Text>
        </View>
        <Button
          size="small"
          variant="neutral"
          icon={Flag}
          label={globeStrings.post.report}
          onPress={onReport}
        />
      </View>
      {onShowArea && (
        <Button
          variant="tinted"
          icon={LayoutGrid}
          label={globeStrings.post.showArea}
          onPress={onShowArea}
        />
      )}
    </Sheet>
  );
}
