import { recapStrings } from '@fernday/strings';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Recap } from '@/lib/recap/buildRecap';

interface ChooseDaysRowProps {
  recap: Recap | undefined;
  isDisabled: boolean;
  onPress(): void;
}

/** Says how many days the poster shows, and how many of them are private. */
export function ChooseDaysRow({ recap, isDisabled, onPress }: ChooseDaysRowProps): ReactNode {
  const { title, formatSummary } = recapStrings.days;
  const summary = formatSummary(recap?.entries.length ?? 0, recap?.privateCount ?? 0);
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <View className="flex-1">
        <Text tone={isDisabled ? 'muted' : 'default'}>{title}</Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
      {!isDisabled && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Touchable>
  );
}
