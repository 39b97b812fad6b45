const defaultTheme = require('tailwindcss/defaultTheme');

const { FONT_FAMILIES } = require('./src/theme/fontFamilies');
const { DARK_PALETTE, LIGHT_PALETTE } = require('./src/theme/palettes');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createCssVariables(palette) {
  return mapEntries(palette, ([token, colour]) => [`--${token}`, colour]);
}

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', './dev/*.tsx', './dev/panel/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    fontFamily: FONT_FAMILIES,
    fontSize: {
      hero: ['40px', '46px'],
      display: ['32px', '39px'],
      title: ['25px', '31px'],
      heading: ['1.25rem', '1.625rem'],
      lead: ['1.0625rem', '1.4375rem'],
      body: ['0.9375rem', '1.3125rem'],
      caption: ['0.8125rem', '1.125rem'],
      label: ['0.6875rem', '1rem'],
    },
    // Spacing is in pixels so that a browser's text size scales only text, as a phone's does.
    spacing: mapEntries(defaultTheme.spacing, ([step, size]) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
    extend: {
      // `white` stays a literal so that opacity modifiers such as `bg-white/20` work.
      colors: {
        ...mapEntries(LIGHT_PALETTE, ([token]) => [token, `var(--${token})`]),
        white: LIGHT_PALETTE.white,
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createCssVariables(LIGHT_PALETTE),
        '@media (prefers-color-scheme: dark)': { ':root': createCssVariables(DARK_PALETTE) },
      }),
  ],
};
