import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface KeyboardLayoutProps {
  children: ReactNode;
  footer: ReactNode;
  contentStyle: ViewStyle;
}
