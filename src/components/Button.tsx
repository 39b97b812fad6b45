import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-ink', tone: 'inverse' },
  secondary: { className: 'bg-field', tone: 'ink' },
  danger: { className: 'bg-danger', tone: 'inverse' },
  quiet: { className: '', tone: 'secondary' },
  quietDanger: { className: '', tone: 'danger' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  className,
  ...props
}: Props): ReactNode {
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl px-4 py-[15.5px]',
        variantClassName,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
