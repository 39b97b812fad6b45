import { createLogEntry } from '@test/support/createLogEntry';

import { listPersonalBests } from './personalBests';
import { toStoredKg } from './units';

function listBestsKg(...oldestFirst: Record<string, number>[]) {
  const logEntries = oldestFirst.map((weightsKg) => createLogEntry({}, weightsKg)).reverse();
  return listPersonalBests(logEntries).map(({ weightKg }) => weightKg);
}

describe('listPersonalBests', () => {
  it('does not count the first entry of a lift', () => {
    expect(listBestsKg({ sled_pull: 40 }, { sled_push: 60 })).toEqual([]);
  });

  it('compares with the heaviest earlier entry, not the last', () => {
    const entries = [60, 80, 50, 70, 80, 85].map((weightKg) => ({ sled_push: weightKg }));
    expect(listBestsKg(...entries)).toEqual([80, 85]);
  });

  it.each(['back_squat', 'plate_push'])('ignores %s, which is not a station', (exerciseId) => {
    expect(listBestsKg({ [exerciseId]: 40 }, { [exerciseId]: 50 })).toEqual([]);
  });

  it('does not count the same weight retyped in lb', () => {
    expect(listBestsKg({ sled_push: 60 }, { sled_push: toStoredKg(132.5, 'lb') })).toEqual([]);
  });
});
