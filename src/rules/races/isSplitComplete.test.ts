import fc from 'fast-check';

import type { SplitId } from '@/types/race';

import { formatDuration } from '../durationFormats';
import { isSplitComplete } from './isSplitComplete';
import { SEGMENT_IDS } from './segments';
import { getTypicalSplitSec } from './typicalTimes';

fc.configureGlobal({ seed: 3, numRuns: 1000 });

const RACE = { format: 'full', division: 'open_m', totalSec: 5400 } as const;
const segmentIds = fc.constantFrom(...SEGMENT_IDS);
const separators = fc.constantFrom(':', '.', ',', '');

/** The prefix of `text` at which focus would move on, if any. */
function findCompletePrefix(text: string, id: SplitId, totalSec?: number) {
  return [...text]
    .map((_character, index) => text.slice(0, index + 1))
    .find((prefix) => isSplitComplete(prefix, id, { ...RACE, totalSec }));
}

describe('isSplitComplete', () => {
  it.each(['428', '425', '4:28', '4.28', '0428', '04:28', '00:04:28', '1205', '12:05'])(
    'accepts %p at its last character and no sooner',
    (text) => {
      expect(findCompletePrefix(text, 'run_1', 5400)).toBe(text);
    },
  );

  it.each(['10500', '1:05:00', '65:00'])('waits for the whole of %p in a slow race', (text) => {
    expect(findCompletePrefix(text, 'wall_balls', 4 * 3600)).toBe(text);
  });

  it('allows for a split of over an hour while the total is unknown', () => {
    expect(findCompletePrefix('10500', 'wall_balls')).toBe('10500');
  });

  it('never accepts an invalid time', () => {
    expect(findCompletePrefix('4:60', 'run_1', 5400)).toBeUndefined();
  });

  it('truncates no split under 20 minutes or four times the typical one', () => {
    fc.assert(
      fc.property(segmentIds, separators, fc.nat(2400), (id, separator, splitSec) => {
        fc.pre(splitSec < Math.max(1200, 4 * getTypicalSplitSec(id, RACE)));
        const text = formatDuration(splitSec).replace(':', separator);
        expect(findCompletePrefix(text, id, RACE.totalSec) ?? text).toBe(text);
      }),
    );
  });

  it('truncates no split under two hours that is typed with a separator', () => {
    fc.assert(
      fc.property(segmentIds, fc.nat(7199), (id, splitSec) => {
        const text = formatDuration(splitSec).replaceAll(':', '.');
        expect(findCompletePrefix(text, id) ?? text).toBe(text);
      }),
    );
  });
});
