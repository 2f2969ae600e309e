import { commonStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { APP_ICON_IMAGE } from '@/theme/artwork';

import { Text } from './Text';

const ICON_STYLE = { width: 34, height: 34, borderRadius: 9 };

export function Wordmark(): ReactNode {
  const [prefix, suffix] = commonStrings.wordmark;
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Image aria-hidden source={APP_ICON_IMAGE} style={ICON_STYLE} />
      <Text variant="heading" weight="extrabold" maxFontSizeMultiplier={1}>
        {prefix}
        <Text variant="heading" weight="extrabold" tone="accent" maxFontSizeMultiplier={1}>
          {suffix}
        </Text>
      </Text>
    </View>
  );
}
