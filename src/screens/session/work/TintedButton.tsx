import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBlockColours } from '@/hooks/useColours';

import { useSessionContext } from '../SessionContext';

interface Props {
  text: string;
  /** The accessible name, where `text` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  onPress: () => void;
  className?: string;
}

export function TintedButton({ text, label = text, icon, onPress, className }: Props): ReactNode {
  const { accent, tint } = useBlockColours(useSessionContext().block);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-xl px-3 py-1',
        className,
      )}
      style={{ backgroundColor: tint }}
    >
      {icon && <Icon name={icon} size={16} colour={accent} />}
      <Text variant="bodyStrong" colour={accent} className="shrink">
        {text}
      </Text>
    </Touchable>
  );
}
