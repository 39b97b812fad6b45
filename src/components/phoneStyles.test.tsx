import { execFileSync } from 'node:child_process';

import { act, render, screen } from '@testing-library/react-native';
import { colorScheme, rem } from 'nativewind';
import { Platform, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { FONT_FAMILIES } from '@/theme/fontFamilies';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

import { Text } from './Text';

/** Tailwind builds a different stylesheet for each platform, which no browser test can see. */
const PHONE_CSS = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

describe('the stylesheet of a phone', () => {
  beforeEach(() => {
    setupAllComponents();
    registerCSS(PHONE_CSS, { inlineRem: false });
  });

  it.each([
    ['title', FONT_FAMILIES.display],
    ['body', FONT_FAMILIES.regular],
    ['bodyStrong', FONT_FAMILIES.strong],
    ['figure', FONT_FAMILIES.mono],
  ] as const)('sets %s text in %s', (variant, fontFamily) => {
    render(<Text variant={variant}>Sample</Text>);

    expect(screen.getByText('Sample')).toHaveStyle({ fontFamily });
  });

  it.each([
    ['light', LIGHT_PALETTE],
    ['dark', DARK_PALETTE],
  ] as const)('resolves colours from the %s palette', (scheme, palette) => {
    render(<Text>Sample</Text>);

    act(() => colorScheme.set(scheme));

    expect(screen.getByText('Sample')).toHaveStyle({ color: palette.ink });
  });

  it('scales a rem length with the text size', () => {
    render(<View testID="column" className="basis-[6rem]" />);

    act(() => rem.set(32));

    expect(screen.getByTestId('column')).toHaveStyle({ flexBasis: 192 });
  });

  it('leaves the scaling of text to the system', () => {
    render(<Text>Sample</Text>);

    act(() => rem.set(32));

    expect(screen.getByText('Sample')).toHaveStyle({ fontSize: 15 });
  });
});
