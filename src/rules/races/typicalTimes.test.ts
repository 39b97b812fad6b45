import { describeStanding, getTypicalSplitSec } from './typicalTimes';

const division = 'open_m';

describe('getTypicalSplitSec', () => {
  it.each([
    ['interpolates between finish times', 'full', 4950, (0.05623 + 0.05381) / 2],
    ['uses the 60-minute shares for a faster time', 'full', 3300, 0.05793],
    ['uses the 150-minute shares for a slower time', 'full', 12_000, 0.04361],
    ['reads the shares of a Half at twice its time', 'half', 2700, 0.05381],
  ] as const)('%s', (_name, format, totalSec, expectedShare) => {
    expect(getTypicalSplitSec('run_1', { format, division, totalSec })).toBe(
      Math.round(totalSec * expectedShare),
    );
  });
});

describe('describeStanding', () => {
  it.each([
    [3300, 'In the fastest 1% of Open Men'],
    [5249, 'Ahead of about 50% of Open Men'],
    [5400, 'Ahead of about 44% of Open Men'],
    [12_000, 'In the last 1% of Open Men to finish'],
  ])('ranks a Full time of %i seconds', (totalSec, expectedText) => {
    expect(describeStanding({ format: 'full', division, totalSec })).toBe(expectedText);
  });

  it('does not rank a Half time', () => {
    expect(describeStanding({ format: 'half', division, totalSec: 2700 })).toBeNull();
  });
});
