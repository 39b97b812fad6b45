import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import {
  buildRaceFields,
  formatTimeTexts,
  getEventNameError,
  getRaceDateError,
  normaliseTimeText,
  parseTimeTexts,
} from './raceForm';
import { getRaceTimes } from './segments';

describe('the race form', () => {
  it('returns an unedited race unchanged', () => {
    const { times } = parseTimeTexts(formatTimeTexts(getRaceTimes(SAMPLE_RACE)), 'full');
    expect(buildRaceFields(SAMPLE_RACE, times.total!, times)).toEqual(SAMPLE_RACE);
  });

  it('stores a blank split as null', () => {
    expect(buildRaceFields(SAMPLE_RACE, 6000, { run_2: 300 })).toMatchObject({
      runSplitsSec: [null, 300, null, null, null, null, null, null],
      transitionsSec: null,
    });
  });

  it('requires only the total', () => {
    expect(parseTimeTexts({}, 'full').errors).toEqual({
      total: { message: 'Enter your total time.' },
    });
  });

  it('refuses a split that is longer than the total', () => {
    expect(parseTimeTexts({ total: '1:00:00', row: '1:05:00' }, 'full').errors).toEqual({
      row: { message: 'A split must be shorter than the total, 1:00:00.' },
    });
  });

  it.each([
    ['428', '4:28'],
    ['4:60', '4:60'],
    ['', ''],
  ])('normalises the split %p to %p', (text, expectedText) => {
    expect(normaliseTimeText(text, 'run_1', 'full')).toBe(expectedText);
  });

  it('limits an event name to 60 characters, counting an emoji as one', () => {
    expect(getEventNameError('🏁'.repeat(60))).toBeNull();
    expect(getEventNameError('a'.repeat(62))).toMatch(/Shorten this one by 2/);
  });

  it('allows dates up to today', () => {
    expect(getRaceDateError('2027-01-11', '2027-01-11')).toBeNull();
    expect(getRaceDateError('2027-01-12', '2027-01-11')).toMatch(/future/);
  });
});
