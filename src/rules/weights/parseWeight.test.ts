import fc from 'fast-check';

import { parseWeight } from './parseWeight';
import { toDisplayWeight } from './units';

const PROPERTY_OPTIONS = { seed: 20270111 };

describe('parseWeight', () => {
  it.each(['65,5', '65.5', ' 65.5 ', '65.5 kg', '65.5KG', '65,5\u00a0kilos', '+65.50', '６５．５'])(
    'reads %j as 65.5 kg',
    (text) => {
      expect(parseWeight(text, 'kg')).toEqual({ ok: true, value: 65.5 });
    },
  );

  it.each(['', '   '])('reads %j as no weight', (text) => {
    expect(parseWeight(text, 'kg')).toEqual({ ok: true, value: null });
  });

  it('accepts a trailing separator, as while a decimal is being typed', () => {
    expect(parseWeight('65,', 'kg')).toEqual({ ok: true, value: 65 });
  });

  it('accepts the maximum of 500 kg', () => {
    expect(parseWeight('500', 'kg')).toEqual({ ok: true, value: 500 });
  });

  it('stores 135 lb as 61.24 kg', () => {
    expect(parseWeight('135', 'lb')).toEqual({ ok: true, value: 61.24 });
  });

  it.each([
    ['135 lbs', 'kg', 61.24],
    ['60 kg', 'lb', 60],
  ] as const)('prefers the units typed in %j to a field in %s', (text, fieldUnits, expectedKg) => {
    expect(parseWeight(text, fieldUnits)).toEqual({ ok: true, value: expectedKg });
  });

  it.each([
    ['6,5,5', /one decimal point/],
    ['abc', /as a number/],
    ['1e2', /as a number/],
    ['6 5', /as a number/],
    ['-5', /more than 0/],
    ['0', /more than 0/],
    ['0.001', /more than 0/],
    ['500.01', /500 kg at most/],
  ])('rejects %j and names the cause', (text, expectedMessage) => {
    expect(parseWeight(text, 'kg')).toEqual({
      ok: false,
      message: expect.stringMatching(expectedMessage),
    });
  });

  it('states the limit in the units of the field', () => {
    expect(parseWeight('1103', 'lb')).toEqual({
      ok: false,
      message: 'The weight can be 1102 lb at most.',
    });
  });

  it.each([
    ['1,000', '1,000 could mean 1 or 1000. Type one of those.'],
    ['1.050', '1.050 could mean 1.05 or 1050. Type one of those.'],
    ['2,500', '2,500 could mean 2.5 or 2500. Type one of those.'],
  ])('reports %j as ambiguous', (text, message) => {
    expect(parseWeight(text, 'lb')).toEqual({ ok: false, message });
  });

  it('shows every half pound again exactly as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2204 }), (halfPoundCount) => {
        const result = parseWeight(String(halfPoundCount / 2), 'lb');
        expect(result.ok && toDisplayWeight(result.value ?? 0, 'lb')).toBe(halfPoundCount / 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads any kg weight exactly, with either decimal separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 50_000 }),
        fc.constantFrom('.', ','),
        (hundredths, separator) => {
          const text = (hundredths / 100).toFixed(2).replace('.', separator);
          expect(parseWeight(text, 'kg')).toEqual({ ok: true, value: hundredths / 100 });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never accepts a weight outside the allowed range', () => {
    const text = fc.string({
      unit: fc.constantFrom(...'0123456789.,- e', 'kg', 'lb'),
      maxLength: 6,
    });
    fc.assert(
      fc.property(text, fc.constantFrom('kg', 'lb'), (typedText, units) => {
        const result = parseWeight(typedText, units);
        fc.pre(result.ok && result.value !== null);
        expect(result.value).toBeGreaterThan(0);
        expect(result.value).toBeLessThanOrEqual(500);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
