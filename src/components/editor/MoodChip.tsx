import { type Mood, MOODS } from '@fernday/domain';
import { momentStrings, moodNames } from '@fernday/strings';
import { clsx } from 'clsx';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/app/useServices';

interface MoodChipProps {
  mood: Mood | null;
  onChange(mood: Mood | null): void;
}

export function MoodChip({ mood, onChange }: MoodChipProps): ReactNode {
  const { haptics } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const strings = momentStrings.mood;

  function selectMood(nextMood: Mood | null): void {
    haptics.playEffect('selection');
    setIsSheetOpen(false);
    onChange(nextMood);
  }

  return (
    <>
      <Chip
        label={mood ? moodNames[mood] : strings.add}
        accessibilityLabel={mood ? strings.formatChipLabel(mood) : strings.add}
        icon={SmilePlus}
        leading={mood && <MoodArt mood={mood} size={24} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={strings.title}
        titlePosition="center"
      >
        <View role="radiogroup" aria-label={strings.title} className="flex-row flex-wrap gap-y-1.5">
          {MOODS.map(option => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === mood}
              onPress={() => selectMood(option)}
              className={clsx(
                'w-[33.3%] items-center gap-1.5 rounded-card border-2 py-3',
                option === mood ? 'border-primary bg-accent' : 'border-card bg-card',
              )}
            >
              <MoodArt mood={option} size={68} />
              <Text
                variant="label"
                tone={option === mood ? 'accent' : 'default'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {moodNames[option]}
              </Text>
            </Touchable>
          ))}
        </View>
        <Button label={strings.none} variant="plain" onPress={() => selectMood(null)} />
      </Sheet>
    </>
  );
}
