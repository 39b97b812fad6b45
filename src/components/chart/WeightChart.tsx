import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WEEK_NUMBERS } from '@/rules/schedule';
import { toDisplayWeight } from '@/rules/weights/units';
import type { WeeklyWeight } from '@/rules/weights/weightHistory';
import { getAxisFraction, getWeightAxis } from '@/rules/weights/weightHistoryAxis';
import type { Units } from '@/types/plan';

import { ChartAxes } from './ChartAxes';
import { RaceWeightLine } from './RaceWeightLine';
import { deferredModule } from '../deferred/deferredModule';
import { ErrorBoundary } from '../deferred/ErrorBoundary';
import { LazyResource } from '../deferred/LazyResource';
import { useLazyResource } from '../deferred/useLazyResource';
import { Text } from '../Text';

const lineModule = new LazyResource(async () => (await deferredModule.load()).loadWeightLine());

interface Props {
  /** The accessible name. */
  label: string;
  weeks: readonly WeeklyWeight[];
  raceWeightKg: number | null;
  units: Units;
}

export function WeightChart({ label, weeks, raceWeightKg, units }: Props): ReactNode {
  const line = useLazyResource(lineModule);
  const fallback = (
    <Text variant="caption" tone="quiet">
      The chart can’t be drawn here, but all its figures are below.
    </Text>
  );
  if (line.status === 'failed') return fallback;

  const weightsByWeek = new Map(
    weeks.map(({ week, weightKg }) => [week, toDisplayWeight(weightKg, units)]),
  );
  const raceWeight = raceWeightKg === null ? null : toDisplayWeight(raceWeightKg, units);
  const axis = getWeightAxis(
    [...weightsByWeek.values(), raceWeight].filter((weight) => weight !== null),
  );
  const data = WEEK_NUMBERS.map((week) => {
    const weight = weightsByWeek.get(week);
    return { week, fraction: weight === undefined ? null : getAxisFraction(axis, weight) };
  });

  return (
    <ErrorBoundary fallback={fallback}>
      <View accessible role="img" aria-label={label} aria-busy={line.status === 'loading'}>
        <ChartAxes ticks={axis.ticks} units={units}>
          {raceWeight !== null && <RaceWeightLine fraction={getAxisFraction(axis, raceWeight)} />}
          {line.status === 'ready' && <line.value.WeightLine data={data} />}
        </ChartAxes>
      </View>
    </ErrorBoundary>
  );
}
