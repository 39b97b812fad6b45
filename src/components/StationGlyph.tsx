import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useColours';
import { STATION_GLYPH_PATHS } from '@/theme/stationGlyphs';
import type { StationId } from '@/types/programme';

interface Props {
  stationId: StationId;
  size?: number;
  colour?: string;
}

export function StationGlyph({ stationId, size = 22, colour }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={STATION_GLYPH_PATHS[stationId]}
        fill="none"
        stroke={colour ?? palette.ink}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
