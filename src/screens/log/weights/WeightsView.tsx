import { type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useAppSelector } from '@/hooks/store';
import { selectPlan } from '@/store/selectors/stored';
import { selectCyclesWithWeights, selectLiftHistories } from '@/store/selectors/weights';

import { LogEmptyState } from '../LogEmptyState';
import { CyclePager } from './CyclePager';
import { LiftChartCard } from './LiftChartCard';
import { LiftRow } from './LiftRow';

export function WeightsView(): ReactNode {
  const plan = useAppSelector(selectPlan);
  const cycleNumbers = useAppSelector(selectCyclesWithWeights);
  const scrollRef = useRef<ScrollView>(null);
  const [chosenCycle, setChosenCycle] = useState<number | null>(null);
  const [chosenExerciseId, setChosenExerciseId] = useState<string | null>(null);

  // An edit can remove the chosen cycle or lift, so each choice has a default.
  const cycleNumber =
    cycleNumbers.find((number) => number === chosenCycle) ??
    cycleNumbers.at(-1) ??
    plan.cycleNumber;
  const lifts = useAppSelector((state) => selectLiftHistories(state, cycleNumber));
  const selectedLift = lifts.find(({ exerciseId }) => exerciseId === chosenExerciseId) ?? lifts[0];

  function showLift(exerciseId: string): void {
    setChosenExerciseId(exerciseId);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (selectedLift === undefined) {
    return (
      <LogEmptyState
        icon="trending-up"
        title="No weights logged yet."
        message="Enter a weight when you complete a session, and that lift gets its own chart here."
      />
    );
  }
  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerClassName="gap-3.5 px-4 pb-6">
      {cycleNumbers.some((number) => number !== plan.cycleNumber) && (
        <CyclePager
          cycleNumbers={cycleNumbers}
          currentCycleNumber={plan.cycleNumber}
          value={cycleNumber}
          onChange={setChosenCycle}
        />
      )}
      <LiftChartCard lift={selectedLift} units={plan.units} division={plan.division} />
      {lifts.length > 1 && (
        <Section title="All lifts" detail="Gain and latest week">
          <Card variant="rows" role="radiogroup" aria-label="Lift on the chart">
            {lifts.map((lift, index) => (
              <LiftRow
                key={lift.exerciseId}
                lift={lift}
                units={plan.units}
                isFirst={index === 0}
                isSelected={lift === selectedLift}
                onPress={() => showLift(lift.exerciseId)}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollView>
  );
}
