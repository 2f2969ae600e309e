import { recapStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { useTheme } from '@/hooks/ui/useTheme';
import { POSTER_SHAPES, POSTER_STYLES } from '@/lib/recap/posterLayout';
import type { PosterAppearance } from '@/lib/recap/recapChoices';
import { getPosterColors } from '@/theme/posterColors';

const SHAPE_SEGMENTS = POSTER_SHAPES.map(value => ({ value, label: recapStrings.shapes[value] }));

interface AppearancePickerProps {
  appearance: PosterAppearance;
  onChange(change: Partial<PosterAppearance>): void;
}

export function AppearancePicker({ appearance, onChange }: AppearancePickerProps): ReactNode {
  const colorsByStyle = getPosterColors(useTheme().accent);
  return (
    <View className="flex-row items-center justify-between">
      <View role="radiogroup" aria-label={recapStrings.styleLabel} className="flex-row gap-1">
        {POSTER_STYLES.map(posterStyle => (
          <SelectionTouchable
            key={posterStyle}
            role="radio"
            aria-label={recapStrings.styles[posterStyle]}
            aria-checked={posterStyle === appearance.posterStyle}
            onPress={() => onChange({ posterStyle })}
            className={clsx(
              'h-11 w-11 rounded-full border-2 p-0.5',
              posterStyle === appearance.posterStyle ? 'border-primary' : 'border-transparent',
            )}
          >
            <View
              className="flex-1 rounded-full border border-foreground/30"
              style={{ backgroundColor: colorsByStyle[posterStyle].background }}
            />
          </SelectionTouchable>
        ))}
      </View>
      <SegmentedControl
        label={recapStrings.shapeLabel}
        segments={SHAPE_SEGMENTS}
        value={appearance.shape}
        onChange={shape => onChange({ shape })}
        className="w-[44%]"
      />
    </View>
  );
}
