import type { Moment } from '@fernday/domain';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { useIsMediaCached, useMediaUri } from '@/hooks/media/useMediaUri';
import { decodeThumbHash } from '@/lib/media/decodeThumbHash';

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
  // Decoding a hash and starting a download would delay the first render of a list or a grid.
  const isMounted = useDeferredValue(true, useIsMediaCached(thumbKey));
  if (!isMounted) {
    return null;
  }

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
  const uri = decodeThumbHash(thumbHash);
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
