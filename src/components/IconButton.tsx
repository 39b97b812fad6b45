import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
}

export function IconButton({ label, icon, onPress, variant = 'outlined' }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full',
        variant === 'outlined' && 'border border-border bg-card',
        variant === 'filled' && 'bg-ink',
      )}
    >
      <Icon name={icon} tone={variant === 'filled' ? 'inverse' : 'ink'} />
    </Touchable>
  );
}
