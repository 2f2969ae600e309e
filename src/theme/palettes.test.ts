import { parseHexColor } from './cssVariables';
import { BADGE_COLORS, FIXED_COLORS } from './fixedColors';
import { ACCENTS, type Palette, PALETTES } from './palettes';
import { getPosterColors } from './posterColors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const SURFACES = ['background', 'card', 'secondary', 'muted', 'accent'] as const;

const BACKGROUNDS_BY_TEXT_COLOR: [keyof Palette, readonly (keyof Palette)[]][] = [
  ['foreground', [...SURFACES, 'raised']],
  ['mutedForeground', SURFACES],
  ['accentForeground', [...SURFACES, 'raised']],
  ['destructive', ['background', 'card', 'secondary']],
  ['primary', ['background', 'card']],
  ['primaryForeground', ['primary']],
  ['destructiveForeground', ['destructive']],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = parseHexColor(hexColor)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(
  ACCENTS.flatMap(
    accent =>
      [
        [accent, 'light'],
        [accent, 'dark'],
      ] as const,
  ),
)('the %s %s palette', (accent, colorScheme) => {
  const palette = PALETTES[accent][colorScheme];

  it.each(BACKGROUNDS_BY_TEXT_COLOR)('meets WCAG AA with %s text', (textColor, backgrounds) => {
    const failingBackgrounds = backgrounds.filter(
      background => getContrast(palette[textColor], palette[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingBackgrounds).toEqual([]);
  });

  it('meets WCAG AA with every badge icon on a card', () => {
    const failingColors = Object.values(BADGE_COLORS).filter(
      color => getContrast(color, palette.card) < MIN_ICON_CONTRAST,
    );

    expect(failingColors).toEqual([]);
  });
});

it('meets WCAG AA on the recording timer', () => {
  expect(getContrast(FIXED_COLORS.white, FIXED_COLORS.recordingLabel)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

it.each(ACCENTS)('meets WCAG AA in every poster style of the %s accent', accent => {
  const contrasts = Object.values(getPosterColors(accent)).flatMap(
    ({ background, text, mutedText }) => [
      getContrast(text, background),
      getContrast(mutedText, background),
    ],
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
