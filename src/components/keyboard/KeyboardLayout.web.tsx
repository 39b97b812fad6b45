import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { KeyboardLayoutProps } from './KeyboardLayoutProps';

export function KeyboardLayout({ children, footer, contentStyle }: KeyboardLayoutProps): ReactNode {
  return (
    <>
      {/* Focusable, so that the arrow keys can scroll a page that has no controls. */}
      <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
