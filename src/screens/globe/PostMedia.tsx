import type { GlobePost } from '@fernday/domain';
import { formatWeather, globeStrings, moodNames } from '@fernday/strings';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MediaView } from '@/components/moment/MediaView';
import { MuteButton } from '@/components/moment/MuteButton';
import { MoodArt } from '@/components/ui/Artwork';
import { MediaCapsule } from '@/components/ui/MediaCapsule';

/** Fills its parent with the post's media, mood and weather. A video starts muted. */
export function PostMedia({ post }: { post: GlobePost }): ReactNode {
  const [isMuted, setIsMuted] = useState(true);
  const { mediaType, mood, weather } = post;
  return (
    <>
      <View accessible role="img" aria-label={globeStrings.describePost(post)} className="flex-1" />
      <MediaView media={post} isMuted={isMuted} />
      <View className="pointer-events-none absolute inset-x-3 bottom-3 flex-row flex-wrap gap-1.5">
        {mood && (
          <MediaCapsule leading={<MoodArt mood={mood} size={22} />} label={moodNames[mood]} />
        )}
        {weather && <MediaCapsule icon={CloudSun} label={formatWeather(weather)} />}
      </View>
      {mediaType === 'video' && (
        <View className="absolute right-2.5 top-2.5">
          <MuteButton isMuted={isMuted} onChange={setIsMuted} />
        </View>
      )}
    </>
  );
}
