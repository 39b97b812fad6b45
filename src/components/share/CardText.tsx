import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '@/theme/fontFamilies';
import { LIGHT_PALETTE } from '@/theme/palettes';

interface Props {
  font: keyof typeof FONT_FAMILIES;
  size: number;
  colour?: string;
  /** The line height, as a multiple of `size`. */
  leading?: number;
  /** The letter spacing, as a multiple of `size`. */
  tracking?: number;
  children: string;
}

/** Text in a shared picture, which ignores the system's text size and colour scheme. */
export function CardText({
  font,
  size,
  colour = LIGHT_PALETTE.white,
  leading = 1.3,
  tracking = 0,
  children,
}: Props): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={{
        color: colour,
        fontFamily: FONT_FAMILIES[font],
        fontSize: size,
        lineHeight: size * leading,
        letterSpacing: size * tracking,
      }}
    >
      {children}
    </Text>
  );
}
