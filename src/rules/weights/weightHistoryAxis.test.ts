import fc from 'fast-check';

import { getAxisFraction, getWeightAxis } from './weightHistoryAxis';

const weightsArbitrary = fc.array(
  fc.integer({ min: 1, max: 110_250 }).map((hundredths) => hundredths / 100),
  { minLength: 1, maxLength: 13 },
);

describe('getWeightAxis', () => {
  it.each([[[60]], [[60, 60, 60]]])('centres %j on round ticks', (weights) => {
    expect(getWeightAxis(weights).ticks).toEqual([50, 55, 60, 65, 70]);
  });

  it('never goes below zero', () => {
    expect(getWeightAxis([1, 152]).min).toBe(0);
  });

  it('puts every weight strictly inside the plot', () => {
    const property = fc.property(weightsArbitrary, (weights) => {
      const fractions = weights.map((weight) => getAxisFraction(getWeightAxis(weights), weight));
      expect(Math.min(...fractions)).toBeGreaterThan(0);
      expect(Math.max(...fractions)).toBeLessThan(1);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('has from two to seven ticks', () => {
    const property = fc.property(weightsArbitrary, (weights) => {
      const tickCount = getWeightAxis(weights).ticks.length;
      expect(tickCount).toBeGreaterThanOrEqual(2);
      expect(tickCount).toBeLessThanOrEqual(7);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
