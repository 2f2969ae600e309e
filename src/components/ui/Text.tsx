import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Tone, TONE_CLASSES } from './tones';

export const MAX_FONT_SCALE = 2;

/** The limit for text inside a control of fixed size, such as a tab or a calendar cell. */
export const COMPACT_FONT_SCALE = 1.25;

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
} as const;

const VARIANTS = {
  display: { className: 'text-display', weight: 'extrabold' },
  title: { className: 'text-title', weight: 'extrabold' },
  heading: { className: 'text-heading', weight: 'bold' },
  body: { className: 'text-body', weight: 'regular' },
  label: { className: 'text-label', weight: 'semibold' },
  caption: { className: 'text-caption', weight: 'regular' },
  overline: { className: 'text-overline uppercase', weight: 'semibold' },
  micro: { className: 'text-micro', weight: 'semibold' },
} as const;

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
}

/** Set size, weight and colour with props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight,
  tone = 'default',
  className,
  ...props
}: TextProps): ReactNode {
  const weightClass = WEIGHT_CLASSES[weight ?? VARIANTS[variant].weight];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANTS[variant].className, weightClass, TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
