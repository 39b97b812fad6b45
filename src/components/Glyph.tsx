import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useColours';

export interface GlyphProps {
  /** An SVG stroke path on a 24 × 24 grid. */
  path: string;
  size?: number;
  colour?: string;
}

export function Glyph({ path, size = 22, colour }: GlyphProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={path}
        fill="none"
        stroke={colour ?? palette.ink}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
