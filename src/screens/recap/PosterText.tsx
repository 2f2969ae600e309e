import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** Poster text. It ignores the system font scale, so that the exported image has a fixed layout. */
export function PosterText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text tone="onMedia" allowFontScaling={false} {...props} />;
}
