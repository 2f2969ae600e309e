import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** Text in the shared picture, whose layout must not depend on the system's text size. */
export function PosterText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text tone="onMedia" allowFontScaling={false} {...props} />;
}
