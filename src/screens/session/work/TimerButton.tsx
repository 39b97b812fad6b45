import type { ReactNode } from 'react';

import { useClock } from '@/hooks/useClock';
import type { Countdown } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { TintedButton } from './TintedButton';

interface Props {
  text: string;
  countdown: Omit<Countdown, 'startedAtMs'>;
}

export function TimerButton({ text, countdown }: Props): ReactNode {
  const { editDraft } = useSessionContext();
  const clock = useClock();
  return (
    <TintedButton
      text={text}
      label={`${text}, timer for ${countdown.label}`}
      icon="play"
      onPress={() =>
        editDraft({ countdown: { ...countdown, startedAtMs: clock.getNow().getTime() } })
      }
    />
  );
}
