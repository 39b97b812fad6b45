import { createLogEntry } from '@test/support/createLogEntry';

import {
  describeTrainingTotals,
  getCompletionTitle,
  getExerciseName,
  getMonthHeading,
  getNoteExcerpt,
} from './entryText';

describe('getCompletionTitle', () => {
  it('names a session that the programme no longer has by its position', () => {
    const { completion } = createLogEntry({ sessionTemplateId: 'removed', week: 3, dayIndex: 2 });
    expect(getCompletionTitle(completion)).toBe('Week 3, session 2');
  });
});

describe('getExerciseName', () => {
  it('uses the name in the catalogue', () => {
    expect(getExerciseName('cable_rope_row')).toBe('Standing cable row');
  });

  it('names a movement that the catalogue no longer has from its id', () => {
    expect(getExerciseName('tyre_flip')).toBe('Tyre flip');
  });
});

describe('getNoteExcerpt', () => {
  it('puts a note on one line', () => {
    expect(getNoteExcerpt(' Hard.\n\nGood grip. ')).toBe('Hard. Good grip.');
  });

  it('keeps a note of 80 characters whole', () => {
    expect(getNoteExcerpt('a'.repeat(80))).toBe('a'.repeat(80));
  });

  it('shortens a longer note between whole characters', () => {
    expect(getNoteExcerpt('🏋️‍♀️'.repeat(81))).toBe(`${'🏋️‍♀️'.repeat(80)}…`);
  });
});

describe('getMonthHeading', () => {
  const { completion } = createLogEntry({ date: '2027-01-11' });

  it('heads the first entry', () => {
    expect(getMonthHeading(completion)).toBe('January 2027');
  });

  it.each([
    ['2027-01-31', null],
    ['2027-02-01', 'January 2027'],
    ['2028-01-11', 'January 2027'],
  ])('below an entry of %s is %s', (date, expected) => {
    expect(getMonthHeading(completion, { ...completion, date })).toBe(expected);
  });
});

describe('describeTrainingTotals', () => {
  it.each([
    [[55], '1 session · 55 min'],
    [[55, 60, 30], '3 sessions · 2 h 25 min'],
  ])('sums %j minutes as "%s"', (durations, expected) => {
    const completions = durations.map((durationMin) => createLogEntry({ durationMin }).completion);
    expect(describeTrainingTotals(completions)).toBe(expected);
  });
});
