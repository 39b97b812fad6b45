import type { ReactNode } from 'react';

import { useRaceParam } from '@/hooks/useRaceParams';
import { getRaceTimes } from '@/rules/races/segments';
import { raceSaved } from '@/store/slices/raceResults';
import { commitAction } from '@/store/thunks/commitAction';

import { RaceForm } from './RaceForm';
import { NotFoundScreen } from '../error/NotFoundScreen';

export function EditRaceScreen(): ReactNode {
  const race = useRaceParam();
  if (!race) return <NotFoundScreen />;
  return (
    <RaceForm
      title="Edit race"
      initialDetails={race}
      initialTimes={getRaceTimes(race)}
      createSaveThunk={(fields) => commitAction(raceSaved({ ...fields, id: race.id }))}
    />
  );
}
