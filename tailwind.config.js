const defaultTheme = require('tailwindcss/defaultTheme');

const { FONT_FAMILIES } = require('./src/theme/fontFamilies');
const { DARK_PALETTE, LIGHT_PALETTE } = require('./src/theme/palettes');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createCssVariables(palette) {
  return mapEntries(palette, ([token, colour]) => [`--${token}`, colour]);
}

/** A phone scales all text by itself, but a browser scales only `rem` lengths. */
function toTextLength(pixels) {
  return process.env.NATIVEWIND_OS === 'web' ? `${pixels / 16}rem` : `${pixels}px`;
}

/** Android caps a title's font size at `maxFontSizeMultiplier`, but not an explicit line height. */
function toTitleSize(fontSize, lineHeight) {
  return process.env.NATIVEWIND_OS === 'android'
    ? `${fontSize}px`
    : [`${fontSize}px`, `${lineHeight}px`];
}

function convertScaleToPixels(scale) {
  return mapEntries(scale, ([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]);
}

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', './dev/*.tsx', './dev/panel/*.tsx'],
  presets: [require('nativewind/preset')],
  // The palettes switch by media query, but NativeWind throws in web development under 'media'.
  darkMode: 'class',
  theme: {
    fontSize: {
      hero: toTitleSize(40, 46),
      display: toTitleSize(32, 39),
      title: toTitleSize(25, 31),
      heading: [20, 26].map(toTextLength),
      lead: [17, 23].map(toTextLength),
      body: [15, 21].map(toTextLength),
      caption: [13, 18].map(toTextLength),
      label: [11, 16].map(toTextLength),
      // Without a line height, which would push the text of an iOS input off centre.
      input: toTextLength(16),
      'input-large': toTextLength(20),
      'input-hero': toTextLength(25),
    },
    // In pixels, which leaves `rem` for the lengths that must grow with the text.
    spacing: convertScaleToPixels(defaultTheme.spacing),
    borderRadius: convertScaleToPixels(defaultTheme.borderRadius),
    extend: {
      // In `extend`, or the preset's own `mono` family would win on a phone.
      fontFamily: mapEntries(FONT_FAMILIES, ([token, family]) => [token, [family, 'system-ui']]),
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
