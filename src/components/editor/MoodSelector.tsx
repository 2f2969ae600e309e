import { type Mood, MOODS } from '@fernday/domain';
import { momentStrings, moodNames } from '@fernday/strings';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { SpringInView } from '@/components/ui/SpringInView';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { FIXED_COLORS } from '@/theme/fixedColors';

const strings = momentStrings.mood;

interface MoodSelectorProps {
  mood: Mood | null;
  onChange(mood: Mood | null): void;
}

/** A row of the moods for placing on a photo. A press on the selected one clears it. */
export function MoodSelector({ mood, onChange }: MoodSelectorProps): ReactNode {
  function selectMood(nextMood: Mood | null): void {
    AccessibilityInfo.announceForAccessibility(
      nextMood ? strings.formatChipLabel(nextMood) : strings.none,
    );
    onChange(nextMood);
  }

  return (
    <View
      role="radiogroup"
      aria-label={strings.title}
      className="flex-row rounded-full bg-black/55 px-1"
    >
      {MOODS.map(option => (
        <SelectionTouchable
          key={option}
          role="radio"
          aria-label={moodNames[option]}
          aria-checked={option === mood}
          accessibilityHint={option === mood ? strings.clearHint : undefined}
          onPress={() => selectMood(option === mood ? null : option)}
          className="h-14 flex-1 items-center justify-center"
        >
          {option === mood ? <SelectedMood mood={option} /> : <MoodArt mood={option} size={34} />}
        </SelectionTouchable>
      ))}
    </View>
  );
}

function SelectedMood({ mood }: { mood: Mood }): ReactNode {
  return (
    <>
      <SpringInView initialScale={0.7}>
        <View className="mb-1.5 rounded-full border-2 border-white">
          <MoodArt mood={mood} size={42} />
        </View>
      </SpringInView>
      <View className="pointer-events-none absolute -inset-x-4 -bottom-1.5 items-center">
        <Text
          variant="micro"
          weight="bold"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="overflow-hidden rounded-full bg-white px-1.5 py-px"
          style={{ color: FIXED_COLORS.black }}
        >
          {moodNames[mood]}
        </Text>
      </View>
    </>
  );
}
