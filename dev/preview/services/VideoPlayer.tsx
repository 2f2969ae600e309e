import { type ReactNode, useEffect, useRef } from 'react';

import type { VideoPlayerProps } from '@/platform/videoPlayer';

export function VideoPlayer(props: VideoPlayerProps): ReactNode {
  const { uri, isPaused, isMuted, resizeMode, onError } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // `play` rejects when a pause interrupts it. Load failures arrive as the error event.
      videoRef.current?.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      className="media-surface"
      style={{ objectFit: resizeMode }}
      src={uri}
      muted={isMuted}
      loop
      playsInline
      onError={event => onError(event.currentTarget.error)}
    />
  );
}
