import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { getSpaceKeyProps } from './keyboard/getSpaceKeyProps';

interface Props extends Omit<PressableProps, 'role' | 'aria-label'> {
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  /** The accessible name. */
  label: string;
}

/** The base of every control: named, at least 44 × 44, and visibly pressed. */
export function Touchable({ role = 'button', label, className, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...getSpaceKeyProps(role)}
      {...props}
    />
  );
}
