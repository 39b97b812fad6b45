import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import { countCharacters, getNoteError, NOTE_MAX_CHARACTERS } from '@/rules/textLimits';

import { TextField } from './TextField';

interface Props {
  value: string;
  onChange: (note: string) => void;
  placeholder?: string;
  ref?: Ref<TextInput>;
}

/** Has no `maxLength`, which would silently truncate a pasted note. */
export function NoteField({
  value,
  onChange,
  placeholder = 'How did it go?',
  ref,
}: Props): ReactNode {
  return (
    <TextField
      ref={ref}
      label="Notes"
      detail={value === '' ? 'Optional' : `${countCharacters(value)} / ${NOTE_MAX_CHARACTERS}`}
      error={getNoteError(value)}
      placeholder={placeholder}
      multiline
      value={value}
      onChangeText={onChange}
    />
  );
}
