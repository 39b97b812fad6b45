import type { Movement } from '@/types/programme';

import movementsJson from './movements.json';
import type { MovementRecord } from './records';

const MOVEMENT_RECORDS = movementsJson as MovementRecord[];

function createMovement(record: MovementRecord): Movement {
  return {
    id: record.id,
    name: record.name,
    cue: record.cue,
    stationId: record.stationId ?? null,
    loaded: record.loadStep !== undefined,
    loadNote: record.loadNote ?? null,
    loadStep: record.loadStep ?? null,
    runPace: record.runPace ?? null,
    substitute: record.substitute ?? null,
  };
}

export const MOVEMENTS: Movement[] = MOVEMENT_RECORDS.map(createMovement);

const movementsById = new Map(MOVEMENTS.map((movement) => [movement.id, movement]));
const defaultEffortsById = new Map(MOVEMENT_RECORDS.map(({ id, effort }) => [id, effort]));

export function findMovement(id: string): Movement | undefined {
  return movementsById.get(id);
}

export function getMovement(id: string): Movement {
  const movement = findMovement(id);
  if (!movement) {
    throw new Error(`Unknown movement id "${id}"`);
  }
  return movement;
}

/** Returns the effort that applies when a session prescribes none for the movement. */
export function getDefaultEffort(id: string): string | null {
  return defaultEffortsById.get(id) ?? null;
}
