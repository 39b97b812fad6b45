import type { WeightInput } from '@/types/sessionDraft';

import {
  createWeightInput,
  getInputWeightKg,
  getWeightInputText,
  resolveWeightInput,
  stepWeightInput,
} from './weightInput';

describe('an unchanged weight field', () => {
  it('shows 60 kg as 132.5 lb', () => {
    expect(getWeightInputText(createWeightInput(60), 'lb')).toBe('132.5');
  });

  it('keeps its stored kilograms exactly', () => {
    expect(resolveWeightInput(createWeightInput(60))).toEqual({ ok: true, value: 60 });
  });

  it('accepts 500 kg although that shows as 1102.5 lb', () => {
    const input = createWeightInput(500);

    expect(getWeightInputText(input, 'lb')).toBe('1102.5');
    expect(resolveWeightInput(input)).toEqual({ ok: true, value: 500 });
  });
});

describe('a typed weight', () => {
  it('is shown as typed', () => {
    expect(getWeightInputText({ kind: 'typed', text: '65,', units: 'kg' }, 'kg')).toBe('65,');
  });

  it('is converted when the units change', () => {
    expect(getWeightInputText({ kind: 'typed', text: '60', units: 'kg' }, 'lb')).toBe('132.5');
  });

  it('keeps invalid text when the units change', () => {
    expect(getWeightInputText({ kind: 'typed', text: 'abc', units: 'kg' }, 'lb')).toBe('abc');
  });
});

describe('stepWeightInput', () => {
  it.each([
    [100, 1, 105],
    [100, -1, 95],
    [152, 1, 155],
    [152, -1, 150],
    [null, 1, 5],
    [null, -1, null],
    [5, -1, null],
    [500, 1, 500],
  ] as const)('steps %s kg in direction %i to %s', (weightKg, direction, expectedKg) => {
    const input = stepWeightInput(createWeightInput(weightKg), { direction, size: 5, units: 'kg' });

    expect(getInputWeightKg(input)).toBe(expectedKg);
  });

  it('accumulates no rounding error in pounds', () => {
    let input: WeightInput = createWeightInput(null);
    for (let stepCount = 0; stepCount < 100; stepCount += 1) {
      input = stepWeightInput(input, { direction: 1, size: 2.5, units: 'lb' });
    }

    expect(getWeightInputText(input, 'lb')).toBe('250');
  });
});
