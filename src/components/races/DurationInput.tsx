import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/useColours';

import { getInputAlignment } from '../keyboard/getInputAlignment';

interface Props extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  isInvalid: boolean;
  size: 'large' | 'compact';
  ref?: Ref<TextInput>;
}

export function DurationInput({ label, isInvalid, size, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      inputMode="decimal"
      autoComplete="off"
      // The iOS number pad has no return key. React Native adds one above it if this is set.
      returnKeyType="next"
      submitBehavior="submit"
      // react-native-web does not read `submitBehavior`.
      blurOnSubmit={false}
      placeholder={size === 'large' ? 'h:mm:ss' : 'm:ss'}
      placeholderTextColor={palette.quiet}
      className={clsx(
        'rounded-xl border bg-field py-1 font-mono text-ink',
        size === 'large' ? 'min-h-14 text-input-hero' : 'min-h-11 w-[6rem] text-input',
        isInvalid ? 'border-danger' : 'border-field',
      )}
      style={getInputAlignment('center')}
      {...inputProps}
    />
  );
}
