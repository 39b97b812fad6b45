import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MovementGlyph } from '@/components/MovementGlyph';
import { useBlockColours } from '@/hooks/useColours';
import type { Movement } from '@/types/programme';

import { useSessionContext } from '../SessionContext';

interface Props {
  movement: Movement;
}

export function MovementTile({ movement }: Props): ReactNode {
  const { accent, tint } = useBlockColours(useSessionContext().block);
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: tint }}
    >
      <MovementGlyph movementId={movement.id} colour={accent} />
    </View>
  );
}
