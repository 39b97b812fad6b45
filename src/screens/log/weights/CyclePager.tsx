import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import { CyclePagerButton } from './CyclePagerButton';

interface Props {
  /** In ascending order. */
  cycleNumbers: readonly number[];
  currentCycleNumber: number;
  value: number;
  onChange: (cycleNumber: number) => void;
}

export function CyclePager({
  cycleNumbers,
  currentCycleNumber,
  value,
  onChange,
}: Props): ReactNode {
  const index = cycleNumbers.indexOf(value);
  return (
    <View className="flex-row items-center rounded-xl border border-border bg-card">
      <CyclePagerButton
        label="Earlier cycle"
        icon="chevron-left"
        cycleNumber={cycleNumbers[index - 1]}
        onChange={onChange}
      />
      <Text variant="bodyStrong" aria-live="polite" className="flex-1 text-center">
        {value === currentCycleNumber ? `Cycle ${value} (current)` : `Cycle ${value}`}
      </Text>
      <CyclePagerButton
        label="Later cycle"
        icon="chevron-right"
        cycleNumber={cycleNumbers[index + 1]}
        onChange={onChange}
      />
    </View>
  );
}
