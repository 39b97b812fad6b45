import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMovement } from '@/data/movements';
import { RULEBOOK_SEASON, STATIONS } from '@/data/stations';
import { formatRaceWeight } from '@/rules/weights/raceLoads';
import type { Division, Units } from '@/types/plan';

import { FormField } from '../FormField';
import { StationGlyph } from '../StationGlyph';
import { Text } from '../Text';
import { DivisionPicker } from './DivisionPicker';

interface Props {
  value: Division;
  units: Units;
  onChange: (division: Division) => void;
  hint?: string;
}

export function DivisionField({ value, units, onChange, hint }: Props): ReactNode {
  return (
    <FormField label="Division" detail={`${RULEBOOK_SEASON} race weights`} hint={hint}>
      <DivisionPicker value={value} onChange={onChange} />
      <View className="gap-2.5 pt-1.5">
        {STATIONS.map(
          ({ id, name, weightsKg }) =>
            weightsKg && (
              <View key={id} className="flex-row flex-wrap items-center gap-x-2.5">
                <StationGlyph stationId={id} size={20} />
                <Text className="max-w-full grow basis-[6rem]">
                  {name}{' '}
                  <Text variant="caption" tone="quiet">
                    {getMovement(id).loadNote}
                  </Text>
                </Text>
                <Text variant="figureSmall" className="shrink">
                  {formatRaceWeight(weightsKg[value], units)}
                </Text>
              </View>
            ),
        )}
      </View>
    </FormField>
  );
}
