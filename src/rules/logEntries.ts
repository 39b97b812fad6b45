import type { Completion, WeightEntry } from '@/types/completion';

export interface LogEntry {
  completion: Completion;
  weights: WeightEntry[];
}

function compareByCompletionTime(a: LogEntry, b: LogEntry): number {
  if (a.completion.completedAt === b.completion.completedAt) return 0;
  return a.completion.completedAt < b.completion.completedAt ? -1 : 1;
}

/** Joins each completion with its weights, newest first. */
export function buildLogEntries(
  completions: readonly Completion[],
  weightEntries: readonly WeightEntry[],
): LogEntry[] {
  const entriesByCompletionId = new Map<string, LogEntry>(
    completions.map((completion) => [completion.id, { completion, weights: [] }]),
  );
  for (const weight of weightEntries) {
    entriesByCompletionId.get(weight.completionId)?.weights.push(weight);
  }
  return [...entriesByCompletionId.values()].sort(compareByCompletionTime).reverse();
}

/** The last weight used for each exercise id, in any cycle or tier. */
export function getLatestWeights(
  logEntries: readonly LogEntry[],
): ReadonlyMap<string, WeightEntry> {
  const latestWeights = new Map<string, WeightEntry>();
  for (const { weights } of logEntries) {
    for (const weight of weights) {
      if (!latestWeights.has(weight.exerciseId)) latestWeights.set(weight.exerciseId, weight);
    }
  }
  return latestWeights;
}
