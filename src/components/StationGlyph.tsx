import type { ReactNode } from 'react';

import { STATION_GLYPH_PATHS } from '@/theme/stationGlyphs';
import type { StationId } from '@/types/programme';

import { Glyph, type GlyphProps } from './Glyph';

interface Props extends Omit<GlyphProps, 'path'> {
  stationId: StationId;
}

export function StationGlyph({ stationId, ...props }: Props): ReactNode {
  return <Glyph path={STATION_GLYPH_PATHS[stationId]} {...props} />;
}
