import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppDispatch } from '@/hooks/store';
import { useCooldown } from '@/hooks/useCooldown';
import { MIN_TAP_INTERVAL_MS } from '@/rules/races/stopwatch';
import { stopwatchTapUndone } from '@/store/slices/stopwatch';
import { commitAction } from '@/store/thunks/commitAction';

/** Sits in the header: always in view, and far from the main button. */
export function UndoButton(): ReactNode {
  const dispatch = useAppDispatch();
  const cooldown = useCooldown(MIN_TAP_INTERVAL_MS);

  function undoTap(): void {
    // A double tap would also remove a correct split.
    if (cooldown.isActive()) return;
    cooldown.start();
    void dispatch(commitAction(stopwatchTapUndone()));
  }

  return (
    <Touchable
      label="Undo last tap"
      onPress={undoTap}
      className="justify-center rounded-full border border-ink bg-card px-3.5"
    >
      <Text variant="bodyStrong" fixedSize={15}>
        Undo
      </Text>
    </Touchable>
  );
}
