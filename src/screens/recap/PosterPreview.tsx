import { historyStrings, recapStrings } from '@fernday/strings';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import type { Recap } from '@/lib/recap/buildRecap';
import type { PosterImageLoader } from '@/lib/recap/posterImageLoader';
import { POSTER_SIZE } from '@/lib/recap/posterLayout';

import { Poster } from './Poster';

const HORIZONTAL_MARGIN = 16;
/** The height of the header and of the controls above and below the poster. */
const CONTROLS_HEIGHT = 256;
const MIN_SCALE = 0.48;

interface PosterPreviewProps {
  /** Undefined while it loads. */
  recap: Recap | undefined;
  posterRef: Ref<View>;
  imageLoader: PosterImageLoader;
}

/** Shows the same view that is captured for sharing, scaled to fit the screen. */
export function PosterPreview({ recap, posterRef, imageLoader }: PosterPreviewProps): ReactNode {
  const scale = usePosterScale();
  const size = { width: POSTER_SIZE.width * scale, height: POSTER_SIZE.height * scale };

  if (!recap) {
    return (
      <Skeleton className="items-center">
        <View className="rounded-card bg-muted" style={size} />
      </Skeleton>
    );
  }
  if (recap.entries.length === 0) {
    return <EmptyPoster recap={recap} minHeight={size.height} />;
  }
  return (
    <View
      className="items-center justify-center self-center overflow-hidden rounded-card"
      style={size}
    >
      <View style={{ transform: [{ scale }] }}>
        <Poster ref={posterRef} recap={recap} imageLoader={imageLoader} />
      </View>
    </View>
  );
}

/** Replaces the poster of a period that is not fully restored, whose totals would be wrong. */
export function UnrestoredPoster(): ReactNode {
  return (
    <>
      <RestoreNotice body={historyStrings.restoreNotice.recap} className="pb-2" />
      <View className="items-center rounded-card border-[1.5px] border-dashed border-border py-16">
        <BadgedCharacterArt character="marshmallow" icon={CloudDownload} />
      </View>
    </>
  );
}

/** Returns the largest scale that keeps the "Only me" switch on screen below the poster. */
function usePosterScale(): number {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const widthScale = (width - 2 * HORIZONTAL_MARGIN) / POSTER_SIZE.width;
  const heightScale = (height - insets.top - contentPadding - CONTROLS_HEIGHT) / POSTER_SIZE.height;
  return Math.max(Math.min(widthScale, heightScale), MIN_SCALE);
}

function EmptyPoster({ recap, minHeight }: { recap: Recap; minHeight: number }): ReactNode {
  return (
    <View
      className="rounded-card border-[1.5px] border-dashed border-border pt-6"
      style={{ minHeight }}
    >
      {recap.excludedPrivateCount > 0 ? (
        <EmptyState
          art={<BadgedCharacterArt character="ghost" icon={Lock} />}
          title={recapStrings.allPrivateTitle}
          body={recapStrings.allPrivateBody}
        />
      ) : (
        <EmptyState
          art={<BadgedCharacterArt character="marshmallow" icon={Images} />}
          title={recapStrings.emptyTitles[recap.period.unit]}
          body={recapStrings.emptyBody}
        />
      )}
    </View>
  );
}
