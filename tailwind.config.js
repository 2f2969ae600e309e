/** ThemeScope sets each variable from src/theme/palettes.ts. */
const COLOR_NAMES = [
  'background',
  'foreground',
  'card',
  'raised',
  'primary',
  'primary-foreground',
  'secondary',
  'muted',
  'muted-foreground',
  'accent',
  'accent-foreground',
  'border',
  'destructive',
  'destructive-foreground',
];

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...Object.fromEntries(COLOR_NAMES.map(name => [name, `rgb(var(--${name}) / <alpha-value>)`])),
    },
    fontSize: {
      display: ['52px', { lineHeight: '60px', letterSpacing: '-2px' }],
      title: ['30px', { lineHeight: '36px', letterSpacing: '-0.8px' }],
      heading: ['21px', { lineHeight: '27px', letterSpacing: '-0.4px' }],
      body: ['16px', '22px'],
      label: ['14px', '19px'],
      caption: ['13px', '18px'],
      overline: ['12px', { lineHeight: '16px', letterSpacing: '0.6px' }],
      micro: ['11px', '14px'],
    },
    extend: {
      borderRadius: { media: '32px', card: '22px', button: '16px', input: '14px', cell: '11px' },
      spacing: { control: '52px' },
    },
  },
};
