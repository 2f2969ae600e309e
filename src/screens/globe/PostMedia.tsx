import type { GlobePost } from '@fernday/domain';
import { formatWeather, globeStrings } from '@fernday/strings';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MediaView } from '@/components/moment/MediaView';
import { MuteButton } from '@/components/moment/MuteButton';
import { MediaCapsule } from '@/components/ui/MediaCapsule';

interface PostMediaProps {
  post: GlobePost;
  isOwn: boolean;
  isThumbnailOnly: boolean;
}

/** Fills its parent with the post's uncropped media and its weather. A video starts muted. */
export function PostMedia({ post, isOwn, isThumbnailOnly }: PostMediaProps): ReactNode {
  const [isMuted, setIsMuted] = useState(true);
  const { mediaType, weather } = post;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={globeStrings.describePost(post, isOwn)}
        className="flex-1"
      />
      <MediaView
        media={post}
        resizeMode="contain"
        isThumbnailOnly={isThumbnailOnly}
        isMuted={isMuted}
      />
      {weather && (
        <MediaCapsule
          icon={CloudSun}
          label={formatWeather(weather)}
          className="absolute bottom-3 left-3"
        />
      )}
      {mediaType === 'video' && (
        <View className="absolute right-2.5 top-2.5">
          <MuteButton isMuted={isMuted} onChange={setIsMuted} />
        </View>
      )}
    </>
  );
}
