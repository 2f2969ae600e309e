import { clamp } from 'es-toolkit/math/clamp';
import type { ViewProps } from 'react-native';

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderOptions {
  label: string;
  valueText: string;
  index: number;
  itemCount: number;
  onChange(index: number): void;
}

/** Returns the props with which a screen reader steps a draggable view through `itemCount` items. */
export function getSliderProps({
  label,
  valueText,
  index,
  itemCount,
  onChange,
}: SliderOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: SLIDER_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
      onChange(clamp(index + offset, 0, itemCount - 1));
    },
  };
}
