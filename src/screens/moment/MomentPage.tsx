import type { Moment } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaEditor } from '@/components/editor/MediaEditor';
import { MomentTags } from '@/components/friends/MomentTags';
import { MediaView } from '@/components/moment/MediaView';
import { MuteButton } from '@/components/moment/MuteButton';
import { StatusCapsules } from '@/components/moment/StatusCapsules';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { Scrim } from '@/components/ui/Scrim';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import type { SyncStatus } from '@/lib/journal/journalTypes';

import { MediaViewer } from './MediaViewer';
import { type PanelKind, useMediaHeight } from './useMediaHeight';

interface MomentPageProps {
  moment: Moment;
  syncStatus?: SyncStatus;
  /** False for a page beside the visible one, which loads only its thumbnail. */
  isCurrent?: boolean;
  panelKind?: PanelKind;
  children: ReactNode;
}

/** The media with its overlays, above a panel of details. */
export function MomentPage({
  moment,
  syncStatus,
  isCurrent = true,
  panelKind = 'summary',
  children,
}: MomentPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const height = useMediaHeight(panelKind);
  const [isMuted, setIsMuted] = useState(true);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // MediaView gets only these fields, so that editing a detail does not re-render it.
  const { mediaType, mediaKey, thumbKey, thumbHash } = moment;
  const media = { mediaType, mediaKey, thumbKey, thumbHash };
  const muteButton = mediaType === 'video' && (
    <MuteButton isMuted={isMuted} onChange={setIsMuted} />
  );

  return (
    <ScrollView bounces={false} showsVerticalScrollIndicator={false}>
      <View className="overflow-hidden rounded-b-media bg-muted" style={{ height }}>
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
        <Scrim edge="top" />
        <View
          className="flex-1 justify-between px-4 pb-3"
          style={[PASS_THROUGH_STYLE, { paddingTop: insets.top }]}
        >
          <StatusCapsules moment={moment} syncStatus={syncStatus} />
          {panelKind === 'editor' ? (
            <View style={PASS_THROUGH_STYLE}>
              <View className="self-end">{muteButton}</View>
              <MediaEditor moment={moment} />
            </View>
          ) : (
            <View className="flex-row items-center gap-2" style={PASS_THROUGH_STYLE}>
              <View className="flex-1" style={PASS_THROUGH_STYLE}>
                <MomentTags moment={moment} hasBadge />
              </View>
              {muteButton}
            </View>
          )}
        </View>
      </View>
      <View className="gap-3 px-5 pt-4" style={{ paddingBottom: contentPadding }}>
        {children}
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
    </ScrollView>
  );
}
