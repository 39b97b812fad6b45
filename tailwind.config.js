const { FONT_FAMILIES } = require('./src/theme/fontFamilies');
const { DARK_PALETTE, LIGHT_PALETTE } = require('./src/theme/palettes');

function mapPalette(palette, mapEntry) {
  return Object.fromEntries(Object.entries(palette).map(mapEntry));
}

function createCssVariables(palette) {
  return mapPalette(palette, ([token, colour]) => [`--${token}`, colour]);
}

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', './dev/*.tsx', './dev/panel/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    fontFamily: FONT_FAMILIES,
    extend: {
      // `white` stays a literal so that opacity modifiers such as `bg-white/20` work.
      colors: {
        ...mapPalette(LIGHT_PALETTE, ([token]) => [token, `var(--${token})`]),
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
