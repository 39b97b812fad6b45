import type { ReactNode } from 'react';

import { findMovement } from '@/data/movements';

import { Icon } from './Icon';
import { StationGlyph } from './StationGlyph';

interface Props {
  exerciseId: string;
  colour?: string;
}

/** A station's glyph, or a plain icon for any other lift. */
export function LiftGlyph({ exerciseId, colour }: Props): ReactNode {
  const stationId = findMovement(exerciseId)?.stationId;
  return stationId ? (
    <StationGlyph stationId={stationId} colour={colour} />
  ) : (
    <Icon name="activity" size={22} colour={colour} />
  );
}
