import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import type { Countdown } from '@/types/sessionDraft';

import { CountdownBar } from './CountdownBar';

interface Props {
  countdown: Countdown | null;
  onComplete: () => void;
}

export function ActiveControls({ countdown, onComplete }: Props): ReactNode {
  useScreenAwake();
  return (
    <>
      {countdown && <CountdownBar key={countdown.startedAtMs} countdown={countdown} />}
      <Button label="Complete" onPress={onComplete} />
    </>
  );
}
