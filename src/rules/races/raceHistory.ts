import type { RaceFormat, RaceResult } from '@/types/race';

/** Newest date first, then the one entered last. `races` must be in insertion order. */
export function sortRacesLatestFirst(races: readonly RaceResult[]): RaceResult[] {
  return [...races].reverse().sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** The race that targets are scaled from. A simulation counts only while there is no real race. */
export function findSourceRace(
  sortedRaces: readonly RaceResult[],
  format: RaceFormat,
): RaceResult | null {
  const candidates = sortedRaces.filter((race) => race.format === format);
  return candidates.find((race) => !race.isSimulation) ?? candidates[0] ?? null;
}

export function findPreviousRace(
  sortedRaces: readonly RaceResult[],
  race: RaceResult,
): RaceResult | null {
  const earlierRaces = sortedRaces.slice(sortedRaces.findIndex(({ id }) => id === race.id) + 1);
  return earlierRaces.find(({ format }) => format === race.format) ?? null;
}
