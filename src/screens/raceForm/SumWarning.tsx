import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import type { SumMismatch } from '@/rules/races/splitSum';

interface Props {
  mismatch: SumMismatch;
  onBalance: (transitionsSec: number) => void;
}

export function SumWarning({ mismatch, onBalance }: Props): ReactNode {
  const { description, balancingTransitionsSec } = mismatch;
  return (
    <>
      <InlineMessage
        tone="warning"
        message={`Your splits are ${description}. You can still save.`}
      />
      {balancingTransitionsSec !== null && (
        <Button
          label="Count it as transitions"
          variant="secondary"
          onPress={() => onBalance(balancingTransitionsSec)}
        />
      )}
    </>
  );
}
