import { commonStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

import { getToneColor, type Tone } from './tones';

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={commonStrings.loading}
      color={getToneColor(tone, colors)}
    />
  );
}
