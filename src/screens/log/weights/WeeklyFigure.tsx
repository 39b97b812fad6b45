import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getBlockForWeek } from '@/data/blocks';
import { useBlockColours } from '@/hooks/useColours';
import { formatWeight } from '@/rules/weights/units';
import type { WeeklyWeight } from '@/rules/weights/weightHistory';
import type { Units } from '@/types/plan';

interface Props {
  figure: WeeklyWeight;
  units: Units;
}

export function WeeklyFigure({ figure: { week, weightKg }, units }: Props): ReactNode {
  const block = getBlockForWeek(week);
  const { accent, tint } = useBlockColours(block);
  const weight = formatWeight(weightKg, units);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`Week ${week}, ${block.name}: ${weight}`}
      className="min-w-[25%] p-0.5"
    >
      <View className="items-center rounded-lg px-1 py-1.5" style={{ backgroundColor: tint }}>
        <Text variant="tag" colour={accent}>
          Week {week}
        </Text>
        <Text variant="figureSmall">{weight}</Text>
      </View>
    </View>
  );
}
