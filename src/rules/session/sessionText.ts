import { STATIONS } from '@/data/stations';
import type { SessionTemplate, Station } from '@/types/programme';

import { formatList } from '../labels';

const MAX_NAMED_STATION_COUNT = 4;

export interface EffortLevel {
  name: string;
  description: string;
}

export function getEffortLevel(rpe: number): EffortLevel {
  if (rpe <= 4) return { name: 'Easy', description: 'you can chat, and finish feeling fresh' };
  if (rpe <= 6) return { name: 'Steady', description: 'you work, with plenty left at the end' };
  if (rpe <= 8) return { name: 'Hard', description: 'you can say only a few words at a time' };
  return { name: 'Very hard', description: 'you finish with almost nothing left' };
}

export function listMainStations(template: SessionTemplate): Station[] {
  return STATIONS.filter(({ id }) => template.exercises.some(({ stationId }) => stationId === id));
}

export function describeStations(template: SessionTemplate): string {
  const stations = listMainStations(template);
  if (stations.length === 0) return 'A light lap of all eight stations to warm up';
  if (stations.length === STATIONS.length) return 'All eight stations';

  const names = stations.map(({ name }, index) => (index === 0 ? name : name.toLowerCase()));
  const subject =
    stations.length > MAX_NAMED_STATION_COUNT ? `${stations.length} stations` : formatList(names);
  return `${subject}, after a light lap of the rest`;
}

export type SupportWorkPart = 'warmUp' | 'coolDown';

export function getSupportWorkTitle(template: SessionTemplate, part: SupportWorkPart): string {
  if (part === 'coolDown') return 'Cool-down';
  const hasTechniqueLap = template.warmUp.some(({ stationId }) => stationId !== null);
  return hasTechniqueLap ? 'Warm-up and technique lap' : 'Warm-up';
}
