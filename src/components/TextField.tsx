import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/useColours';

import { FormField, type FormFieldProps } from './FormField';

interface Props extends FormFieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  detail,
  hint,
  error,
  className,
  ...inputProps
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <FormField label={label} detail={detail} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.quiet}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-xl border bg-field px-3.5 py-3 font-regular text-input text-ink',
          error ? 'border-danger' : 'border-field',
          inputProps.multiline ? 'min-h-24' : 'min-h-12',
          className,
        )}
        {...inputProps}
      />
    </FormField>
  );
}
