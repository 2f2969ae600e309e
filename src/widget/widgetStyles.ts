import type { ClickActionProps, HexColor } from 'react-native-android-widget';

import { type ColorScheme, type Palette, PALETTES } from '@/theme/palettes';

export type WidgetPalette = Record<keyof Palette, HexColor>;

export const WIDGET_PALETTES = PALETTES.green as Record<ColorScheme, WidgetPalette>;

/** Sizes are in dp. The library crops an image before layout, so each tile needs explicit ones. */
export interface TileFrame {
  width: number;
  height: number;
  borderRadius: number;
}

export function getLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}
