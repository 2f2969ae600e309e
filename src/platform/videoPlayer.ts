/** The player fills its parent and loops. */
export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  resizeMode: 'cover' | 'contain';
  onError(error: unknown): void;
}
