import type { Moment } from '@fernday/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/app/useServices';
import type { PlayerState } from '@/lib/play/player';

import { SlideStack } from './SlideStack';

const FRAME_ASPECT_RATIO = 3 / 4;

/** Tints the screen with the current moment's colours, dark enough for white text. */
export function SlideBackdrop({ state }: { state: PlayerState }): ReactNode {
  return (
    <>
      <SlideStack state={state} />
      <View className="absolute inset-0 bg-black/65" />
    </>
  );
}

interface SlideFrameProps {
  state: PlayerState;
  isPaused: boolean;
  isMuted: boolean;
  /** Shown above the media. */
  children: ReactNode;
}

/** The whole picture, in a frame that is as wide as the screen where the height allows it. */
export function SlideFrame({ state, isPaused, isMuted, children }: SlideFrameProps): ReactNode {
  const { fileSystem, logger, VideoPlayer } = useServices();
  const { width } = useSafeAreaFrame();

  function getUri(key: string): string | undefined {
    const path = state.pathsByKey[key];
    return path === undefined ? undefined : fileSystem.getUri(path);
  }

  function renderMedia({ mediaKey, mediaType, thumbKey }: Moment, isCurrent: boolean): ReactNode {
    const mediaUri = getUri(mediaKey);
    return (
      <>
        <SlideImage uri={getUri(thumbKey)} />
        {mediaType === 'photo' && <SlideImage uri={mediaUri} />}
        {mediaType === 'video' && isCurrent && mediaUri !== undefined && (
          <VideoPlayer
            uri={mediaUri}
            isPaused={isPaused}
            isMuted={isMuted}
            resizeMode="contain"
            onError={error => logger.error(`Failed to play the video "${mediaKey}"`, error)}
          />
        )}
      </>
    );
  }

  return (
    <View className="flex-1 items-center" style={{ maxHeight: width / FRAME_ASPECT_RATIO }}>
      <View
        className="h-full overflow-hidden rounded-media"
        style={{ aspectRatio: FRAME_ASPECT_RATIO }}
      >
        <SlideStack state={state} renderMedia={renderMedia} />
        {children}
      </View>
    </View>
  );
}

function SlideImage({ uri }: { uri: string | undefined }): ReactNode {
  return (
    uri !== undefined && (
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
