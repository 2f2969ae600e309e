export type HapticEffect =
  'selection' | 'shutter' | 'recording-start' | 'recording-stop' | 'capture-saved';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
