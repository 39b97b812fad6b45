import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { WeightChart } from '@/components/chart/WeightChart';
import { Text } from '@/components/Text';
import { DIVISION_NAMES } from '@/rules/labels';
import { getExerciseName } from '@/rules/log/entryText';
import { formatRaceWeight, getRaceWeightKg } from '@/rules/weights/raceLoads';
import { formatWeight } from '@/rules/weights/units';
import { describeGain, type LiftHistory } from '@/rules/weights/weightHistory';
import type { Division, Units } from '@/types/plan';

import { WeeklyFigure } from './WeeklyFigure';

interface Props {
  lift: LiftHistory;
  units: Units;
  division: Division;
}

export function LiftChartCard({ lift, units, division }: Props): ReactNode {
  const name = getExerciseName(lift.exerciseId);
  const raceWeightKg = getRaceWeightKg(lift.exerciseId, division);

  return (
    <Card className="gap-3.5">
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" headingLevel={2} className="shrink">
            {name}
          </Text>
          <Text variant="figureLarge">{formatWeight(lift.latest.weightKg, units)}</Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" tone="secondary" className="shrink">
            Heaviest each week
          </Text>
          <Text variant="captionStrong" className="shrink">
            {describeGain(lift, units)}
          </Text>
        </View>
      </View>
      <WeightChart
        label={`${name} chart of the heaviest weight each week. Its figures follow.`}
        weeks={lift.weeks}
        raceWeightKg={raceWeightKg}
        units={units}
      />
      <View role="list" aria-label={`${name} by week`} className="-m-0.5 flex-row flex-wrap">
        {lift.weeks.map((figure) => (
          <WeeklyFigure key={figure.week} figure={figure} units={units} />
        ))}
      </View>
      {raceWeightKg !== null && (
        <Text variant="caption" tone="secondary">
          Race weight for {DIVISION_NAMES[division]}: {formatRaceWeight(raceWeightKg, units)}
        </Text>
      )}
    </Card>
  );
}
