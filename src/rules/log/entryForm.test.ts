import { createLogEntry } from '@test/support/createLogEntry';

import { createEntryForm, hasEntryChanges, listAddableExerciseIds } from './entryForm';
import { createWeightInput } from '../weights/weightInput';

/** Its only lift is the sled push, whose substitute is the plate push. */
const SLED_SESSION = { sessionTemplateId: 'full-w01-d2' };

describe('createEntryForm', () => {
  it('holds a logged weight exactly', () => {
    const { weights } = createEntryForm(createLogEntry(SLED_SESSION, { sled_push: 60 }));
    expect(weights).toEqual({ sled_push: { kind: 'exact', weightKg: 60 } });
  });

  it('has a blank field for a lift that was not logged', () => {
    const { weights } = createEntryForm(createLogEntry(SLED_SESSION));
    expect(weights).toEqual({ sled_push: createWeightInput(null) });
  });

  it('shows a logged substitute instead of its lift', () => {
    const { weights } = createEntryForm(createLogEntry(SLED_SESSION, { plate_push: 20 }));
    expect(Object.keys(weights)).toEqual(['plate_push']);
  });

  it('keeps a weight whose session and movement are gone', () => {
    const entry = createLogEntry({ sessionTemplateId: 'removed' }, { tyre_flip: 90 });
    expect(createEntryForm(entry).weights).toEqual({ tyre_flip: createWeightInput(90) });
  });
});

describe('listAddableExerciseIds', () => {
  it('offers the alternative that has no field', () => {
    const entry = createLogEntry(SLED_SESSION, { plate_push: 20 });
    expect(listAddableExerciseIds(entry, createEntryForm(entry))).toEqual(['sled_push']);
  });
});

describe('hasEntryChanges', () => {
  const entry = createLogEntry(SLED_SESSION, { sled_push: 60 });
  const form = createEntryForm(entry);

  it('is false for a new form', () => {
    expect(hasEntryChanges(entry, form)).toBe(false);
  });

  it('is true for a changed note', () => {
    expect(hasEntryChanges(entry, { ...form, note: 'Tired' })).toBe(true);
  });

  it.each([
    ['60.0', false],
    ['65', true],
    ['', true],
    ['abc', true],
  ])('with "%s" typed over 60 kg is %s', (text, expected) => {
    const weights = { sled_push: { kind: 'typed', text, units: 'kg' } } as const;
    expect(hasEntryChanges(entry, { ...form, weights })).toBe(expected);
  });
});
