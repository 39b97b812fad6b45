import type { Station, StationId } from '@/types/programme';

import stationsJson from './stations.json';

export const RULEBOOK_SEASON = stationsJson.rulebookSeason;

/** The stations in race order. */
export const STATIONS = stationsJson.stations as Station[];

export function getStation(id: StationId): Station {
  const station = STATIONS.find((candidate) => candidate.id === id);
  if (!station) {
    throw new Error(`Unknown station id "${id}"`);
  }
  return station;
}
