import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { selectRace } from '@/store/selectors/races';
import { selectPlan } from '@/store/selectors/stored';
import { tierSchema } from '@/types/plan';
import type { RaceFormat, RaceResult } from '@/types/race';

import { useAppSelector } from './store';

/** The route's `format` parameter, or the plan's tier if that is missing or invalid. */
export function useFormatParam(): RaceFormat {
  const { format } = useLocalSearchParams();
  const tier = useAppSelector((state) => selectPlan(state).tier);
  return v.is(tierSchema, format) ? format : tier;
}

/** The race that the route's `raceId` parameter identifies. */
export function useRaceParam(): RaceResult | undefined {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return useAppSelector((state) => selectRace(state, raceId));
}
