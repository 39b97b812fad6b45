import type { WeightInput } from '@/types/sessionDraft';

import { NOTE_FIELD_ID, parseCompletionInput } from './completionInput';

function createTypedInput(text: string): WeightInput {
  return { kind: 'typed', text, units: 'kg' };
}

describe('parseCompletionInput', () => {
  it('omits blank weights', () => {
    const inputs = { sled_push: createTypedInput('60'), sled_pull: createTypedInput('') };

    expect(parseCompletionInput(inputs, '')).toEqual({
      ok: true,
      input: { note: '', weightsKg: { sled_push: 60 } },
    });
  });

  it('identifies the first invalid weight', () => {
    const inputs = {
      sled_push: createTypedInput('60'),
      sled_pull: createTypedInput('0'),
      deadlift: createTypedInput('x'),
    };

    expect(parseCompletionInput(inputs, '')).toEqual({ ok: false, invalidFieldId: 'sled_pull' });
  });

  it('accepts a note of 1,000 characters, counting a joined emoji as one', () => {
    const note = '🏋️‍♀️'.repeat(1000);

    expect(parseCompletionInput({}, note)).toEqual({ ok: true, input: { note, weightsKg: {} } });
  });

  it('rejects a note of 1,001 characters', () => {
    expect(parseCompletionInput({}, 'a'.repeat(1001))).toEqual({
      ok: false,
      invalidFieldId: NOTE_FIELD_ID,
    });
  });
});
