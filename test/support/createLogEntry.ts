import { randomUUID } from 'node:crypto';

import type { LogEntry } from '@/rules/logEntries';
import type { Collections } from '@/types/collections';
import type { Completion } from '@/types/completion';
import { buildHistory } from '@dev/scenarios/buildHistory';

/** By default, an entry for the first session of the Full tier. `weightsKg` is keyed by exercise id. */
export function createLogEntry(
  fields: Partial<Completion> = {},
  weightsKg: Record<string, number> = {},
): LogEntry {
  const completion: Completion = {
    id: randomUUID(),
    cycleNumber: 1,
    sessionTemplateId: 'full-w01-d1',
    completedAt: '2027-01-11T07:00:00.000Z',
    note: '',
    healthSampleId: null,
    healthWritePending: false,
    date: '2027-01-11',
    tier: 'full',
    week: 1,
    dayIndex: 1,
    durationMin: 55,
    ...fields,
  };
  const weights = Object.entries(weightsKg).map(([exerciseId, weightKg]) => ({
    id: randomUUID(),
    completionId: completion.id,
    exerciseId,
    weightKg,
    date: completion.date,
  }));
  return { completion, weights };
}

/** The collections of an athlete on `SAMPLE_PLAN` who logged `entries`, oldest first. */
export function createCollections(...entries: LogEntry[]): Collections {
  return {
    ...buildHistory(),
    completions: entries.map(({ completion }) => completion),
    weightEntries: entries.flatMap(({ weights }) => weights),
  };
}
