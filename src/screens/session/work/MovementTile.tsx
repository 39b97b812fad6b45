import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StationGlyph } from '@/components/StationGlyph';
import { useBlockColours } from '@/hooks/useColours';
import type { Movement } from '@/types/programme';

import { useSessionContext } from '../SessionContext';

interface Props {
  movement: Movement;
}

export function MovementTile({ movement: { stationId, runPace } }: Props): ReactNode {
  const { accent, tint } = useBlockColours(useSessionContext().block);
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: tint }}
    >
      {stationId ? (
        <StationGlyph stationId={stationId} colour={accent} />
      ) : (
        <Icon name={runPace ? 'chevrons-right' : 'activity'} colour={accent} />
      )}
    </View>
  );
}
