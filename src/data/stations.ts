import type { Station } from '@/types/programme';

import stationsJson from './stations.json';

export const RULEBOOK_SEASON = stationsJson.rulebookSeason;

/** The stations in race order. */
export const STATIONS = stationsJson.stations as Station[];

/** A station's own movement has the station's id, so `id` can be a movement id. */
export function findStation(id: string): Station | undefined {
  return STATIONS.find((station) => station.id === id);
}
