import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

interface PosterTextProps extends Omit<ComponentProps<typeof Text>, 'style' | 'tone'> {
  color: string;
}

/** Poster text. It ignores the system font scale, so that the exported image has a fixed layout. */
export function PosterText({ color, ...props }: PosterTextProps): ReactNode {
  return <Text allowFontScaling={false} style={{ color }} {...props} />;
}
