import { ALL_SESSIONS, TIERS, WEEK_NUMBERS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';

import { MOVEMENTS } from './movements';
import { getProgrammeWeek } from './programme';

const MAX_TITLE_LENGTH = 34;
const MAX_FOCUS_LENGTH = 48;
const MAX_CUE_LENGTH = 60;
const SINGLE_SENTENCE = /^[A-Z][^.!?]+\.$/;

describe('the programme text', () => {
  it('keeps every session title within the length limit', () => {
    const invalidIds = findInvalidIds(
      ALL_SESSIONS,
      ({ title }) => title.length <= MAX_TITLE_LENGTH,
    );

    expect(invalidIds).toEqual([]);
  });

  it('states every session purpose in one sentence', () => {
    const invalidIds = findInvalidIds(ALL_SESSIONS, ({ purpose }) => SINGLE_SENTENCE.test(purpose));

    expect(invalidIds).toEqual([]);
  });

  it('keeps every cue within the length limit', () => {
    expect(findInvalidIds(MOVEMENTS, ({ cue }) => cue.length <= MAX_CUE_LENGTH)).toEqual([]);
  });

  it.each(TIERS)('keeps every week focus of the %s tier within the length limit', (tier) => {
    const focuses = WEEK_NUMBERS.map((week) => getProgrammeWeek(tier, week).focus);

    expect(focuses.filter((focus) => focus.length > MAX_FOCUS_LENGTH)).toEqual([]);
  });
});
