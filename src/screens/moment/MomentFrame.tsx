import type { Moment } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { MediaEditor } from '@/components/editor/MediaEditor';
import { MomentTags } from '@/components/friends/MomentTags';
import { MediaView } from '@/components/moment/MediaView';
import { MuteButton } from '@/components/moment/MuteButton';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { Scrim } from '@/components/ui/Scrim';

import { MediaViewer } from './MediaViewer';

interface MomentFrameProps {
  moment: Moment;
  /** False for a page beside the visible one, which loads only its thumbnail. */
  isCurrent: boolean;
  isEditable?: boolean;
  /** The capsules at the top edge. */
  status: ReactNode;
  className: string;
  style: ViewStyle;
}

/** The media of a detail screen with its overlays. A press opens it in the zoomable viewer. */
export function MomentFrame({
  moment,
  isCurrent,
  isEditable = false,
  status,
  className,
  style,
}: MomentFrameProps): ReactNode {
  const [isMuted, setIsMuted] = useState(true);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // MediaView gets only these fields, so that editing a detail does not re-render it.
  const { mediaType, mediaKey, thumbKey, thumbHash } = moment;
  const media = { mediaType, mediaKey, thumbKey, thumbHash };
  const muteButton = mediaType === 'video' && (
    <MuteButton isMuted={isMuted} onChange={setIsMuted} />
  );

  return (
    <View className={clsx('overflow-hidden bg-muted', className)} style={style}>
      <Pressable
        role="button"
        aria-label={momentStrings.detail.formatOpenViewerLabel(mediaType)}
        onPress={() => setIsViewerOpen(true)}
        className="absolute inset-0"
      />
      <MediaView
        media={media}
        isThumbnailOnly={!isCurrent}
        isMuted={isMuted}
        isPaused={isViewerOpen}
      />
      {status && <Scrim edge="top" />}
      <View className="flex-1 px-4 pb-3" style={PASS_THROUGH_STYLE}>
        {status}
        {isEditable ? (
          <View className="mt-auto" style={PASS_THROUGH_STYLE}>
            <View className="self-end">{muteButton}</View>
            <MediaEditor moment={moment} />
          </View>
        ) : (
          <View className="mt-auto flex-row items-center gap-2" style={PASS_THROUGH_STYLE}>
            <View className="flex-1" style={PASS_THROUGH_STYLE}>
              <MomentTags moment={moment} hasBadge />
            </View>
            {muteButton}
          </View>
        )}
      </View>
      {isViewerOpen && (
        <MediaViewer
          label={momentStrings.detail.formatViewerLabel(mediaType)}
          control={muteButton}
          onClose={() => setIsViewerOpen(false)}
        >
          <MediaView media={media} resizeMode="contain" isMuted={isMuted} />
        </MediaViewer>
      )}
    </View>
  );
}
