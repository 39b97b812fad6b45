import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { useFormatParam } from '@/hooks/useRaceParams';
import { selectToday } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';
import { addRace } from '@/store/thunks/races';

import { RaceForm } from './RaceForm';

export function AddRaceScreen(): ReactNode {
  const format = useFormatParam();
  const date = useAppSelector(selectToday);
  const { division } = useAppSelector(selectPlan);
  return (
    <RaceForm
      title="Log a race"
      initialDetails={{ eventName: '', date, format, division, isSimulation: false }}
      initialTimes={{}}
      createSaveThunk={addRace}
    />
  );
}
