import type { Moment } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/app/useServices';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useMediaUri } from '@/hooks/media/useMediaUri';

import { MediaImage } from './MediaImage';

interface MediaViewProps {
  media: Pick<Moment, 'mediaType' | 'mediaKey' | 'thumbKey' | 'thumbHash'>;
  resizeMode?: 'cover' | 'contain';
  isThumbnailOnly?: boolean;
  isMuted?: boolean;
  isPaused?: boolean;
}

/** Fills its parent with the full photo, or with the video, which pauses while it is hidden. */
export function MediaView({
  media,
  resizeMode = 'cover',
  isThumbnailOnly = false,
  isMuted = true,
  isPaused = false,
}: MediaViewProps): ReactNode {
  const { VideoPlayer } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const {
    uri,
    hasFailed: hasDownloadFailed,
    retryDownload,
  } = useMediaUri(isThumbnailOnly ? null : media.mediaKey);
  const [unplayableKey, setUnplayableKey] = useState<string | null>(null);
  const renderedType = isThumbnailOnly ? 'thumbnail' : media.mediaType;
  const hasFailed = hasDownloadFailed || unplayableKey === media.mediaKey;

  function retryLoading(): void {
    setUnplayableKey(null);
    retryDownload();
  }

  return (
    <View className="absolute inset-0 items-center justify-center" style={PASS_THROUGH_STYLE}>
      <MediaImage
        media={media}
        photoKey={renderedType === 'photo' && !hasFailed ? media.mediaKey : undefined}
        resizeMode={resizeMode}
      />
      {renderedType === 'video' && !hasFailed && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          {uri === undefined ? (
            <Spinner tone="onMedia" />
          ) : (
            <VideoPlayer
              uri={uri}
              isPaused={isPaused || !isScreenVisible}
              isMuted={isMuted}
              resizeMode={resizeMode}
              onError={() => setUnplayableKey(media.mediaKey)}
            />
          )}
        </View>
      )}
      {hasFailed && (
        <Touchable onPress={retryLoading} className="min-h-11 justify-center">
          <MediaCapsule icon={RefreshCw} label={momentStrings.mediaUnavailable} />
        </Touchable>
      )}
    </View>
  );
}
