import type { Moment } from '@fernday/domain';
import { toByteArray } from 'base64-js';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

import { FadeInView } from '@/components/ui/FadeInView';
import { useMediaUri } from '@/hooks/useMediaUri';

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
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {thumbHash !== '' && resizeMode === 'cover' && <ThumbHashImage thumbHash={thumbHash} />}
      <CachedImage key={thumbKey} mediaKey={thumbKey} resizeMode={resizeMode} />
      {photoKey !== undefined && (
        <CachedImage key={photoKey} mediaKey={photoKey} resizeMode={resizeMode} />
      )}
    </View>
  );
}

function ThumbHashImage({ thumbHash }: { thumbHash: string }): ReactNode {
  const uri = thumbHashToDataURL(toByteArray(thumbHash));
  return <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />;
}

function CachedImage({
  mediaKey,
  resizeMode,
}: {
  mediaKey: string;
  resizeMode: ResizeMode;
}): ReactNode {
  const { uri } = useMediaUri(mediaKey);
  // A file that is already on the phone appears without a fade.
  const [isVisible, setIsVisible] = useState(uri !== undefined);
  return (
    uri !== undefined && (
      <FadeInView isVisible={isVisible}>
        <Image
          testID={mediaKey}
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          onLoad={() => setIsVisible(true)}
          style={StyleSheet.absoluteFill}
        />
      </FadeInView>
    )
  );
}
