import type { ReactNode } from 'react';

import { findMovement } from '@/data/movements';
import { MOVEMENT_GLYPH_PATHS } from '@/theme/movementGlyphs';
import { STATION_GLYPH_PATHS } from '@/theme/stationGlyphs';

import { Glyph, type GlyphProps } from './Glyph';

interface Props extends Omit<GlyphProps, 'path'> {
  movementId: string;
}

/** An id that the catalogue no longer has comes from a logged weight, so it is drawn as a lift. */
function getGlyphPath(movementId: string): string {
  const { stationId, runPace, loaded = true } = findMovement(movementId) ?? {};
  if (stationId) return STATION_GLYPH_PATHS[stationId];
  if (runPace) return MOVEMENT_GLYPH_PATHS.run;
  return loaded ? MOVEMENT_GLYPH_PATHS.lift : MOVEMENT_GLYPH_PATHS.bodyweight;
}

export function MovementGlyph({ movementId, ...props }: Props): ReactNode {
  return <Glyph path={getGlyphPath(movementId)} {...props} />;
}
