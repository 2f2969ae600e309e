import type { Moment } from '@fernday/domain';
import { toByteArray } from 'base64-js';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

import { FadeInView } from '@/components/ui/FadeInView';
import { useMediaUri } from '@/hooks/media/useMediaUri';

type ResizeMode = 'cover' | 'contain';

interface MediaImageProps {
  media: Pick<Moment, 'thumbKey' | 'thumbHash'>;
  /** The key of a full-size photo to show above the thumbnail. */
  photoKey?: string;
  resizeMode?: ResizeMode;
}

/** Fills its parent and cross-fades from the ThumbHash to the thumbnail to the full photo. */
export function MediaImage({
  media: { thumbKey, thumbHash },
  photoKey,
  resizeMode = 'cover',
}: MediaImageProps): ReactNode {
  // A ThumbHash has only an approximate aspect ratio, so it would show around a contained image.
  const hasPlaceholder = thumbHash !== '' && resizeMode === 'cover';
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <CachedImage
        key={thumbKey}
        mediaKey={thumbKey}
        resizeMode={resizeMode}
        placeholder={hasPlaceholder && <ThumbHashImage thumbHash={thumbHash} />}
      />
      {photoKey !== undefined && (
        <CachedImage key={photoKey} mediaKey={photoKey} resizeMode={resizeMode} />
      )}
    </View>
  );
}

export function ThumbHashImage({ thumbHash }: { thumbHash: string }): ReactNode {
  const uri = thumbHashToDataURL(toByteArray(thumbHash));
  return <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />;
}

interface CachedImageProps {
  mediaKey: string;
  resizeMode: ResizeMode;
  placeholder?: ReactNode;
}

/** Skips `placeholder` and the fade-in when `mediaKey` is already cached at mount. */
function CachedImage({ mediaKey, resizeMode, placeholder }: CachedImageProps): ReactNode {
  const { uri } = useMediaUri(mediaKey);
  const [wasCached] = useState(uri !== undefined);
  const [isLoaded, setIsLoaded] = useState(wasCached);
  const image = uri !== undefined && (
    <Image
      testID={mediaKey}
      source={{ uri }}
      resizeMode={resizeMode}
      fadeDuration={0}
      onLoad={() => setIsLoaded(true)}
      style={StyleSheet.absoluteFill}
    />
  );
  return wasCached ? (
    image
  ) : (
    <>
      {placeholder}
      {image && (
        <FadeInView isVisible={isLoaded} style={StyleSheet.absoluteFill}>
          {image}
        </FadeInView>
      )}
    </>
  );
}
