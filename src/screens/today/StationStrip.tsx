import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StationGlyph } from '@/components/StationGlyph';
import { Text } from '@/components/Text';
import { getBlockForWeek } from '@/data/blocks';
import { STATIONS } from '@/data/stations';
import { useBlockColours, usePalette } from '@/hooks/useColours';
import { describeStations, listMainStations } from '@/rules/session/sessionText';
import type { SessionTemplate } from '@/types/programme';

interface Props {
  template: SessionTemplate;
}

export function StationStrip({ template }: Props): ReactNode {
  const palette = usePalette();
  const { accent, tint } = useBlockColours(getBlockForWeek(template.week));
  const mainStations = listMainStations(template);

  return (
    <View className="gap-2">
      <View className="flex-row gap-1">
        {STATIONS.map((station) => {
          const isMain = mainStations.includes(station);
          return (
            <View
              key={station.id}
              className="h-9 flex-1 items-center justify-center rounded-[10px]"
              style={{ backgroundColor: isMain ? tint : palette.page }}
            >
              <StationGlyph
                stationId={station.id}
                size={20}
                colour={isMain ? accent : palette.outline}
              />
            </View>
          );
        })}
      </View>
      <Text variant="caption" tone="secondary">
        {describeStations(template)}
      </Text>
    </View>
  );
}
