import { FIXED_COLORS } from '@/theme/fixedColors';
import type { Palette } from '@/theme/palettes';

/** The colour of text or an icon. `onMedia` is white in both colour schemes. */
export type Tone =
  'default' | 'muted' | 'accent' | 'destructive' | 'onPrimary' | 'onDestructive' | 'onMedia';

export const TONE_CLASSES: Record<Tone, string> = {
  default: 'text-foreground',
  muted: 'text-muted-foreground',
  accent: 'text-accent-foreground',
  destructive: 'text-destructive',
  onPrimary: 'text-primary-foreground',
  onDestructive: 'text-destructive-foreground',
  onMedia: 'text-white',
};

export function getToneColor(tone: Tone, colors: Palette): string {
  const toneColors: Record<Tone, string> = {
    default: colors.foreground,
    muted: colors.mutedForeground,
    accent: colors.accentForeground,
    destructive: colors.destructive,
    onPrimary: colors.primaryForeground,
    onDestructive: colors.destructiveForeground,
    onMedia: FIXED_COLORS.white,
  };
  return toneColors[tone];
}
