import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PhoneProviders, SAFE_AREA_INSETS } from '@test/support/PhoneProviders';

import { Screen } from './Screen';

function renderScreen(footer?: ReactNode) {
  render(<Screen footer={footer}>{null}</Screen>, { wrapper: PhoneProviders });
  return screen.UNSAFE_getByType(ScrollView).props;
}

describe('Screen', () => {
  it('starts below the status bar', () => {
    renderScreen();

    expect(screen.root).toHaveStyle({ paddingTop: SAFE_AREA_INSETS.top });
  });

  it('scrolls its content clear of the home bar', () => {
    const { contentContainerStyle } = renderScreen();

    expect(contentContainerStyle.paddingBottom).toBeGreaterThan(SAFE_AREA_INSETS.bottom);
  });

  it('keeps its footer clear of the home bar', () => {
    const footer = <View />;
    renderScreen(footer);

    const { style } = screen.UNSAFE_getByProps({ children: footer }).props;
    expect(style.paddingBottom).toBeGreaterThan(SAFE_AREA_INSETS.bottom);
  });

  it('delivers the first tap while the keyboard is open', () => {
    expect(renderScreen().keyboardShouldPersistTaps).toBe('handled');
  });
});
