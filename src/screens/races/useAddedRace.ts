import { useState } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectRaces } from '@/store/selectors/races';
import type { RaceResult } from '@/types/race';

/** A race added since the caller mounted or last called `acknowledgeRace`. */
export function useAddedRace(): [addedRace: RaceResult | undefined, acknowledgeRace: () => void] {
  const races = useAppSelector(selectRaces);
  const [knownRaces, setKnownRaces] = useState(races);
  const addedRace = races.find((race) => !knownRaces.some(({ id }) => id === race.id));
  return [addedRace, () => setKnownRaces(races)];
}
