import type { ReactNode } from 'react';

import { MOVEMENT_GLYPH_PATHS } from '@/theme/movementGlyphs';
import { STATION_GLYPH_PATHS } from '@/theme/stationGlyphs';
import type { Movement } from '@/types/programme';

import { Glyph, type GlyphProps } from './Glyph';

interface Props extends Omit<GlyphProps, 'path'> {
  movement: Movement;
}

function getGlyphPath({ stationId, runPace, loaded }: Movement): string {
  if (stationId) return STATION_GLYPH_PATHS[stationId];
  if (runPace) return MOVEMENT_GLYPH_PATHS.run;
  return loaded ? MOVEMENT_GLYPH_PATHS.lift : MOVEMENT_GLYPH_PATHS.bodyweight;
}

export function MovementGlyph({ movement, ...props }: Props): ReactNode {
  return <Glyph path={getGlyphPath(movement)} {...props} />;
}
