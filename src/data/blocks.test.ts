import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';
import { calculateContrastRatio } from '@test/programme/contrastRatio';

import { BLOCKS, getBlockForWeek } from './blocks';

const MIN_TEXT_CONTRAST = 4.5;

describe('BLOCKS', () => {
  it('divides the cycle into four blocks of three weeks', () => {
    expect(BLOCKS.map(({ name, weeks }) => [name, ...weeks])).toEqual([
      ['Foundation', 1, 3],
      ['Build', 4, 6],
      ['Peak', 7, 9],
      ['Race Prep', 10, 12],
    ]);
  });
});

describe('getBlockForWeek', () => {
  it.each([
    [1, 'foundation'],
    [3, 'foundation'],
    [4, 'build'],
    [12, 'race_prep'],
  ])('maps week %i to %s', (week, expectedId) => {
    expect(getBlockForWeek(week).id).toBe(expectedId);
  });

  it.each([0, 13])('throws for week %i', (week) => {
    expect(() => getBlockForWeek(week)).toThrow(`No block contains week ${week}`);
  });
});

describe.each(BLOCKS)('the colours of $name', ({ colour, tint, darkColour, darkTint }) => {
  it.each([
    ['colour on tint', colour, tint],
    ['colour on the light page', colour, LIGHT_PALETTE.page],
    ['white on colour', LIGHT_PALETTE.white, colour],
    ['darkColour on darkTint', darkColour, darkTint],
    ['darkColour on the dark card', darkColour, DARK_PALETTE.card],
  ])('meet the text contrast minimum for %s', (_label, foreground, background) => {
    const ratio = calculateContrastRatio(foreground, background);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
