import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Invisible, and as tall as one caption line and two lines of a note at the user's text size. */
export function CaptionSpacer(): ReactNode {
  return (
    <View aria-hidden className="opacity-0">
      <Text variant="caption">{'\u00A0'}</Text>
      <Text>{'\u00A0\n\u00A0'}</Text>
    </View>
  );
}
