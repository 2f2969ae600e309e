import { type Mood, MOODS } from '@fernday/domain';
import { historyStrings, moodNames } from '@fernday/strings';
import { clsx } from 'clsx';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

interface MoodFilterProps {
  selectedMoods: readonly Mood[];
  onChange(moods: Mood[]): void;
}

export function MoodFilter({ selectedMoods, onChange }: MoodFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={historyStrings.search.moodFilter}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow px-4"
    >
      {MOODS.map(mood => {
        const isSelected = selectedMoods.includes(mood);
        return (
          <SelectionTouchable
            key={mood}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={moodNames[mood]}
            onPress={() => onChange(xor(selectedMoods, [mood]))}
            className={clsx(
              'min-w-11 grow items-center rounded-input border-[1.5px] px-0.5 py-1.5',
              isSelected ? 'border-primary bg-accent' : 'border-transparent',
            )}
          >
            <MoodArt mood={mood} size={32} />
            <Text
              variant="micro"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              tone={isSelected ? 'accent' : 'muted'}
            >
              {moodNames[mood]}
            </Text>
          </SelectionTouchable>
        );
      })}
    </ScrollView>
  );
}
