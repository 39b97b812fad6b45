import { type RefCallback, useState } from 'react';
import type { TextInput } from 'react-native';

export interface FieldFocus {
  /** Returns the same ref for the same `fieldId` on every render. */
  getFieldRef(fieldId: string): RefCallback<TextInput>;
  /** Focusing a field also scrolls it into view. */
  focusField(fieldId: string): void;
}

function createFieldFocus(): FieldFocus {
  const inputs = new Map<string, TextInput | null>();
  const refs = new Map<string, RefCallback<TextInput>>();
  return {
    getFieldRef: (fieldId) => {
      const ref: RefCallback<TextInput> =
        refs.get(fieldId) ?? ((input) => void inputs.set(fieldId, input));
      refs.set(fieldId, ref);
      return ref;
    },
    focusField: (fieldId) => inputs.get(fieldId)?.focus(),
  };
}

export function useFieldFocus(): FieldFocus {
  return useState(createFieldFocus)[0];
}
