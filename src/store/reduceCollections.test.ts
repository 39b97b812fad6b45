import { EMPTY_COLLECTIONS } from '@/types/collections';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';

import {
  appLaunched,
  completionEdited,
  completionUndone,
  cycleStarted,
  sessionCompleted,
} from './events';
import { reduceCollections } from './reduceCollections';
import { raceSaved } from './slices/raceResults';
import { draftEdited } from './slices/sessionDrafts';
import { stopwatchResultSaved } from './slices/stopwatch';

const FIRST_COMPLETION = SAMPLE_COLLECTIONS.completions[0]!;

function createDraftEdit(cycleNumber: number, sessionTemplateId: string) {
  return draftEdited({ key: { cycleNumber, sessionTemplateId }, patch: { note: 'Late' } });
}

describe('reduceCollections', () => {
  it.each([
    ['a launch', appLaunched()],
    [
      'completing a session that is complete on the other tier',
      sessionCompleted({
        completion: {
          ...FIRST_COMPLETION,
          id: 'new',
          tier: 'half',
          sessionTemplateId: 'half-w01-d1',
        },
        weights: [],
      }),
    ],
    [
      'editing a completion that was undone',
      completionEdited({
        completionId: 'undone',
        note: '',
        weights: SAMPLE_COLLECTIONS.weightEntries,
      }),
    ],
    ['a draft of a completed session', createDraftEdit(1, 'full-w01-d1')],
    ['a draft of another cycle', createDraftEdit(2, 'full-w01-d4')],
  ])('returns the same object for %s', (_description, action) => {
    expect(reduceCollections(SAMPLE_COLLECTIONS, action)).toBe(SAMPLE_COLLECTIONS);
  });

  it('ignores a save that arrives after all data was deleted', () => {
    expect(reduceCollections(EMPTY_COLLECTIONS, raceSaved(SAMPLE_RACE))).toBe(EMPTY_COLLECTIONS);
  });

  it('saves the result of a stopwatch only once', () => {
    const saved = reduceCollections(
      SAMPLE_COLLECTIONS,
      stopwatchResultSaved({ ...SAMPLE_RACE, id: 'first' }),
    );

    expect(reduceCollections(saved, stopwatchResultSaved({ ...SAMPLE_RACE, id: 'second' }))).toBe(
      saved,
    );
  });

  it('keeps the identity of unchanged records, which the journal relies on', () => {
    const action = completionUndone({ completionId: FIRST_COMPLETION.id });

    const { completions, raceResults } = reduceCollections(SAMPLE_COLLECTIONS, action);

    expect(completions[0]).toBe(SAMPLE_COLLECTIONS.completions[1]);
    expect(raceResults).toBe(SAMPLE_COLLECTIONS.raceResults);
  });

  it('keeps the log, weights, races and badges when a cycle starts', () => {
    const cycle = { cycleNumber: 2, startDate: '2027-04-12', tier: 'half' } as const;
    const { completions, weightEntries, raceResults, achievements } = SAMPLE_COLLECTIONS;

    expect(reduceCollections(SAMPLE_COLLECTIONS, cycleStarted(cycle))).toMatchObject({
      plan: cycle,
      sessionDrafts: [],
      completions,
      weightEntries,
      raceResults,
      achievements,
    });
  });
});
