import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

export const FONT_PATHS = ['latin', 'latin-ext', 'vietnamese'].map(subset =>
  require.resolve(`@fontsource/inter/files/inter-${subset}-600-normal.woff2`),
);

const fonts = FONT_PATHS.map(fontPath => createFont(readFileSync(fontPath)) as Font);

export interface TextOutline {
  /** SVG path data, with the origin at the start of the baseline. */
  pathData: string;
  widthPx: number;
}

/** Converts `text` to a path, so that the tiles do not depend on the fonts of the build machine. */
export function outlineText(text: string, fontSizePx: number, letterSpacingPx = 0): TextOutline {
  let pathData = '';
  let widthPx = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    const font = fonts.find(candidate => candidate.hasGlyphForCodePoint(codePoint));
    // The fonts lack only a few combining marks, which a name stays readable without.
    if (font) {
      const glyph = font.glyphForCodePoint(codePoint);
      const scale = fontSizePx / font.unitsPerEm;
      pathData += glyph.path.transform(scale, 0, 0, -scale, widthPx, 0).toSVG();
      widthPx += glyph.advanceWidth * scale + letterSpacingPx;
    }
  }
  return { pathData, widthPx };
}
