import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';
import { SAMPLE_PLAN } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { diffCollections, type Journal, replayJournal } from './journal';

const KEPT_RACE = { ...SAMPLE_RACE, id: 'kept' };
const EDITED_RACE = { ...SAMPLE_RACE, eventName: 'Renamed' };
const ADDED_RACE = { ...SAMPLE_RACE, id: 'added' };

const PREVIOUS: Collections = {
  ...EMPTY_COLLECTIONS,
  raceResults: [SAMPLE_RACE, { ...SAMPLE_RACE, id: 'deleted' }, KEPT_RACE],
};
const NEXT: Collections = { ...PREVIOUS, raceResults: [EDITED_RACE, KEPT_RACE, ADDED_RACE] };

describe('diffCollections', () => {
  it('is empty when nothing has changed', () => {
    expect(diffCollections(PREVIOUS, { ...PREVIOUS })).toEqual([]);
  });

  it('holds only the records that changed', () => {
    expect(diffCollections(PREVIOUS, NEXT)).toEqual([
      {
        operation: 'merge',
        collection: 'raceResults',
        upserts: [EDITED_RACE, ADDED_RACE],
        deletedIds: ['deleted'],
      },
    ]);
  });

  it('replaces a collection that is not an array', () => {
    expect(diffCollections(PREVIOUS, { ...PREVIOUS, plan: SAMPLE_PLAN })).toEqual([
      { operation: 'replace', collection: 'plan', value: SAMPLE_PLAN },
    ]);
  });

  it('empties a collection without listing its ids', () => {
    expect(diffCollections(PREVIOUS, EMPTY_COLLECTIONS)).toEqual([
      { operation: 'replace', collection: 'raceResults', value: [] },
    ]);
  });
});

describe('replayJournal', () => {
  const journal = diffCollections(PREVIOUS, NEXT);

  it('applies a change and keeps the order of the records', () => {
    expect(replayJournal(PREVIOUS, journal)).toEqual(NEXT);
  });

  it('changes nothing in collections that already have the change', () => {
    expect(replayJournal(NEXT, journal)).toEqual(NEXT);
  });

  it('lets a later change override an earlier one', () => {
    const deletion = diffCollections(NEXT, EMPTY_COLLECTIONS);

    expect(replayJournal(PREVIOUS, [...journal, ...deletion])).toEqual(EMPTY_COLLECTIONS);
  });

  it('reports the journal as corrupt if it produces an invalid record', () => {
    const invalidJournal: Journal = [
      { operation: 'merge', collection: 'raceResults', upserts: [{ id: 'a' }], deletedIds: [] },
    ];

    expect(() => replayJournal(PREVIOUS, invalidJournal)).toThrow('journal (corrupt)');
  });
});
