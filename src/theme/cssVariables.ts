import type { Palette } from './palettes';

/** Returns the red, green and blue channels of `#RRGGBB`, each from 0 to 255. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map(index => Number.parseInt(hexColor.slice(index, index + 2), 16));
}

/** Converts `{ mutedForeground: '#5C6C65' }` to `{ '--muted-foreground': '92 108 101' }`. */
export function getCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hexColor]) => [
      `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      parseHexColor(hexColor).join(' '),
    ]),
  );
}
