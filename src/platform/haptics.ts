export type HapticEffect = 'selection' | 'shutter' | 'recording-start' | 'recording-stop';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
