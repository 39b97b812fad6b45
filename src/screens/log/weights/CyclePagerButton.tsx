import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface Props {
  label: string;
  icon: IconName;
  /** The cycle to move to. The button is disabled without one. */
  cycleNumber: number | undefined;
  onChange: (cycleNumber: number) => void;
}

export function CyclePagerButton({ label, icon, cycleNumber, onChange }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={cycleNumber === undefined}
      onPress={() => cycleNumber !== undefined && onChange(cycleNumber)}
      className="items-center justify-center"
    >
      <Icon name={icon} />
    </Touchable>
  );
}
