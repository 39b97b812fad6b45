import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAppDispatch } from '@/hooks/store';
import { useCooldown } from '@/hooks/useCooldown';
import { MIN_TAP_INTERVAL_MS } from '@/rules/races/stopwatch';
import { stopwatchTapUndone } from '@/store/slices/stopwatch';
import { commitAction } from '@/store/thunks/commitAction';

export function UndoButton(): ReactNode {
  const dispatch = useAppDispatch();
  const cooldown = useCooldown(MIN_TAP_INTERVAL_MS);

  function undoTap(): void {
    // A double tap would also remove a correct split.
    if (cooldown.isActive()) return;
    cooldown.start();
    void dispatch(commitAction(stopwatchTapUndone()));
  }

  return <Button label="Undo last tap" icon="rotate-ccw" variant="secondary" onPress={undoTap} />;
}
