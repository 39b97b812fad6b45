import { type ReactNode, useState } from 'react';

import { useAppSelector } from '@/hooks/store';
import { getSimulationDetails, getStopwatchTimes } from '@/rules/races/stopwatch';
import { selectStopwatch } from '@/store/selectors/stopwatch';
import { selectPlan } from '@/store/selectors/stored';
import { saveStopwatchResult } from '@/store/thunks/stopwatch';

import { RaceForm } from './RaceForm';
import { NotFoundScreen } from '../error/NotFoundScreen';

export function SimulationFormScreen(): ReactNode {
  const { division } = useAppSelector(selectPlan);
  // Fixed on opening, because saving clears the stopwatch before this screen closes.
  const [stopwatch] = useState(useAppSelector(selectStopwatch));
  if (stopwatch === null) return <NotFoundScreen />;
  return (
    <RaceForm
      title="Your simulation"
      initialDetails={getSimulationDetails(stopwatch, division)}
      initialTimes={getStopwatchTimes(stopwatch)}
      createSaveThunk={saveStopwatchResult}
    />
  );
}
